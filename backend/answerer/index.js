import { NOT_VET_ADVICE } from '../../domain/ask/notices.js';

/** The `Answerer`: `answer({ text, profile, dogRecord, today })` gives plain text. */
export function createAnswerer() {
  return {
    answer: ({ dogRecord }) =>
      `I don’t know the answer to that. If you are worried about ${dogRecord?.name ?? 'your dog'}, call your vet.\n\n${NOT_VET_ADVICE}`,
  };
}
