import { instant, orNull } from '@dog-app/domain/records/fields';
import * as v from 'valibot';

import { openDeviceDocument } from './storage/documents';

const syncStateSchema = v.object({
  userId: v.string(),
  lastBackupAt: orNull(instant),
  // The backup that this device last made or restored, and so may replace without asking.
  revision: orNull(v.string()),
  // 'pending' is retried at the next launch; 'conflict' waits for the owner's choice.
  status: v.optional(v.picklist(['idle', 'pending', 'conflict']), 'idle'),
  // Of an upload that got no reply, which the server may have stored all the same.
  unconfirmedChecksum: orNull(v.number()),
});

/** What this device knows of the backup of the account that last signed in here. */
export const syncDocument = openDeviceDocument('sync', syncStateSchema);

/** Carries on if `userId` is the same account, and otherwise forgets the last one's backup. */
export const startSyncFor = (userId) =>
  syncDocument.update((sync) =>
    sync?.userId === userId ? sync : v.parse(syncStateSchema, { userId }),
  );

/** Applies `changes`, unless another account has signed in since. */
export const updateSync = (userId, changes) =>
  syncDocument.update((sync) => (sync?.userId === userId ? { ...sync, ...changes } : sync));
