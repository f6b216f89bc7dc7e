import { rankBreeds } from '@dog-app/domain/matching/rank';
import { useMemo } from 'react';

/** The profile's matches, best first; none without a profile. */
export const useRanking = (profile) =>
  useMemo(() => (profile ? rankBreeds(profile) : []), [profile]);
