import { randomBytes } from 'node:crypto';

import { DAY_MS, instantFromNow } from '../core/clock.js';
import { digest } from '../core/digest.js';

const TOKEN_LIFE_MS = 30 * DAY_MS;

/** A new token for one device. Only its digest is stored. */
export async function issueToken(db, accountId) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = instantFromNow(TOKEN_LIFE_MS);
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), account_id: accountId, expires_at: expiresAt })
    .execute();
  return { token, expiresAt };
}

/** The account that a live token belongs to, or undefined. */
export const findAccountByToken = (db, token) =>
  db
    .selectFrom('tokens')
    .innerJoin('accounts', 'accounts.id', 'tokens.account_id')
    .select(['id', 'email', 'paid_until as paidUntil'])
    .where('hash', '=', digest(token))
    .where('expires_at', '>', instantFromNow())
    .executeTakeFirst();

export const revokeToken = (db, token) =>
  db.deleteFrom('tokens').where('hash', '=', digest(token)).execute();

export const deleteExpiredTokens = (db) =>
  db.deleteFrom('tokens').where('expires_at', '<=', instantFromNow()).execute();
