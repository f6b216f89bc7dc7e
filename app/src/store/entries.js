import { LIMITS } from '@dog-app/domain/records/limits';
import { byDate, withoutRecord, withRecord } from '@dog-app/domain/records/lists';
import { entrySchemas } from '@dog-app/domain/records/schemas';
import { ENTRY_KINDS, entrySlot, yearOf } from '@dog-app/domain/storage/layout';
import { useMemo } from 'react';
import * as v from 'valibot';

import { ownerDocuments } from './documents';
import { changeSlot, exclusively, listOwnerSlots, readSlot, removeSlots } from './storage/shelf';
import { loadSource, mirror, publish, useSource, useSources, valueOf } from './storage/sources';

// A dog's dated entries. `kind` is 'sessions', 'healthEntries' or 'expenses'.

function createCollection(kind, dogId) {
  const id = `${kind}/${dogId}/`;
  let chunks = {};
  let entries = [];

  function assemble(next) {
    const years = Object.keys(next).sort();
    const isSame =
      years.length === Object.keys(chunks).length &&
      years.every((year) => next[year] === chunks[year]);
    chunks = next;
    if (!isSame) entries = [].concat(...years.map((year) => next[year]));
    return entries;
  }

  return {
    id,
    async read() {
      const years = await listOwnerSlots(id);
      const read = await Promise.all(years.map((year) => readSlot(entrySlot(kind, dogId, year))));
      return assemble(Object.fromEntries(years.map((year, index) => [year, read[index]])));
    },
    async changeYear(year, change) {
      assemble({ ...chunks, [year]: await changeSlot(entrySlot(kind, dogId, year), change) });
    },
    publish() {
      publish([[this, entries]]);
    },
  };
}

const collections = new Map();

export function collectionOf(kind, dogId) {
  const name = `${kind}/${dogId}`;
  if (!collections.has(name)) collections.set(name, createCollection(kind, dogId));
  return collections.get(name);
}

const collectionsOf = (dogId) => ENTRY_KINDS.map((kind) => collectionOf(kind, dogId));

/** The entries, oldest first, or undefined while they load or when `dogId` is missing. */
export const useEntries = (kind, dogId) => useSource(dogId ? collectionOf(kind, dogId) : null);

/** Each dog's entries, in the order of `dogs`. Those still loading are undefined. */
export const useEntriesOfEach = (kind, dogs) =>
  useSources(useMemo(() => dogs.map(({ id }) => collectionOf(kind, id)), [kind, dogs]));

export const loadEntries = (kind, dogId) => loadSource(collectionOf(kind, dogId));

/** Loads every dog's entries, and gives their number. */
export async function loadAllEntries() {
  let count = 0;
  for (const { id } of await ownerDocuments.dogs.load()) {
    for (const collection of collectionsOf(id)) count += (await loadSource(collection)).length;
  }
  return count;
}

/** Adds the entry, or replaces the one with its id: saving twice stores it once. */
export async function saveEntry(kind, record) {
  const entry = v.parse(entrySchemas[kind], record);
  const collection = collectionOf(kind, entry.dogId);
  const count = await loadAllEntries();
  return exclusively(async () => {
    const dogs = await ownerDocuments.dogs.source.read();
    if (!dogs.some(({ id }) => id === entry.dogId)) throw new Error('This dog has been deleted.');
    const before = valueOf(collection)?.find(({ id }) => id === entry.id);
    if (!before && count >= LIMITS.entries) {
      throw new Error('The app holds at most 30,000 entries. Delete some old ones to add more.');
    }
    await collection.changeYear(yearOf(entry), (chunk) => withRecord(chunk, entry).sort(byDate));
    // The old copy goes last, so that a failure in between loses nothing.
    if (before && yearOf(before) !== yearOf(entry)) {
      await collection.changeYear(yearOf(before), (chunk) => withoutRecord(chunk, entry.id));
    }
    collection.publish();
    return entry;
  });
}

export async function deleteEntry(kind, entry) {
  const collection = collectionOf(kind, entry.dogId);
  await loadSource(collection);
  await exclusively(async () => {
    await collection.changeYear(yearOf(entry), (chunk) => withoutRecord(chunk, entry.id));
    collection.publish();
  });
}

export const deleteEntriesOf = (dogId) =>
  exclusively(async () => {
    for (const { id } of collectionsOf(dogId)) await removeSlots('owner', id);
    await mirror(collectionsOf(dogId));
  });
