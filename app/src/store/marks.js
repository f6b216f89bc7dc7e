import { ownerDocuments } from './documents';

export const useMarks = ownerDocuments.marks.useValue;

/** 'saved', 'dismissed' or null. */
export const useMark = (breedId) =>
  useMarks().find((mark) => mark.breedId === breedId)?.state ?? null;

/** Sets a breed's mark, or with null removes it. */
export const markBreed = (breedId, state) =>
  ownerDocuments.marks.update((marks) => [
    ...marks.filter((mark) => mark.breedId !== breedId),
    ...(state ? [{ breedId, state, markedAt: new Date().toISOString() }] : []),
  ]);
