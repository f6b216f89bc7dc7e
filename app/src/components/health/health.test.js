import { sampleDog, sampleHealthEntry } from '@dog-app/domain/testing/samples';
import { screen } from '@testing-library/react-native';

import { press, renderApp, type } from '../../../testing/renderApp';
import { loadEntries } from '../../store/entries';

const lightest = sampleHealthEntry({
  type: 'weight',
  title: 'Weight',
  weightKg: 0.5,
  date: '2020-01-01',
});
const open = () =>
  renderApp('dogs/biscuit/health', { dogs: [sampleDog()], healthEntries: [lightest] });

jest.useFakeTimers();

test('a second weight, typed in pounds, draws the trend', async () => {
  await open();
  await press('Add weight');
  await type('Weight (lb)', '2,5');
  await press('Save');
  expect(await screen.findByLabelText(/2 weighings, from 1.1 lb .* to 2.5 lb/)).toBeOnTheScreen();
  expect(screen.getByText(/not veterinary advice/)).toBeOnTheScreen();
});

test('editing a note leaves the weight exactly as it was stored', async () => {
  await open();
  await press(/1.1 lb/);
  await type('Notes', 'At the breeder’s');
  await press('Save');
  expect(await loadEntries('healthEntries', 'biscuit')).toEqual([
    { ...lightest, notes: 'At the breeder’s' },
  ]);
});
