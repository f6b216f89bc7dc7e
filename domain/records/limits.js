/** The stated limits. Past one, the app refuses and says which. */
export const LIMITS = {
  dogs: 25,
  entries: 30_000,
  reminders: 5000,
  lifeChanges: 30,
  nameLength: 40,
  noteLength: 2000,
  questionLength: 500,
  sessionMinutes: 240,
  amount: 100_000_000,
  backupPackedBytes: 5 * 1024 * 1024,
  backupUnpackedBytes: 25 * 1024 * 1024,
};
