import { accessAt } from '@dog-app/domain/billing/access';
import { create } from 'zustand';

import { createLocalBilling, DEFAULT_SWITCHES } from '../services/billing/localBilling';
import { useClock } from './clock';
import { entitlementDocument } from './documents';

export const useBillingSwitches = create(() => DEFAULT_SWITCHES);

export const billing = createLocalBilling({
  purchases: entitlementDocument,
  getSwitches: useBillingSwitches.getState,
});

export const useEntitlement = entitlementDocument.useValue;

/** What the current tier may use. It falls back to free within a minute of expiry. */
export function useAccess() {
  const entitlement = useEntitlement();
  return useClock(({ now }) => accessAt(entitlement, now));
}
