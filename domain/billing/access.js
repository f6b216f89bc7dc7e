/** What each tier may use. Nothing else decides what is paid. */
export const ACCESS = {
  free: { isPaid: false, rankedBreeds: 3, lastHorizonYear: 2, compare: false, rebasedCost: false },
  paid: {
    isPaid: true,
    rankedBreeds: Infinity,
    lastHorizonYear: 12,
    compare: true,
    rebasedCost: true,
  },
};

/** The paid features, as the paywall lists them. */
export const PAID_FEATURES = [
  'All 42 breeds ranked, with every reason',
  'The full twelve-year Horizon',
  'Compare up to three breeds side by side',
  'A cost projection based on your real spending',
  'Unlimited questions in Ask',
];

/** The tier that `entitlement` gives at `now`, in milliseconds since 1970. */
export const accessAt = (entitlement, now) =>
  entitlement?.isPro && Date.parse(entitlement.expiresAt) > now ? ACCESS.paid : ACCESS.free;
