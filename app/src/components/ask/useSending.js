import { emergencyAdvice } from '@dog-app/domain/ask/danger';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useAccess } from '../../store/billing';
import { askQuestion, discardUnsentQuestion, retryQuestion } from '../../store/questions';
import { showError } from '../../utils/toast';

/** The question box's text, and sending it about `dog`. One question travels at a time. */
export function useSending(dog, unsent) {
  const navigation = useNavigation();
  const { isPaid } = useAccess();
  const [text, setText] = useState(unsent?.text ?? '');
  const [failure, setFailure] = useState(null);

  const [run, busy] = useAction(async (question, deliver) => {
    setFailure(null);
    await deliver().catch((error) => {
      setFailure(error);
      // The paywall must never cover the vet line.
      const isUrgent = emergencyAdvice(question, dog?.name).length > 0;
      if (error.code === 'limit' && !isPaid && !isUrgent && navigation.isFocused()) {
        navigation.navigate('Paywall');
      }
    });
  });

  function send(question) {
    const putBack = () => setText((typedSince) => `${question} ${typedSince}`.trim());
    return run(question, () => {
      setText('');
      return askQuestion({ dogId: dog?.id ?? null, text: question }, putBack);
    });
  }

  function change(typed) {
    setText(typed);
    if (typed !== '' || !unsent) return;
    setFailure(null);
    discardUnsentQuestion().catch(showError);
  }

  const retry = (question) => run(question.text, () => retryQuestion(question));

  return { text, setText: change, send, retry, busy, failure };
}
