import * as v from 'valibot';

import * as field from '../records/fields.js';
import { checkOwnerData, LIST_NAMES, RECORDS_PER_STEP } from './contents.js';
import { BackupError, damaged } from './errors.js';
import { gunzipText, gzipText } from './gzip.js';

// A backup is gzip of one JSON object: `schemaVersion`, `savedAt` and the owner's data.
// Packing and unpacking are generators, so that the caller can draw, and cancel, between steps.

const SCHEMA_VERSION = 1;

const headerSchema = v.object({ schemaVersion: v.literal(SCHEMA_VERSION), savedAt: field.instant });

function* jsonPieces(snapshot) {
  const lists = Object.keys(LIST_NAMES);
  const singles = Object.entries(snapshot).filter(([key]) => !lists.includes(key));
  yield JSON.stringify(Object.fromEntries(singles)).slice(0, -1);
  for (const list of lists) {
    yield `,"${list}":[`;
    for (let start = 0; start < snapshot[list].length; start += RECORDS_PER_STEP) {
      const records = JSON.stringify(snapshot[list].slice(start, start + RECORDS_PER_STEP));
      yield (start > 0 ? ',' : '') + records.slice(1, -1);
    }
    yield ']';
  }
  yield '}';
}

/** Returns the bytes of a backup of `data`, or throws a BackupError for one that would not restore. */
export function* packBackup(data, savedAt) {
  // A reminder that outlived its dog is shown nowhere, and must not block every backup.
  const reminders = data.reminders.filter(({ dogId }) => data.dogs.some(({ id }) => id === dogId));
  const checked = yield* checkOwnerData({ ...data, reminders });
  return yield* gzipText(jsonPieces({ schemaVersion: SCHEMA_VERSION, savedAt, ...checked }));
}

function parseSnapshot(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw damaged('its contents cannot be read');
  }
}

/** Returns `{ savedAt, data }` from the bytes of a backup, or throws a BackupError that names the cause. */
export function* unpackBackup(bytes) {
  const snapshot = parseSnapshot(yield* gunzipText(bytes));
  if (snapshot?.schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      'newerFormat',
      'The backup was made by a newer version of the app. Update the app to restore it.',
    );
  }
  if (!v.is(headerSchema, snapshot)) throw damaged('it does not say when or how it was made');
  return { savedAt: snapshot.savedAt, data: yield* checkOwnerData(snapshot) };
}
