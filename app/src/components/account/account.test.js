import { sampleOwner } from '@dog-app/domain/backup/fixtures/owner';
import { sampleDog, sampleReminder } from '@dog-app/domain/testing/samples';
import { screen, waitFor } from '@testing-library/react-native';

import { getAllScheduledNotificationsAsync, phone } from '../../../testing/fakeExpoNotifications';
import { press, renderApp, type } from '../../../testing/renderApp';
import { PASSWORD, resetServer, server } from '../../../testing/serverStandIn';
import { readOwnerData } from '../../store/ownerData';

const ANN = 'ann@example.com';

async function signIn(password = PASSWORD) {
  await type('Email', ' Ann@Example.com ');
  await type('Password', password);
  await press('Sign in');
}

async function backUpFromSettings() {
  await renderApp('settings', sampleOwner);
  await press('Sign in');
  await signIn();
  await press('Backup now');
  await screen.findByText(/^Today at \d\d:\d\d$/);
}

beforeEach(resetServer);

test('a backup made in Settings is restored from Welcome on a new phone', async () => {
  await backUpFromSettings();
  screen.unmount();

  await renderApp();
  await press('Restore a backup');
  await signIn();
  expect(await screen.findByText('Zoë 🐕 and ポチ')).toBeOnTheScreen();
  await press('Restore this backup');
  expect(await screen.findByRole('tab', { name: 'My Dogs' })).toBeSelected();
  expect((await readOwnerData()).data).toEqual(sampleOwner);
});

test('restoring twice leaves each reminder pending once, and none of the old ones', async () => {
  await backUpFromSettings();
  screen.unmount();

  phone.reset({ permission: 'granted' });
  const reminders = [sampleReminder({ title: 'Old', dueAt: '2099-01-01T09:00' })];
  await renderApp('restore', { dogs: [sampleDog()], reminders });
  await waitFor(() => expect(phone.pendingTitles()).toEqual(['Old']));
  await signIn();

  async function restore() {
    await press('Restore this backup');
    await press('Restore');
    await press('Settings', 'tab');
    await waitFor(() => expect(new Set(phone.pendingTitles())).toEqual(new Set(['Flea drops'])));
    return getAllScheduledNotificationsAsync();
  }
  const pending = await restore();
  expect(new Set(pending.map(({ trigger }) => JSON.stringify(trigger))).size).toBe(pending.length);
  await press('Restore');
  expect(await restore()).toEqual(pending);
});

test('a refused sign-in is explained, and keeps what was typed', async () => {
  await renderApp('sign-in');
  await signIn('not the password');
  expect(await screen.findByText('That password is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('not the password');
});

test('a damaged backup is named, and can be replaced', async () => {
  await backUpFromSettings();
  const [damaged] = server.backups.get(ANN);
  damaged.bytes[damaged.bytes.length - 8] ^= 1;
  await press('Restore');
  expect(await screen.findByText(/checksum does not match/)).toBeOnTheScreen();
  await press('Back up this device instead');
  await press('Replace');
  await screen.findByRole('button', { name: 'Backup now' });
  expect(server.backups.get(ANN)[1]).toBe(damaged);
});

test('deleting the account keeps the device’s data', async () => {
  await backUpFromSettings();
  await press('Delete account');
  await press('Yes, delete');
  expect(await screen.findByText('Not signed in')).toBeOnTheScreen();
  expect(server.backups.size).toBe(0);
  expect((await readOwnerData()).data).toEqual(sampleOwner);
});
