import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

// An account has two slots, and each backup overwrites the older. One statement checks the
// revision and writes, so of two backups on one revision only one is stored, in any process.

const writeAfter = (db, accountId, baseRevision, { revision, body }) =>
  sql`
    insert into backups (account_id, slot, generation, revision, body)
    select account_id, 1 - slot, generation + 1, ${revision}, ${body}
    from backups where account_id = ${accountId} and revision = ${baseRevision}
    on conflict (account_id, slot) do update
    set generation = excluded.generation, revision = excluded.revision, body = excluded.body
    where backups.generation < excluded.generation
  `.execute(db);

const writeFirst = (db, accountId, { revision, body }) =>
  sql`
    insert into backups (account_id, slot, generation, revision, body)
    values (${accountId}, 0, 1, ${revision}, ${body})
    on conflict do nothing
  `.execute(db);

const didWrite = async (statement) => (await statement).numAffectedRows > 0;

/** Stores `body` if `baseRevision` is the latest or there is none yet. Gives the new revision, or null. */
export async function saveBackup(db, accountId, baseRevision, body) {
  const backup = { revision: randomUUID(), body };
  const isSaved =
    (baseRevision && (await didWrite(writeAfter(db, accountId, baseRevision, backup)))) ||
    (await didWrite(writeFirst(db, accountId, backup)));
  return isSaved ? backup.revision : null;
}

/** The latest backup at `age` 0, the one before it at 1, or undefined. */
export async function readBackup(db, accountId, age) {
  const { rows } = await sql`
    select revision, body from backups
    where account_id = ${accountId} and slot = (
      select slot from backups where account_id = ${accountId}
      order by generation desc limit 1 offset ${sql.lit(age)}
    )
  `.execute(db);
  return rows[0];
}
