export const isPaid = ({ paidUntil }) => paidUntil !== null && Date.parse(paidUntil) > Date.now();

export const recordPurchase = (db, accountId, { plan, expiresAt }) =>
  db
    .updateTable('accounts')
    .set({ paid_plan: plan, paid_until: new Date(expiresAt).toISOString() })
    .where('id', '=', accountId)
    .execute();
