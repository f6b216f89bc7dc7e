import {
  sampleDog,
  sampleExpense,
  sampleLifeChange,
  sampleProfile,
} from '@dog-app/domain/testing/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp, type } from '../../testing/renderApp';

const profile = sampleProfile({ budgetYear: 1500 });
const shows = async (words) => expect(await screen.findByText(words)).toBeOnTheScreen();

test('the wizard leads to three matches with seven reasons each', async () => {
  await renderApp();
  await press('Start');
  const slider = await screen.findByLabelText('Walking');
  await act(async () => fireEvent(slider, 'valueChange', 40));
  await press('Next');
  await press('More: Hours out');
  await press('Next');
  await press('Apartment', 'radio');
  await press('Next');
  await press('Cats', 'checkbox');
  await press('Next');
  await type('Yearly budget (USD)', 'abc');
  await press('Next');
  await shows(/in digits/);
  await type('Yearly budget (USD)', '1 500');
  await press('Next');
  await press('First dog', 'radio');
  await press('Save');
  await shows('40 min walking · out 5 h · Apartment · $1,500 a year');
  expect(screen.getAllByRole('listitem')).toHaveLength(21);
});

test('a match is dismissed, and Undo brings it back', async () => {
  await renderApp('matches', { profile });
  await press('Dismiss Miniature Schnauzer');
  expect(screen.getAllByRole('listitem')).toHaveLength(14);
  await press('Undo');
  expect(screen.getAllByRole('listitem')).toHaveLength(21);
});

test('the Library finds a breed, whose risk check is free', async () => {
  await renderApp('library', { profile: sampleProfile({ walkMin: 20 }) });
  await type('Search breeds', 'sheepdog');
  await press(/Border Collie/);
  await shows(/you offer 20: 100 min short/);
  await shows('See this breed’s score');
});

test('a life change breaks the Horizon, and its fix can be previewed', async () => {
  await renderApp('breeds/cavapoo/horizon', { profile, paid: true });
  await press('Add a life change');
  await type('Budget (USD a year)', '-600');
  await press('Save');
  await shows('Stops fitting in year 1: cost');
  await press('Try this fix');
  await shows('With this fix: Fits all 12 years');
});

test('a free Horizon ignores later years and real spending', async () => {
  const expenses = ['2026-09-01', '2026-10-01', '2026-11-01'].map((date) =>
    sampleExpense({ date, amount: 900 }),
  );
  const lifeChanges = [sampleLifeChange({ budgetDelta: -600 })];
  await renderApp('breeds/cavapoo/horizon', {
    profile,
    lifeChanges,
    dogs: [sampleDog()],
    expenses,
  });
  await shows('Fits years 0–2');
});

test('Compare shows two saved breeds', async () => {
  const marks = ['pug', 'beagle'].map((breedId) => ({
    breedId,
    state: 'saved',
    markedAt: profile.updatedAt,
  }));
  await renderApp('compare', { profile, marks, paid: true });
  await press('Pug', 'checkbox');
  await press('Beagle', 'checkbox');
  await shows('Total score');
});

test('a trial started on the paywall shows in Settings, and survives erasing', async () => {
  await renderApp('settings', { profile });
  await press('See plans');
  await press('Start free trial: Yearly');
  await shows('Free trial');
  await press('Erase device data');
  await press('Erase everything');
  await press('I already have a dog');
  await press('Settings', 'tab');
  await shows('Free trial');
  await shows('Describe my week');
});

test('a link to nothing offers a way back', async () => {
  await renderApp('breeds/dragon', { profile });
  await press('Go to the start');
  await shows('Edit week');
});
