import { LIMITS } from '@dog-app/domain/records/limits';
import { withoutRecord, withRecord } from '@dog-app/domain/records/lists';
import { orderReminders } from '@dog-app/domain/reminders/agenda';
import { markDone } from '@dog-app/domain/reminders/recurrence';
import { localWallTime } from '@dog-app/domain/reminders/wallClock';
import { useMemo } from 'react';

import { readClock, useClock } from './clock';
import { ownerDocuments } from './documents';

const { dogs, reminders } = ownerDocuments;

const wallTimeOf = ({ now }) => localWallTime(new Date(now));

/** The wall time, renewed every minute. */
export const useWallTime = () => useClock(wallTimeOf);

/** The wall time, for the moment of an action. */
export const readWallTime = () => wallTimeOf(readClock());

/** A dog's reminders, overdue first. */
export function useReminders(dogId) {
  const all = reminders.useValue();
  return useMemo(
    () => orderReminders(all.filter((reminder) => reminder.dogId === dogId)),
    [all, dogId],
  );
}

/** Adds the reminder, or replaces the one with its id. */
export const saveReminder = (reminder) =>
  reminders.update((stored) => {
    if (!dogs.get().some(({ id }) => id === reminder.dogId)) {
      throw new Error('This dog has been deleted.');
    }
    const next = withRecord(stored, reminder);
    if (next.length > LIMITS.reminders) {
      throw new Error(
        `The app holds at most ${LIMITS.reminders} reminders. Delete some finished ones to add more.`,
      );
    }
    return next;
  });

export const deleteReminder = (id) => reminders.update((stored) => withoutRecord(stored, id));

/** Marks a reminder done. Gives it as it was `before` and is `after`, or null if it has gone. */
export async function completeReminder(id) {
  const now = readWallTime();
  let change = null;
  await reminders.update((stored) => {
    const before = stored.find((reminder) => reminder.id === id);
    if (!before) return stored;
    change = { before, after: markDone(before, now) };
    return withRecord(stored, change.after);
  });
  return change;
}
