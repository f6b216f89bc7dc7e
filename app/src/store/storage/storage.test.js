import {
  sampleDevice,
  sampleDog,
  sampleExpense,
  sampleHistory,
  sampleProfile,
  sampleSession,
} from '@dog-app/domain/testing/samples';

import { disk, resetDisk } from '../../../testing/fakeAsyncStorage';

const SESSIONS_2027 = 'dog-breed-matching/1/sessions/biscuit/2027';
const dogs = [sampleDog()];

const sessionsOver = (count) =>
  sampleHistory((date) => sampleSession({ date }), { count, lastDay: '2027-01-06', perDay: 3 });

/** A new run of the app on the same disk, as after a relaunch or in a second tab. */
function launch() {
  const storage = require('@react-native-async-storage/async-storage');
  let app;
  jest.isolateModules(() => {
    jest.doMock('@react-native-async-storage/async-storage', () => ({
      __esModule: true,
      ...storage,
    }));
    app = { ...require('../ownerData'), ...require('../entries'), ...require('../documents') };
  });
  return app;
}

const relaunched = async () => (await launch().readOwnerData()).data;
const setAsideTexts = () =>
  [...disk.values].filter(([key]) => key.includes('set-aside')).map(([, text]) => text);

function failWritesFrom(count) {
  let writes = 0;
  disk.beforeWrite = () => {
    if (++writes > count) throw new Error('Disk full');
  };
}

test('twelve years of sessions all load, and a save rewrites one year', async () => {
  const sessions = sessionsOver(13_140);
  resetDisk(sampleDevice({ dogs, sessions }));
  const app = launch();
  expect(await app.loadEntries('sessions', 'biscuit')).toEqual(sessions);
  await app.saveEntry('sessions', sampleSession());
  expect(disk.written).toEqual([SESSIONS_2027]);
});

test('something set while reads are slow does not cost the stored dog', async () => {
  resetDisk(sampleDevice({ dogs }));
  disk.beforeRead = () => new Promise((resolve) => setTimeout(resolve, 20));
  const app = launch();
  const second = sampleDog({ id: 'rex' });
  await Promise.all([app.openStorage(), app.ownerDocuments.dogs.update((all) => [...all, second])]);
  expect((await relaunched()).dogs).toEqual([...dogs, second]);
});

test('two tabs keep each other’s entries, also across a restore', async () => {
  resetDisk(sampleDevice({ dogs }));
  const [one, other] = [launch(), launch()];
  const sessions = sessionsOver(3);
  await other.loadEntries('sessions', 'biscuit');
  await one.saveEntry('sessions', sessions[0]);
  await other.saveEntry('sessions', sessions[1]);
  await one.replaceOwnerData((data) => data);
  await other.saveEntry('sessions', sessions[2]);
  expect((await relaunched()).sessions).toEqual(sessions);
});

test('an entry moved to another year is stored once', async () => {
  const session = sampleSession();
  resetDisk(sampleDevice({ dogs, sessions: [session] }));
  await launch().saveEntry('sessions', { ...session, date: '2026-12-31' });
  expect((await relaunched()).sessions).toEqual([{ ...session, date: '2026-12-31' }]);
});

test('a full store gives a message, and neither shows nor loses anything', async () => {
  const sessions = sessionsOver(2);
  resetDisk(sampleDevice({ dogs, sessions }));
  const app = launch();
  failWritesFrom(0);
  await expect(app.saveEntry('sessions', sampleSession())).rejects.toThrow(/storage is full/);
  expect(await app.loadEntries('sessions', 'biscuit')).toEqual(sessions);
});

test('a damaged value is reported, and set aside before it is replaced', async () => {
  const expenses = [sampleExpense()];
  resetDisk([...sampleDevice({ dogs, expenses }), [SESSIONS_2027, '{"format":1,"val']]);
  const app = launch();
  expect(await app.readOwnerData()).toMatchObject({ isWhole: false, data: { dogs, expenses } });
  expect(disk.written).toEqual([]);
  await app.saveEntry('sessions', sampleSession());
  expect(setAsideTexts()).toEqual(['{"format":1,"val']);
});

test('one bad row does not cost the others, and a restore sets it aside', async () => {
  const sessions = [sampleSession({ minutes: 77 }), sampleSession()];
  resetDisk(sampleDevice({ dogs, sessions }));
  const damaged = disk.values.get(SESSIONS_2027).replace(',77,', ',"x",');
  disk.values.set(SESSIONS_2027, damaged);
  expect((await relaunched()).sessions).toEqual([sessions[1]]);
  await launch().replaceOwnerData(() => ({ dogs }));
  expect(setAsideTexts()).toEqual([damaged]);
});

test('a value from a newer version, or one that cannot be read, is never written over', async () => {
  resetDisk([...sampleDevice({ dogs }), [SESSIONS_2027, '{"format":2,"value":[]}']]);
  await expect(launch().saveEntry('sessions', sampleSession())).rejects.toThrow(/newer version/);
  disk.beforeRead = (key) => (key === SESSIONS_2027 ? Promise.reject(new Error('I/O')) : null);
  await expect(launch().saveEntry('sessions', sampleSession())).rejects.toThrow(
    /could not be read/,
  );
  await expect(launch().replaceOwnerData((data) => data)).rejects.toThrow(/could not be read/);
  expect(disk.written).toEqual([]);
});

test('a replacement cut at any write leaves the old data whole', async () => {
  const before = { dogs, sessions: sessionsOver(40) };
  const after = { profile: sampleProfile(), dogs, expenses: [sampleExpense()], sessions: [] };
  for (let writes = 0; writes < 4; writes++) {
    resetDisk(sampleDevice(before));
    failWritesFrom(writes);
    await expect(launch().replaceOwnerData(() => after)).rejects.toThrow(/storage is full/);
    expect(await relaunched()).toMatchObject({ ...before, profile: null, expenses: [] });
  }
  failWritesFrom(4);
  await launch().replaceOwnerData(() => after);
  expect(await relaunched()).toMatchObject(after);
});

test('a damaged pointer still leads to the data', async () => {
  resetDisk(sampleDevice({ dogs }));
  await launch().replaceOwnerData((data) => data);
  disk.values.set('dog-breed-matching/root/generation', '?');
  expect((await relaunched()).dogs).toEqual(dogs);
});

test('past a limit a save is refused with its reason', async () => {
  resetDisk(sampleDevice({ dogs, sessions: sessionsOver(30_000) }));
  await expect(launch().saveEntry('expenses', sampleExpense())).rejects.toThrow(/30,000/);

  const wordy = () => sampleExpense({ note: '犬'.repeat(2000) });
  resetDisk(sampleDevice({ dogs, expenses: Array.from({ length: 313 }, wordy) }));
  await expect(launch().saveEntry('expenses', wordy())).rejects.toThrow(/no room/);
});
