import { markOf } from '@dog-app/domain/matching/marks';
import { id } from '@dog-app/domain/records/fields';
import * as v from 'valibot';

import { ownerDocuments } from './documents';
import { markBreed, useMarks } from './marks';
import { openDeviceDocument } from './storage/documents';

const MOST_COMPARED = 3;

const comparison = openDeviceDocument('comparison', v.array(id), []);

const onlySaved = (breedIds, marks) =>
  breedIds.filter((breedId) => markOf(breedId, marks) === 'saved');

/** The ids of the saved breeds in Compare, or undefined while they load. */
export function useComparedBreeds() {
  const breedIds = comparison.useValue();
  const marks = useMarks();
  return breedIds && onlySaved(breedIds, marks);
}

/** Saves the breed and adds it. A fourth is refused, and nothing changes. */
export async function addToComparison(breedId) {
  await comparison.update((stored) => {
    const breedIds = onlySaved(stored, ownerDocuments.marks.get());
    if (breedIds.includes(breedId)) return breedIds;
    if (breedIds.length >= MOST_COMPARED) {
      throw new Error('You can compare up to 3 breeds. Remove one to add another.');
    }
    return [...breedIds, breedId];
  });
  await markBreed(breedId, 'saved');
}

export const removeFromComparison = (breedId) =>
  comparison.update((breedIds) => breedIds.filter((other) => other !== breedId));
