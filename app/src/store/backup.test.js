import { sampleOwner } from '@dog-app/domain/backup/fixtures/owner';
import { sampleDog, sampleSession } from '@dog-app/domain/testing/samples';
import { waitFor } from '@testing-library/react-native';

import { disk } from '../../testing/fakeAsyncStorage';
import { secrets } from '../../testing/fakeSecureStore';
import { seedDevice } from '../../testing/renderApp';
import { PASSWORD, resetServer, server } from '../../testing/serverStandIn';
import { checkToken, loadAccount, sendReceipt, signIn, signOut, useSession } from './account';
import { backUp, cancelBackup, fetchBackup, hasPendingBackup, restoreBackup } from './backup';
import { saveEntry } from './entries';
import { eraseDeviceData, readOwnerData } from './ownerData';

const ANN = 'ann@example.com';
const otherOwner = { dogs: [sampleDog()] };

const signInAs = (email = ANN) => signIn({ email, password: PASSWORD });
const download = (options) =>
  fetchBackup({ signal: new AbortController().signal, onProgress() {}, ...options });
const onDevice = async () => (await readOwnerData()).data;

async function install(data) {
  await seedDevice(data);
  await loadAccount();
  await signInAs();
}

beforeEach(async () => {
  resetServer();
  await install(sampleOwner);
});

describe('the session', () => {
  test('lasts through a relaunch, in the keychain alone', async () => {
    const { account } = useSession.getState();
    useSession.setState({ account: undefined });
    await loadAccount();
    expect(useSession.getState().account).toEqual(account);
    expect([...disk.values.values()].join()).not.toContain(account.token);
  });

  test('left in the keychain by an earlier install is discarded', async () => {
    useSession.setState({ account: undefined });
    await seedDevice();
    expect(secrets.size).toBe(1);
    await loadAccount();
    expect([useSession.getState().account, secrets.size]).toEqual([null, 0]);
  });

  test('ends when the device is erased', async () => {
    await eraseDeviceData();
    expect([useSession.getState().account, secrets.size]).toEqual([null, 0]);
  });

  test('survives an unreachable server, but not a refused token', async () => {
    server.faults.all = 'offline';
    await expect(checkToken()).rejects.toMatchObject({ code: 'offline' });
    expect(useSession.getState().account.email).toBe(ANN);
    server.faults = {};
    server.tokens.clear();
    await expect(checkToken()).rejects.toMatchObject({ code: 'signedOut' });
    expect(useSession.getState()).toEqual({ account: null, hasExpired: true });
  });

  test('sends a receipt once for each account', async () => {
    await install({ paid: true });
    await sendReceipt();
    await sendReceipt();
    await signInAs('bob@example.com');
    await sendReceipt();
    expect([...server.receipts.keys()]).toEqual([ANN, 'bob@example.com']);
    expect(server.requests.filter((route) => route === 'put /entitlement')).toHaveLength(2);
  });
});

describe('a backup', () => {
  test('restores every record on a new phone, which can then back up', async () => {
    await backUp();
    await install(otherOwner);
    expect(await backUp()).toBe('conflict');
    await restoreBackup(await download());
    expect(await onDevice()).toEqual(sampleOwner);
    expect(await backUp()).toBe('done');
  });

  test('whose reply was lost is no conflict with itself, however often the retry fails', async () => {
    await backUp();
    for (const faults of [
      { 'put /backup': 'lostReply' },
      { all: 'offline' },
      { 'put /backup': 'offline' },
    ]) {
      server.faults = faults;
      await saveEntry('sessions', sampleSession({ dogId: 'zoe' }));
      await expect(backUp()).rejects.toMatchObject({ code: 'offline' });
    }
    server.faults = {};
    expect(await backUp()).toBe('done');
    expect((await download()).data.sessions).toHaveLength(5);
  });

  test('that is waiting outlasts an expired token, but never passes to another account', async () => {
    server.tokens.clear();
    await expect(backUp()).rejects.toMatchObject({ code: 'signedOut' });
    await signInAs();
    expect(hasPendingBackup()).toBe(true);
    await signInAs('bob@example.com');
    expect(hasPendingBackup()).toBe(false);
  });

  test.each([
    ['Cancel', cancelBackup],
    ['signing out', signOut],
  ])('stops on %s, and is not retried', async (_, stop) => {
    server.faults['put /backup'] = 'hang';
    const outcome = backUp();
    await waitFor(() => expect(server.requests).toContain('put /backup'));
    await stop();
    expect([await outcome, hasPendingBackup(), server.backups.size]).toEqual([
      'cancelled',
      false,
      0,
    ]);
  });

  test('from a device with damaged data asks before it replaces a good one', async () => {
    await backUp();
    disk.values.set('dog-breed-matching/1/expenses/zoe/2027', '{"format":1,"val');
    expect(await backUp()).toBe('conflict');
    const backup = await download();
    expect(backup.data).toEqual(sampleOwner);
    expect(await backUp({ replacing: backup.revision })).toBe('done');
  });
});

describe('a restore', () => {
  test('interrupted at any write leaves the old data or the new, whole', async () => {
    await backUp();
    const backup = await download();
    for (let allowed = 0, isDone = false; !isDone; allowed += 1) {
      await install(otherOwner);
      const before = await onDevice();
      let writes = 0;
      disk.beforeWrite = () => ++writes > allowed && Promise.reject(new Error('Full'));
      isDone = await restoreBackup(backup).then(
        () => true,
        () => false,
      );
      expect(isDone ? [sampleOwner] : [before, sampleOwner]).toContainEqual(await onDevice());
    }
  });

  test('of the earlier backup leaves the latest safe from the next', async () => {
    await backUp();
    await saveEntry('sessions', sampleSession({ dogId: 'zoe' }));
    await backUp();
    await restoreBackup(await download({ previous: true }));
    expect(await onDevice()).toEqual(sampleOwner);
    expect(await backUp()).toBe('conflict');
  });
});
