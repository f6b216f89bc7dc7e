import { ascendingBy } from '../records/lists.js';
// Letter case and spacing are set aside, so that "rabies " is "Rabies".
const titleKey = (title) => title.trim().toLowerCase().replace(/\s+/g, ' ');

const supersedes = (entry, other) =>
  entry.date === other.date
    ? (entry.nextDue ?? '') > (other.nextDue ?? '')
    : entry.date > other.date;

/** The health entries whose `nextDue` still stands, soonest first. A later entry with the same title ends it. */
export function outstandingDueDates(healthEntries) {
  const latestByTitle = new Map();
  for (const entry of healthEntries) {
    if (entry.type === 'weight') continue;
    const key = titleKey(entry.title);
    const latest = latestByTitle.get(key);
    if (!latest || supersedes(entry, latest)) latestByTitle.set(key, entry);
  }
  return [...latestByTitle.values()].filter((entry) => entry.nextDue).sort(ascendingBy('nextDue'));
}

/** The id of the reminder for an entry's due date, so that it can have only one. */
export const reminderIdFor = (entry) => `due-${entry.id}`.slice(0, 64);

/** `reminders`, with those finished whose due date `saved` supersedes. A repeating one goes on. */
export function finishSupersededReminders(reminders, healthEntries, saved) {
  if (saved.type === 'weight') return reminders;
  const key = titleKey(saved.title);
  const ended = new Set(
    healthEntries
      .filter((entry) => entry.nextDue && entry.date < saved.date && titleKey(entry.title) === key)
      .map(reminderIdFor),
  );
  const isEnded = ({ id, repeat, done }) => ended.has(id) && repeat === 'none' && !done;
  if (!reminders.some(isEnded)) return reminders;
  return reminders.map((reminder) => (isEnded(reminder) ? { ...reminder, done: true } : reminder));
}
