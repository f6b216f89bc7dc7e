import { questionSchema } from '@dog-app/domain/ask/schemas';
import { summarizeDog } from '@dog-app/domain/ask/summary';
import { withoutRecord } from '@dog-app/domain/records/lists';
import { listCodec } from '@dog-app/domain/storage/codecs';
import { useMemo } from 'react';
import { create } from 'zustand';

import { getRemainingQuestions, postQuestion } from '../api/endpoints';
import { newId } from '../utils/newId';
import { asSignedIn, sendReceipt } from './account';
import { readClock } from './clock';
import { ownerDocuments } from './documents';
import { loadEntries } from './entries';
import { openDeviceDocument, openDocument } from './storage/documents';
import { getUnits } from './units';

// The device keeps this many of the latest questions.
const MOST_QUESTIONS = 50;

// After these the question goes back to the box, since a retry now would only fail again.
const LEAVES_UNSENT = ['offline', 'noServer', 'limit', 'signedOut'];

const thread = openDocument({
  area: 'device',
  name: 'questions',
  codec: listCodec(questionSchema),
});
const unsent = openDeviceDocument('unsentQuestion', questionSchema);

const useAsking = create(() => ({ sendingId: null, remainingByUser: {} }));

const setRemaining = (userId, remaining) =>
  useAsking.setState(({ remainingByUser }) => ({
    remainingByUser: { ...remainingByUser, [userId]: remaining },
  }));

/** The account's questions, oldest first, or undefined while they load. */
export function useQuestions(userId) {
  const stored = thread.useValue();
  const sendingId = useAsking((asking) => asking.sendingId);
  return useMemo(
    () =>
      stored
        ?.filter((question) => question.userId === userId)
        // One that an earlier launch left pending will never get its reply.
        .map((question) =>
          question.state === 'pending' && question.id !== sendingId
            ? { ...question, state: 'failed' }
            : question,
        ),
    [stored, sendingId, userId],
  );
}

/** The question that could not be sent; null if there is none, and undefined while it loads. */
export function useUnsentQuestion(userId) {
  const question = unsent.useValue();
  return question && question.userId !== userId ? null : question;
}

export const discardUnsentQuestion = () => unsent.update(() => null);

/** Free questions left this month; null for a subscriber, and undefined until the server says. */
export const useRemainingQuestions = (userId) =>
  useAsking(({ remainingByUser }) => remainingByUser[userId]);

export const refreshRemainingQuestions = () =>
  asSignedIn(async ({ token, userId }) => {
    await sendReceipt();
    setRemaining(userId, (await getRemainingQuestions(token)).remaining);
  });

async function buildRequest({ dogId, text }) {
  const { today } = readClock();
  const request = { dogId, text, profile: ownerDocuments.profile.get(), dogRecord: null, today };
  const dog = ownerDocuments.dogs.get().find(({ id }) => id === dogId);
  if (!dog) return request;
  const records = {
    dog,
    healthEntries: await loadEntries('healthEntries', dogId),
    sessions: await loadEntries('sessions', dogId),
    expenses: await loadEntries('expenses', dogId),
    reminders: ownerDocuments.reminders.get().filter((reminder) => reminder.dogId === dogId),
    units: getUnits(),
  };
  return { ...request, dogRecord: summarizeDog(records, today) };
}

const putLast = (question) =>
  thread.update((stored) =>
    [...withoutRecord(stored, question.id), question].slice(-MOST_QUESTIONS),
  );

const isInThread = ({ id }) => thread.get().some((question) => question.id === id);

/** Sends `question`, which shows as pending meanwhile. `settle` stores what a failure leaves. */
async function deliver(token, question, settle) {
  useAsking.setState({ sendingId: question.id });
  try {
    await putLast({ ...question, state: 'pending' });
    await sendReceipt();
    // The id is the Idempotency-Key, so a question whose reply was lost is not counted twice.
    const reply = await postQuestion(token, await buildRequest(question), question.id);
    setRemaining(question.userId, reply.remaining);
    // A device that was erased meanwhile stays erased.
    if (!isInThread(question)) return;
    await putLast({ ...question, answer: reply.answer, state: 'answered' });
  } catch (error) {
    if (error.code === 'limit') setRemaining(question.userId, 0);
    await settle({ ...question, state: 'failed' }, error);
    throw error;
  } finally {
    useAsking.setState({ sendingId: null });
  }
}

const markFailed = (question) => isInThread(question) && putLast(question);

/** Asks a new question. If it does not stay in the thread, `onUnsent` is called before the error. */
export const askQuestion = ({ dogId, text }, onUnsent) =>
  asSignedIn(async ({ token, userId }) => {
    const waiting = unsent.get();
    const id = waiting?.text === text && waiting.dogId === dogId ? waiting.id : newId();
    const askedAt = new Date().toISOString();
    // Storage runs one change at a time, so this needs no waiting for. A failure only leaves a copy.
    discardUnsentQuestion().catch(() => {});
    await deliver(token, { id, userId, dogId, text, askedAt }, async (question, error) => {
      if (isInThread(question) && !LEAVES_UNSENT.includes(error.code)) return putLast(question);
      onUnsent();
      if (!isInThread(question)) return;
      await unsent.update(() => question);
      await thread.update((stored) => withoutRecord(stored, id));
    });
  });

export const retryQuestion = (question) =>
  asSignedIn(({ token }) =>
    deliver(token, { ...question, askedAt: new Date().toISOString() }, markFailed),
  );
