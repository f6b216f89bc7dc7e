import { finishSupersededReminders } from '@dog-app/domain/health/dueDates';

import { ownerDocuments } from './documents';
import { loadEntries, saveEntry } from './entries';

/** Saves the entry, and finishes the reminder for any due date that it supersedes. */
export async function saveHealthEntry(record) {
  const saved = await saveEntry('healthEntries', record);
  const entries = await loadEntries('healthEntries', saved.dogId);
  await ownerDocuments.reminders.update((stored) =>
    finishSupersededReminders(stored, entries, saved),
  );
}
