import { sampleDog } from '@dog-app/domain/testing/samples';
import { screen, within } from '@testing-library/react-native';

import { press, renderApp, type } from '../../../testing/renderApp';

jest.useFakeTimers();

test('an expense joins this year’s totals once it has a category', async () => {
  await renderApp('dogs/biscuit/expenses', { dogs: [sampleDog()] });
  await press('Add expense');
  await type('Amount (USD)', '12,50');
  await press('Save');
  expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
  await press('Vet', 'radio');
  await press('Save');
  expect(within(await screen.findByRole('listitem')).getByText('$12.50')).toBeOnTheScreen();
});
