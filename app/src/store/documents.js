import { entitlementSlot } from '@dog-app/domain/billing/entitlement';
import { ownerSlots } from '@dog-app/domain/storage/layout';

import { openDocument } from './storage/documents';

// These load before the first screen, so their values are never undefined.

export const ownerDocuments = Object.fromEntries(
  Object.entries(ownerSlots).map(([name, slot]) => [name, openDocument(slot)]),
);

export const entitlementDocument = openDocument(entitlementSlot);
