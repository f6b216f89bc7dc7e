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

/** Counts a question once, however often it is sent. Gives how many are left, or null if none was. */
export const spendFreeQuestion = (db, accountId, fingerprint) =>
  db.transaction().execute(async (trx) => {
    // Writing to the account's row makes its other questions wait their turn, in every process.
    await trx
      .updateTable('accounts')
      .set((row) => ({ created_at: row.ref('created_at') }))
      .where('id', '=', accountId)
      .execute();

    const month = utcMonth();
    const questions = await questionsOf(trx, accountId);
    const left = leftIn(month, questions);
    if (questions.some((row) => row.fingerprint === fingerprint)) return left;
    if (left === 0) return null;
    await trx
      .insertInto('free_questions')
      .values({ account_id: accountId, fingerprint, month })
      .execute();
    return left - 1;
  });

/** Keeps each question for at least a month, so that a late retry is still recognised. */
export const deleteOldQuestions = (db) =>
  db
    .deleteFrom('free_questions')
    .where('month', '<', utcMonth(-31 * DAY_MS))
    .execute();
