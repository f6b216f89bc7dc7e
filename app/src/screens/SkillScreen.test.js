import { skills } from '@dog-app/domain/data/skills';
import { sampleDog } from '@dog-app/domain/testing/samples';
import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../testing/renderApp';

const openSkill = (skillId) => renderApp(`dogs/biscuit/skills/${skillId}`, { dogs: [sampleDog()] });

test('a locked skill is read ahead, and opens once the one before is mastered', async () => {
  await openSkill('sit');
  expect(await screen.findByText(skills[1].steps[0])).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log as mastered' })).toBeNull();

  await press('Learning now: Name');
  await press('Log as mastered');
  await press('Save');
  await press('Learning now: Sit');
  expect(await screen.findByText(skills[1].steps[0])).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log as mastered' })).toBeOnTheScreen();
});

test('the timer counts the time that the app slept', async () => {
  await openSkill('alone');
  await press('Start timer');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 20 * 60_000);
  await press('Finish and log');
  clock.mockRestore();
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('20');
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Start timer' })).toBeOnTheScreen();
});

test('a link to an unknown skill says so', async () => {
  await openSkill('juggling');
  expect(await screen.findByText('There is no such skill.')).toBeOnTheScreen();
});
