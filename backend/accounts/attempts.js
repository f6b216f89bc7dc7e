import { callbackify } from 'node:util';

import rateLimit from '@fastify/rate-limit';
import { sql } from 'kysely';

import { countOf } from '../../domain/text/words.js';
import { instantFromNow, MINUTE_MS } from '../core/clock.js';
import { digest } from '../core/digest.js';
import { Refusal } from '../core/errors.js';

const WINDOW_MS = 15 * MINUTE_MS;

// Checked in this order, stopping at the first that is spent, so that one address cannot use up
// an email's whole allowance and lock its owner out.
const ALLOWANCES = [
  { times: 1, keyGenerator: ({ body, ip }) => `${digest(body.email)}:${digest(ip)}` },
  { times: 10, keyGenerator: ({ ip }) => `any:${digest(ip)}` },
  { times: 10, keyGenerator: ({ body }) => `${digest(body.email)}:any` },
];

async function countAttempt(db, key) {
  const isOver = sql`sign_in_attempts.resets_at <= ${instantFromNow()}`;
  const row = await db
    .insertInto('sign_in_attempts')
    .values({ key, attempts: 1, resets_at: instantFromNow(WINDOW_MS) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attempts: sql`case when ${isOver} then 1 else sign_in_attempts.attempts + 1 end`,
        resets_at: sql`case when ${isOver} then excluded.resets_at else sign_in_attempts.resets_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return { current: row.attempts, ttl: Date.parse(row.resets_at) - Date.now() };
}

/** A store for @fastify/rate-limit that counts in the database, which all processes share. */
const storeIn = (db) =>
  class {
    incr(key, done) {
      callbackify(countAttempt)(db, key, done);
    }
    child() {
      return this;
    }
  };

/** A hook that allows `limit` tries at one email from one address in 15 minutes. */
export async function limitAttempts(app, db, limit) {
  await app.register(rateLimit, { global: false, store: storeIn(db), timeWindow: WINDOW_MS });
  const checks = ALLOWANCES.map(({ times, keyGenerator }) =>
    app.createRateLimit({ max: limit * times, keyGenerator }),
  );
  return async (request, reply) => {
    for (const check of checks) {
      const { isExceeded, ttlInSeconds } = await check(request);
      if (!isExceeded) continue;
      reply.header('retry-after', ttlInSeconds);
      const wait = countOf(Math.ceil(ttlInSeconds / 60), 'minute');
      throw new Refusal(429, `Too many tries. Wait ${wait}, then try again.`);
    }
  };
}

export const deleteAttemptsFor = (db, email) =>
  db
    .deleteFrom('sign_in_attempts')
    .where('key', 'like', `${digest(email)}:%`)
    .execute();

export const deleteExpiredAttempts = (db) =>
  db.deleteFrom('sign_in_attempts').where('resets_at', '<=', instantFromNow()).execute();
