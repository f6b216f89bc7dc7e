import { chooseCostBasis, findCostBases } from '@dog-app/domain/horizon/costBasis';
import { useMemo } from 'react';

import { useAccess } from '../store/billing';
import { useToday } from '../store/clock';
import { useDogs } from '../store/dogs';
import { useEntriesOfEach } from '../store/entries';

/** The spending that could re-base a breed's cost (`bases`), and the one in use (`basis`). */
export function useCostBasis(breedId, dogId) {
  const { rebasedCost } = useAccess();
  const dogs = useDogs();
  const today = useToday();
  const expensesOfEach = useEntriesOfEach('expenses', dogs);
  const isLoading = rebasedCost && expensesOfEach.includes(undefined);
  const bases = useMemo(
    () => (rebasedCost && !isLoading ? findCostBases(dogs, expensesOfEach, today) : []),
    [rebasedCost, isLoading, dogs, expensesOfEach, today],
  );
  return { isLoading, bases, basis: chooseCostBasis(bases, breedId, dogId) };
}
