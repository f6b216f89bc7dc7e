import { ascendingBy } from '../records/lists.js';
/** Whether a reminder's time has come and it is not done. */
export const isOverdue = (reminder, now) => !reminder.done && reminder.dueAt <= now;

/** Orders reminders by their due time. */
export const byDueTime = ascendingBy('dueAt');

/** Reminders as they are listed: overdue, then upcoming, each by its time; then done, latest first. */
export function orderReminders(reminders) {
  const sorted = [...reminders].sort(byDueTime);
  return [...sorted.filter(({ done }) => !done), ...sorted.filter(({ done }) => done).reverse()];
}
