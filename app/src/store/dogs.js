import { ownerDocuments } from './documents';

export const useDogs = ownerDocuments.dogs.useValue;

export const useDog = (dogId) => useDogs().find(({ id }) => id === dogId);
