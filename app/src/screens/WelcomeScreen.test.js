import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../testing/renderApp';

test('a fresh install shows the notice, and an owner can skip the profile', async () => {
  await renderApp();
  expect(screen.getByText(/not veterinary advice/)).toBeOnTheScreen();
  await press('I already have a dog');
  expect(await screen.findByRole('tab', { name: 'My Dogs' })).toBeSelected();
});
