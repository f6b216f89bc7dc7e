import * as v from 'valibot';

import { LIMITS } from '../records/limits.js';
import { entrySchemas, ownerDataSchema } from '../records/schemas.js';
import { damaged, tooLarge } from './errors.js';

/** Records handled between two chances to cancel. */
export const RECORDS_PER_STEP = 250;

/** The lists in the owner's data, each with the words for it. */
export const LIST_NAMES = {
  dogs: 'dogs',
  sessions: 'training sessions',
  healthEntries: 'health entries',
  expenses: 'expenses',
  reminders: 'reminders',
  marks: 'saved or dismissed breeds',
  lifeChanges: 'life changes',
};

const LISTS = Object.keys(LIST_NAMES);
const settingsSchema = v.omit(ownerDataSchema, LISTS);

function checkLimits(data) {
  for (const list of ['dogs', 'reminders', 'lifeChanges']) {
    if (data[list].length > LIMITS[list]) throw tooLarge(`${LIMITS[list]} ${LIST_NAMES[list]}`);
  }
  const entries = Object.keys(entrySchemas).reduce((total, kind) => total + data[kind].length, 0);
  if (entries > LIMITS.entries) throw tooLarge(`${LIMITS.entries.toLocaleString('en')} entries`);
}

function* checkList(list, records, dogIds) {
  const words = LIST_NAMES[list];
  const checked = new Map();
  for (const record of records) {
    const { success, output } = v.safeParse(ownerDataSchema.entries[list].item, record);
    if (!success) throw damaged(`one of its ${words} cannot be read`);
    if (output.dogId && !dogIds.has(output.dogId)) {
      throw damaged(`one of its ${words} belongs to no dog`);
    }
    // A save that is cut off while it moves an entry to another year leaves its id under both dates.
    const key = `${output.id ?? output.breedId}/${output.date}`;
    if (checked.has(key)) throw damaged(`one of its ${words} is there twice`);
    checked.set(key, output);
    if (checked.size % RECORDS_PER_STEP === 0) yield;
  }
  return [...checked.values()];
}

/** `data` as `ownerDataSchema` reads it, within the limits and with every dog present. Yields between steps. */
export function* checkOwnerData(data) {
  const missing = LISTS.find((list) => !Array.isArray(data[list]));
  if (missing) throw damaged(`its ${LIST_NAMES[missing]} are missing`);
  checkLimits(data);

  const { success, output: checked } = v.safeParse(settingsSchema, data);
  if (!success) throw damaged('its profile cannot be read');
  const dogIds = new Set(data.dogs.map((dog) => dog?.id));
  for (const list of LISTS) checked[list] = yield* checkList(list, data[list], dogIds);
  return checked;
}

/** What to show of `data` before one copy replaces another: the dogs' names and the size of each list. */
export const summarizeOwnerData = (data) => ({
  isEmpty: data.profile === null && LISTS.every((list) => data[list].length === 0),
  hasProfile: data.profile !== null,
  dogNames: data.dogs.map((dog) => dog.name),
  counts: Object.fromEntries(LISTS.map((list) => [list, data[list].length])),
});
