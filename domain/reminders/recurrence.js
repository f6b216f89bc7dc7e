import { daysBetween, monthsBetween, shiftDay } from '../calendar/days.js';
import { dayOf, timeOf, wallTimeAt } from './wallClock.js';

const PERIODS = {
  daily: { days: 1 },
  weekly: { days: 7 },
  monthly: { months: 1 },
  yearly: { months: 12 },
};

const dateOf = (wallTime) => Number(wallTime.slice(8, 10));

function shiftMonths(day, count, date) {
  const [year, month] = [Number(day.slice(0, 4)), day.slice(5, 7) - 1 + count];
  const lastDate = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  return new Date(Date.UTC(year, month, Math.min(date, lastDate))).toISOString().slice(0, 10);
}

/** The day of the month that a reminder aims for: the 31st, say, while it stands on 28 February. */
export function intendedDate({ dueAt, firstDueAt = dueAt }) {
  const endsItsMonth = dateOf(shiftDay(dayOf(dueAt), 1)) === 1;
  return endsItsMonth ? Math.max(dateOf(dueAt), dateOf(firstDueAt)) : dateOf(dueAt);
}

/** The wall time `count` repeats after a repeating reminder's `dueAt`; negative counts go back. */
export function occurrence(reminder, count) {
  const { days, months } = PERIODS[reminder.repeat];
  const from = dayOf(reminder.dueAt);
  const day = days
    ? shiftDay(from, count * days)
    : shiftMonths(from, count * months, intendedDate(reminder));
  return wallTimeAt(day, timeOf(reminder.dueAt));
}

/** How many of a repeating reminder's occurrences, from `dueAt` on, have come by `now`. */
export function occurrencesPassed(reminder, now) {
  if (reminder.dueAt > now) return 0;
  const { days, months } = PERIODS[reminder.repeat];
  const span = [dayOf(reminder.dueAt), dayOf(now)];
  let count = Math.floor(days ? daysBetween(...span) / days : monthsBetween(...span) / months);
  while (occurrence(reminder, count) <= now) count += 1;
  return count;
}

/** A repeating reminder's first occurrence after `now`. */
export const nextOccurrence = (reminder, now) =>
  occurrence(reminder, occurrencesPassed(reminder, now));

/** The reminder once it is done: finished, or moved on to its next occurrence in the future. */
export function markDone(reminder, now) {
  if (reminder.repeat === 'none') return { ...reminder, done: true };
  return {
    ...reminder,
    dueAt: occurrence(reminder, Math.max(1, occurrencesPassed(reminder, now))),
  };
}

/** The timing fields for a reminder set to `dueAt` and `repeat`. An `earlier` version keeps its own while those stand. */
export function reminderTiming({ dueAt, repeat }, earlier) {
  const sameSeries = earlier?.repeat === repeat && dayOf(earlier.dueAt) === dayOf(dueAt);
  return {
    dueAt,
    repeat,
    firstDueAt: sameSeries ? earlier.firstDueAt : dueAt,
    done: sameSeries && earlier.dueAt === dueAt && earlier.done,
  };
}
