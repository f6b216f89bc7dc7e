/** `records` with `record` in place of the one that shares its id, or else added at the end. */
export const withRecord = (records, record) =>
  records.some(({ id }) => id === record.id)
    ? records.map((other) => (other.id === record.id ? record : other))
    : [...records, record];

/** `records` without the one that has `id`. */
export const withoutRecord = (records, id) => records.filter((record) => record.id !== id);

/** Orders records by one text field, such as a name or a day. */
export const ascendingBy = (key) => (a, b) => (a[key] < b[key] ? -1 : a[key] > b[key] ? 1 : 0);

/** Orders dated records oldest first. Sorting is stable, so a day keeps its order of entry. */
export const byDate = ascendingBy('date');
