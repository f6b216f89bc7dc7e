import * as v from 'valibot';

import { localDay } from '../calendar/days.js';
import { formatDay } from '../calendar/format.js';
import { instant, orNull } from '../records/fields.js';
import { valueCodec } from '../storage/codecs.js';
import { capitalize } from '../text/words.js';

const entitlementSchema = v.object({
  isPro: v.boolean(),
  plan: orNull(v.picklist(['monthly', 'yearly'])),
  expiresAt: orNull(instant),
  isTrial: v.optional(v.boolean(), false),
});

/** The Entitlement of someone who has never subscribed. */
const NO_ENTITLEMENT = { isPro: false, plan: null, expiresAt: null, isTrial: false };

/** Where the local `Billing` keeps its last purchase. */
export const entitlementSlot = {
  area: 'purchases',
  name: 'entitlement',
  codec: valueCodec(entitlementSchema, NO_ENTITLEMENT),
};

/** The subscription's status as `{ title, description }`. */
export function describeSubscription({ plan, expiresAt, isTrial }, isPaid) {
  const end = expiresAt && formatDay(localDay(new Date(expiresAt)));
  if (isPaid) {
    return {
      title: isTrial ? 'Free trial' : `${capitalize(plan)} plan`,
      description: `Active until ${end}.`,
    };
  }
  const lapse = `Your ${isTrial ? 'trial' : 'subscription'} ended on ${end}. Nothing was deleted.`;
  return { title: 'Free', description: end ? lapse : 'Your top three matches, and all records.' };
}
