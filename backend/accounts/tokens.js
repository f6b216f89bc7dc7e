import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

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
export async function findAccountByToken(db, token) {
  // Every request makes this query, and plain SQL is cheaper to assemble than the builder's.
  const { rows } = await sql`
    select id, email, paid_until as "paidUntil"
    from tokens join accounts on accounts.id = tokens.account_id
    where hash = ${digest(token)} and expires_at > ${instantFromNow()}
  `.execute(db);
  return rows[0];
}

export const revokeToken = (db, token) =>
  db.deleteFrom('tokens').where('hash', '=', digest(token)).execute();

export const deleteExpiredTokens = (db) =>
  db.deleteFrom('tokens').where('expires_at', '<=', instantFromNow()).execute();
