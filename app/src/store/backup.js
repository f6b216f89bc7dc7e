import { summarizeOwnerData } from '@dog-app/domain/backup/contents';
import { checksumOf } from '@dog-app/domain/backup/gzip';
import { packBackup, unpackBackup } from '@dog-app/domain/backup/snapshot';
import { create } from 'zustand';

import { getBackup, putBackup } from '../api/endpoints';
import { asSignedIn, useSession } from './account';
import { readOwnerData, replaceOwnerData } from './ownerData';
import { runSteps } from './runSteps';
import { syncDocument, updateSync } from './syncState';

const WORTH_RETRYING = ['offline', 'timeout', 'cutOff', 'server', 'signedOut'];

export const useSyncState = syncDocument.useValue;

/** `progress` is `{ stage, fraction }` while a backup runs, and otherwise null. */
export const useBackupProgress = create(() => ({ progress: null }));

const report = (stage, fraction) => useBackupProgress.setState({ progress: { stage, fraction } });

let running = null;

/** Resolves once no backup is running. */
export async function cancelBackup() {
  running?.controller.abort();
  await running?.outcome.catch(() => {});
}

useSession.subscribe(({ account }, before) => account !== before.account && cancelBackup());

/** The revision that this device may replace: the one it knows, or its own unanswered upload. */
async function findOwnRevision({ token, userId }, signal) {
  const { revision, unconfirmedChecksum } = syncDocument.get();
  if (unconfirmedChecksum === null) return revision;
  const latest = await getBackup(token, { signal });
  if (!latest || checksumOf(latest.bytes) !== unconfirmedChecksum) return revision;
  await updateSync(userId, { revision: latest.revision, unconfirmedChecksum: null });
  return latest.revision;
}

async function upload(account, signal, chosenRevision) {
  const { token, userId } = account;
  report('packing');
  // Marked first, so that a backup cut short by closing the app is retried too.
  await updateSync(userId, { status: 'pending' });
  const ownRevision = chosenRevision ?? (await findOwnRevision(account, signal));
  const { data, isWhole } = await readOwnerData();
  // A device that has lost part of its data must ask before it replaces a good backup.
  const base = isWhole ? ownRevision : chosenRevision;
  const savedAt = new Date().toISOString();
  const bytes = await runSteps(packBackup(data, savedAt), signal);

  report('uploading');
  await updateSync(userId, { unconfirmedChecksum: checksumOf(bytes) });
  const onProgress = (fraction) =>
    running?.controller.signal === signal && report('uploading', fraction);
  const { revision } = await putBackup(token, { bytes, revision: base, signal, onProgress });
  await updateSync(userId, {
    revision,
    lastBackupAt: savedAt,
    status: 'idle',
    unconfirmedChecksum: null,
  });
}

async function attempt(account, signal, chosenRevision) {
  try {
    await upload(account, signal, chosenRevision);
    return 'done';
  } catch (error) {
    if (WORTH_RETRYING.includes(error.code)) throw error;
    await updateSync(account.userId, { status: error.code === 'conflict' ? 'conflict' : 'idle' });
    if (error.code === 'conflict' || error.code === 'cancelled') return error.code;
    throw error;
  }
}

/**
 * Backs up, and gives 'done', 'cancelled' or 'conflict'. A conflict means that the account holds a
 * backup which this device has not seen; pass its revision as `replacing` once the owner agrees.
 */
export function backUp({ replacing } = {}) {
  if (running) return running.outcome;
  const controller = new AbortController();
  const outcome = asSignedIn((account) => attempt(account, controller.signal, replacing)).finally(
    () => {
      running = null;
      useBackupProgress.setState({ progress: null });
    },
  );
  running = { controller, outcome };
  return outcome;
}

export const hasPendingBackup = () => syncDocument.get()?.status === 'pending';

async function download(token, { previous, signal, onProgress }) {
  const file = await getBackup(token, {
    previous,
    signal,
    onProgress: (fraction) => onProgress({ stage: 'downloading', fraction }),
  });
  if (!file) return null;
  onProgress({ stage: 'checking' });
  const { savedAt, data } = await runSteps(unpackBackup(file.bytes), signal).catch((error) => {
    // With its revision the owner can replace a damaged backup, which would else block every new one.
    throw error.code === 'damaged' || error.code === 'cutOff'
      ? Object.assign(error, { revision: file.revision })
      : error;
  });
  return { revision: file.revision, savedAt, data, summary: summarizeOwnerData(data) };
}

/** Downloads and checks the latest backup, or the `previous` one. Gives null if there is none. */
export const fetchBackup = (options) =>
  asSignedIn(async ({ token, userId }) => {
    const backup = await download(token, options);
    return backup && { ...backup, userId, isLatest: !options.previous };
  });

/** What the device holds, in the shape of a fetched backup's `summary`. */
export async function summarizeDevice() {
  const { data, isWhole } = await readOwnerData();
  return { ...summarizeOwnerData(data), isWhole };
}

/** Replaces the device's data with a fetched backup's. */
export async function restoreBackup({ data, savedAt, revision, userId, isLatest }) {
  await cancelBackup();
  await replaceOwnerData(() => data);
  // After going back to an earlier backup, the next one asks before it replaces the latest.
  await updateSync(userId, {
    revision: isLatest ? revision : null,
    lastBackupAt: savedAt,
    status: 'idle',
    unconfirmedChecksum: null,
  });
}
