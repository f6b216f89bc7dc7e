import * as field from '@dog-app/domain/records/fields';
import { buildLadder } from '@dog-app/domain/training/ladder';
import { newlyUnlocked, oneTapSession } from '@dog-app/domain/training/plan';
import { summarizeStreak } from '@dog-app/domain/training/streak';
import * as v from 'valibot';

import { newId } from '../utils/newId';
import { readClock, useToday } from './clock';
import { deleteEntry, loadEntries, saveEntry, useEntries } from './entries';
import { openDeviceDocument } from './storage/documents';

// My Dogs, Training and a skill's page are mounted together, and share one pass over the history.
const summaries = new WeakMap();

function summarize(sessions, today) {
  if (summaries.get(sessions)?.today !== today) {
    const days = sessions.map(({ date }) => date);
    const streak = summarizeStreak(days, today);
    summaries.set(sessions, { sessions, today, streak, ladder: buildLadder(sessions) });
  }
  return summaries.get(sessions);
}

/** A dog's `{ sessions, today, streak, ladder }`, or undefined while the sessions load. */
export function useTraining(dogId) {
  const sessions = useEntries('sessions', dogId);
  const today = useToday();
  return sessions && summarize(sessions, today);
}

const loadTraining = async (dogId) =>
  summarize(await loadEntries('sessions', dogId), readClock().today);

/** A session that is not stored yet, dated today unless `values` say otherwise. */
export const draftSession = (dogId, values) => ({
  id: newId(),
  dogId,
  date: readClock().today,
  ...values,
});

/** Stores the session, and gives the rung that it unlocked, if any. */
export async function saveSession(session) {
  const before = await loadTraining(session.dogId);
  await saveEntry('sessions', session);
  const after = await loadTraining(session.dogId);
  return session.result === 'mastered' ? newlyUnlocked(before.ladder, after.ladder) : undefined;
}

/** Stores what `oneTapSession` offers, and gives the session. */
export async function logWithOneTap(dogId) {
  const { sessions, ladder } = await loadTraining(dogId);
  const { repeats, ...values } = oneTapSession(sessions, ladder);
  return saveEntry('sessions', draftSession(dogId, values));
}

export const deleteSession = (session) => deleteEntry('sessions', session);

// A timer is stored, so it outlives the app being closed. Each dog has at most one.
const timers = openDeviceDocument(
  'trainingTimers',
  v.array(v.object({ dogId: field.id, skillId: field.id, startedAt: v.number() })),
  [],
);

const othersThan = (dogId, stored) => stored.filter((timer) => timer.dogId !== dogId);

/** The dog's running `{ skillId, startedAt }`, if any. */
export const useTimer = (dogId) => timers.useValue()?.find((timer) => timer.dogId === dogId);

export const startTimer = ({ dogId, skillId, startedAt = Date.now() }) =>
  timers.update((stored) => [...othersThan(dogId, stored), { dogId, skillId, startedAt }]);

export const clearTimer = (dogId) => timers.update((stored) => othersThan(dogId, stored));
