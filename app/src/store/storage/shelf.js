import { decodeStored, encodeStored, valueCodec } from '@dog-app/domain/storage/codecs';
import { FIRST_GENERATION, KEY_PREFIX, keyOf } from '@dog-app/domain/storage/layout';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

// The only module that touches AsyncStorage. Call it from inside `exclusively`.

// Android stores a larger value, and then fails every read of it.
const MOST_BYTES_PER_VALUE = 1_900_000;
const SET_ASIDE_PREFIX = `${KEY_PREFIX}set-aside/`;
const OWNER_KEY = new RegExp(`^${KEY_PREFIX}(\\d+)/`);

const generationSlot = {
  area: 'root',
  name: 'generation',
  codec: valueCodec(v.pipe(v.number(), v.integer()), FIRST_GENERATION),
};

const NEWER = 'This data was saved by a newer version of the app. Update the app to use it.';
const NOT_READ = 'This device’s storage could not be read, so nothing was changed. Try again.';
const NOT_SAVED =
  'Not saved: this device’s storage is full or unavailable. Free some space and try again.';
const TOO_LARGE =
  'Not saved: there is no room for more in that year. Shorten or delete some notes.';

/** What was last read from each key, so that unchanged text is not decoded again. */
const lastRead = new Map();
let generation = FIRST_GENERATION;
let lastTask = Promise.resolve();

const generationOf = (key) => Number(OWNER_KEY.exec(key)?.[1]);
const ownKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

async function inspect(slot) {
  const key = keyOf(slot, generation);
  try {
    const text = await AsyncStorage.getItem(key);
    if (lastRead.get(key)?.text !== text) {
      lastRead.set(key, { slot, text, ...decodeStored(slot.codec, text) });
    }
  } catch {
    lastRead.set(key, { slot, value: slot.codec.empty, damaged: true, failed: true });
  }
  return lastRead.get(key);
}

function refuseIfUnknown({ failed, isNewer }) {
  if (failed || isNewer) throw new Error(failed ? NOT_READ : NEWER);
}

async function store(key, text) {
  const mayBeTooLarge = text.length * 3 > MOST_BYTES_PER_VALUE;
  if (mayBeTooLarge && new TextEncoder().encode(text).length > MOST_BYTES_PER_VALUE) {
    throw new Error(TOO_LARGE);
  }
  await AsyncStorage.setItem(key, text).catch((cause) => {
    throw new Error(NOT_SAVED, { cause });
  });
}

const setAside = (key, text) =>
  store(`${SET_ASIDE_PREFIX}${Date.now()}/${key.slice(KEY_PREFIX.length)}`, text);

async function findGeneration() {
  const pointer = await inspect(generationSlot);
  refuseIfUnknown(pointer);
  if (!pointer.damaged) return pointer.value;
  // A newer generation may be half written; the oldest one left was whole.
  const present = (await ownKeys()).map(generationOf).filter(Boolean);
  return present.length ? Math.min(...present) : FIRST_GENERATION;
}

/** Runs `task` after all earlier ones, on the generation that is current by then. */
export function exclusively(task) {
  const result = lastTask.then(async () => {
    generation = await findGeneration();
    return task();
  });
  lastTask = result.catch(() => {});
  return result;
}

export const readSlot = async (slot) => (await inspect(slot)).value;

/** Applies `change` to what is stored now, not to a copy that another tab may have outdated. */
export async function changeSlot(slot, change) {
  const key = keyOf(slot, generation);
  const before = await inspect(slot);
  refuseIfUnknown(before);
  const value = change(before.value);
  if (value === before.value) return value;
  const text = encodeStored(slot.codec, value);
  if (before.damaged) await setAside(key, before.text);
  await store(key, text);
  lastRead.set(key, { slot, text, value });
  return value;
}

/** The rest of each owner slot's name that starts with `start`, sorted. */
export async function listOwnerSlots(start) {
  const prefix = keyOf({ area: 'owner', name: start }, generation);
  const keys = (await ownKeys()).filter((key) => key.startsWith(prefix));
  return keys.map((key) => key.slice(prefix.length)).sort();
}

async function removeKeys(shouldRemove) {
  const keys = (await ownKeys()).filter(shouldRemove);
  if (keys.length) await AsyncStorage.multiRemove(keys);
  for (const key of lastRead.keys()) if (shouldRemove(key)) lastRead.delete(key);
}

export const removeSlots = (area, start = '') =>
  removeKeys((key) => key.startsWith(keyOf({ area, name: start }, generation)));

// Another generation's keys may linger in `lastRead` after a restore in another tab.
const damagedValues = () =>
  [...lastRead]
    .filter(([key, { slot, damaged }]) => damaged && key === keyOf(slot, generation))
    .map(([, read]) => read);

const damagedOwnerValues = () => damagedValues().filter(({ slot }) => slot.area === 'owner');

const removeOtherGenerations = () =>
  removeKeys((key) => OWNER_KEY.test(key) && generationOf(key) !== generation);

/** Writes the new owner data beside the old, then switches one pointer: a cut leaves either whole. */
export async function swapOwnerSlots(pairs) {
  await removeOtherGenerations();
  const damaged = damagedOwnerValues();
  // What could not be read at all cannot be set aside either, and the swap would delete it.
  if (damaged.some(({ failed }) => failed)) throw new Error(NOT_READ);
  const next = generation + 1;
  try {
    for (const [slot, value] of pairs) {
      await store(keyOf(slot, next), encodeStored(slot.codec, value));
    }
    for (const { slot, text } of damaged) await setAside(keyOf(slot, generation), text);
    await store(keyOf(generationSlot), encodeStored(generationSlot.codec, next));
    generation = next;
  } finally {
    // Leftovers only take up space, and the next swap clears them.
    await removeOtherGenerations().catch(() => {});
  }
}

/** The names of the slots that could not be read whole. */
export const listDamagedSlots = () => damagedValues().map(({ slot }) => slot.name);

export const isOwnerDataWhole = () => damagedOwnerValues().length === 0;
