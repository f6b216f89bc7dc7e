import { sql } from 'kysely';

import { FREE_QUESTIONS_PER_MONTH } from '../../domain/ask/schemas.js';
import { DAY_MS, instantFromNow } from '../core/clock.js';

const utcMonth = (offsetMs) => instantFromNow(offsetMs).slice(0, 7);

const questionsOf = (db, accountId) =>
  db
    .selectFrom('free_questions')
    .select(['fingerprint', 'month'])
    .where('account_id', '=', accountId)
    .execute();

const leftIn = (month, questions) =>
  Math.max(0, FREE_QUESTIONS_PER_MONTH - questions.filter((row) => row.month === month).length);

export const freeQuestionsLeft = async (db, accountId) =>
  leftIn(utcMonth(), await questionsOf(db, accountId));

// A month's questions are numbered, and the database lets only one take each number.
async function takeNextNumber(db, accountId, month, fingerprint) {
  const { rows } = await sql`
    insert into free_questions (account_id, fingerprint, month, number)
    select ${accountId}, ${fingerprint}, ${month}, count(*) + 1
    from free_questions where account_id = ${accountId} and month = ${month}
    having count(*) < ${FREE_QUESTIONS_PER_MONTH}
    on conflict do nothing
    returning number
  `.execute(db);
  return rows[0]?.number;
}

/** Counts a question once, however often it is sent. Gives how many are left, or null if none was. */
export async function spendFreeQuestion(db, accountId, fingerprint) {
  const month = utcMonth();
  const number = await takeNextNumber(db, accountId, month, fingerprint);
  if (number) return FREE_QUESTIONS_PER_MONTH - number;

  const questions = await questionsOf(db, accountId);
  const left = leftIn(month, questions);
  if (questions.some((row) => row.fingerprint === fingerprint)) return left;
  // With some left, another question took that number first.
  return left > 0 ? spendFreeQuestion(db, accountId, fingerprint) : null;
}

/** Keeps each question for at least a month, so that a late retry is still recognised. */
export const deleteOldQuestions = (db) =>
  db
    .deleteFrom('free_questions')
    .where('month', '<', utcMonth(-31 * DAY_MS))
    .execute();
