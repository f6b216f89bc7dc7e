import { ownerDocuments } from './documents';

export const useProfile = ownerDocuments.profile.useValue;
