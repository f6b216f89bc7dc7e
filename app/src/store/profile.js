import { answersSchema, readAnswers, startAnswers } from '@dog-app/domain/profile/answers';
import { useEffect } from 'react';
import * as v from 'valibot';
import { create } from 'zustand';

import { newId } from '../utils/newId';
import { showError } from '../utils/toast';
import { ownerDocuments } from './documents';
import { openDeviceDocument } from './storage/documents';
import { keepUnits, useUnits } from './units';

export const useProfile = ownerDocuments.profile.useValue;

const storedDraft = openDeviceDocument(
  'profileDraft',
  v.object({ basedOn: v.string(), answers: answersSchema }),
);

// A slider cannot wait for storage, so the draft changes here first.
const useLiveDraft = create(() => ({ draft: null }));

function setDraft(draft) {
  useLiveDraft.setState({ draft });
  return storedDraft.update(() => draft);
}

/** The wizard's answers, kept through Back and a relaunch. `answers` is undefined while they load. */
export function useProfileAnswers() {
  const profile = useProfile();
  const { currency } = useUnits();
  const stored = storedDraft.useValue();
  const live = useLiveDraft(({ draft }) => draft);

  // Erasing the device removes the stored draft, and the live one must follow.
  useEffect(() => () => useLiveDraft.setState({ draft: null }), []);

  // A restore or a change of currency outdates a draft.
  const basedOn = `${profile?.updatedAt} ${currency}`;
  const draft = [live, stored].find((candidate) => candidate?.basedOn === basedOn);
  const answers =
    stored === undefined ? undefined : (draft?.answers ?? startAnswers(profile, currency));
  const read = () =>
    readAnswers(answers, { id: profile?.id ?? newId(), updatedAt: new Date().toISOString() });

  return {
    answers,
    isChanged: Boolean(draft),
    read,
    answer: (changes) =>
      setDraft({ basedOn, answers: { ...answers, ...changes } }).catch(showError),
    discard: () => setDraft(null),
    async save(record) {
      await ownerDocuments.profile.update(() => record);
      await keepUnits();
      await storedDraft.update(() => null);
    },
  };
}
