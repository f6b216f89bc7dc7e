import { ENTRY_KINDS, splitOwnerData } from '@dog-app/domain/storage/layout';
import { useEffect, useState } from 'react';

import { entitlementDocument, ownerDocuments } from './documents';
import { collectionOf } from './entries';
import { watchOtherTabs } from './storage/otherTabs';
import {
  exclusively,
  isOwnerDataWhole,
  listDamagedSlots,
  removeSlots,
  swapOwnerSlots,
} from './storage/shelf';
import { mirror, mirrorAgain, reportFailure, useMirror } from './storage/sources';

// The owner's data as a whole: opening it, reading all of it, and replacing it.

export function openStorage() {
  const documents = [...Object.values(ownerDocuments), entitlementDocument];
  return exclusively(() => mirror(documents.map(({ source }) => source)));
}

/** Opens storage and follows other browser tabs. `failure` is a message when it cannot be used. */
export function useStorage() {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    openStorage().then(() => setIsOpen(true), reportFailure);
    return watchOtherTabs(() => exclusively(mirrorAgain).catch(reportFailure));
  }, []);
  return { isOpen, failure: useMirror(({ failure }) => failure) };
}

/** The names of the stored values that could not be read whole. */
export const useDamagedSlots = () => useMirror(({ damaged }) => damaged);

async function gather() {
  const data = {};
  for (const [name, { source }] of Object.entries(ownerDocuments)) data[name] = await source.read();
  for (const kind of ENTRY_KINDS) {
    const perDog = await Promise.all(data.dogs.map(({ id }) => collectionOf(kind, id).read()));
    data[kind] = [].concat(...perDog);
  }
  return data;
}

/** Gives `{ data, isWhole }`: all of `ownerDataSchema`, and whether every value could be read. */
export const readOwnerData = () =>
  exclusively(async () => ({ data: await gather(), isWhole: isOwnerDataWhole() }));

/** Replaces all of the owner's data with `change(current, damagedSlots)`, at once or not at all. */
export const replaceOwnerData = (change) =>
  exclusively(async () => {
    await swapOwnerSlots(splitOwnerData(change(await gather(), listDamagedSlots())));
    await mirrorAgain();
  });

/** Removes everything but the subscription. It needs no free space. */
export const eraseDeviceData = () =>
  exclusively(async () => {
    // The backup revision goes first, so that a half-erased device cannot overwrite a backup.
    for (const area of ['device', 'owner', 'set-aside']) await removeSlots(area);
    await mirrorAgain();
  });
