/** A title with its letter case and spacing set aside, so that "rabies " is "Rabies". */
export const titleKey = (title) => title.trim().toLowerCase().replace(/\s+/g, ' ');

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
  return [...latestByTitle.values()]
    .filter((entry) => entry.nextDue)
    .sort((a, b) => (a.nextDue < b.nextDue ? -1 : a.nextDue > b.nextDue ? 1 : 0));
}
