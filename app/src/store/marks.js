import { markOf } from '@dog-app/domain/matching/marks';

import { ownerDocuments } from './documents';

export const useMarks = ownerDocuments.marks.useValue;

/** 'saved', 'dismissed' or null. */
export const useMark = (breedId) => markOf(breedId, useMarks());

/** Sets a breed's mark, or with null removes it. */
export const markBreed = (breedId, state) =>
  ownerDocuments.marks.update((marks) => {
    if (markOf(breedId, marks) === state) return marks;
    const others = marks.filter((mark) => mark.breedId !== breedId);
    return state ? [...others, { breedId, state, markedAt: new Date().toISOString() }] : others;
  });
