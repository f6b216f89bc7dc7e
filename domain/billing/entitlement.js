import * as v from 'valibot';

import { instant, orNull } from '../records/fields.js';
import { valueCodec } from '../storage/codecs.js';

const entitlementSchema = v.object({
  isPro: v.boolean(),
  plan: orNull(v.picklist(['monthly', 'yearly'])),
  expiresAt: orNull(instant),
  isTrial: v.optional(v.boolean(), false),
});

/** The Entitlement of someone who has never subscribed. */
export const NO_ENTITLEMENT = { isPro: false, plan: null, expiresAt: null, isTrial: false };

/** Where the local `Billing` keeps its last purchase. */
export const entitlementSlot = {
  area: 'purchases',
  name: 'entitlement',
  codec: valueCodec(entitlementSchema, NO_ENTITLEMENT),
};
