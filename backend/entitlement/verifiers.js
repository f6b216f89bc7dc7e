// A verifier has one method: `verify(receipt)` resolves to `{ plan, expiresAt }` for a purchase
// that it can vouch for, and to null otherwise. A store's own verifier would be chosen here.

/** Believes the app's local Billing, whose receipts anyone can write. */
const testVerifier = { verify: async ({ plan, expiresAt }) => ({ plan, expiresAt }) };

const refusingVerifier = { verify: async () => null };

export const receiptVerifierFor = (settings) =>
  settings.ACCEPT_TEST_RECEIPTS ? testVerifier : refusingVerifier;
