import { localInstant } from '@dog-app/domain/reminders/wallClock';
import { sampleDog, sampleReminder } from '@dog-app/domain/testing/samples';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';

import { phone } from '../../../testing/fakeExpoNotifications';
import { press, renderApp, type } from '../../../testing/renderApp';
import { readClock } from '../../store/clock';
import { eraseDeviceData } from '../../store/ownerData';

const dogs = [sampleDog()];
const flea = sampleReminder({ dueAt: '2027-01-06T12:30' });

const expectPending = (titles) => waitFor(() => expect(phone.pendingTitles()).toEqual(titles));

const waitUntil = (wallTime) =>
  act(async () => {
    await phone.waitUntil(localInstant(wallTime));
    readClock();
  });

const returnToApp = () =>
  act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener('active');
    }
  });

async function addReminderAt(wallTime) {
  await press('Add reminder');
  await type('Title', 'Ear drops');
  await press(/^Due time/);
  const picked = new Date(localInstant(wallTime));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => picker.onValueChange({}, picked));
  await press('Save');
}

beforeEach(() => {
  jest.useFakeTimers({ now: localInstant('2027-01-06T12:00') });
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});
afterEach(() => jest.useRealTimers());

test('check 9: a reminder due in two minutes arrives, and marking it done clears it', async () => {
  phone.reset({ answer: 'granted' });
  await renderApp('dogs/biscuit/reminders', { dogs });
  await addReminderAt('2027-01-06T12:02');
  await expectPending(['Ear drops']);
  expect(screen.queryByText('Notifications are off')).toBeNull();

  await waitUntil('2027-01-06T12:01');
  expect(phone.shownTitles()).toEqual([]);
  await waitUntil('2027-01-06T12:02');
  expect(phone.shownTitles()).toEqual(['Ear drops']);
  expect(screen.getByText('Overdue')).toBeOnTheScreen();

  await press('Mark done: Ear drops');
  await waitFor(() => expect(phone.shownTitles()).toEqual([]));
  expect(phone.pendingTitles()).toEqual([]);
  expect(screen.getByText('Finished')).toBeOnTheScreen();
});

test('a refusal keeps the reminder, and allowing it in the settings schedules it', async () => {
  phone.reset({ answer: 'denied' });
  await renderApp('dogs/biscuit/reminders', { dogs });
  await addReminderAt('2027-01-06T18:00');
  expect(await screen.findByText('Ear drops')).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.setPermission('granted');
  await returnToApp();
  await expectPending(['Ear drops']);
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test.each(['open', 'closed'])('a tap with the app %s opens the dog’s reminders', async (state) => {
  const data = { dogs, reminders: [flea] };
  phone.reset({ permission: 'granted' });
  await renderApp('dogs', data);
  await expectPending([flea.title]);
  if (state === 'closed') screen.unmount();

  await waitUntil(flea.dueAt);
  await act(async () => phone.tap(flea.title));
  if (state === 'closed') await renderApp('', data);
  expect(await screen.findByRole('button', { name: `Mark done: ${flea.title}` })).toBeOnTheScreen();
});

test('erasing the device cancels what is pending', async () => {
  phone.reset({ permission: 'granted' });
  await renderApp('settings', { dogs, reminders: [flea] });
  expect(await screen.findByText(/^On\. Reminders arrive even when/)).toBeOnTheScreen();
  await expectPending([flea.title]);
  await act(eraseDeviceData);
  await expectPending([]);
});
