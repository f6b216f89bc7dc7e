import { emergencyAdvice } from '@dog-app/domain/ask/danger';
import { mdiPhoneAlert } from '@mdi/js';
import { useMemo } from 'react';

import { useDog } from '../../store/dogs';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

/** The vet line for a question that has no answer yet. It needs no server, and no free question. */
export function VetLine({ question: { text, dogId } }) {
  const dogName = useDog(dogId)?.name;
  const [line, ...firstAid] = useMemo(() => emergencyAdvice(text, dogName), [text, dogName]);
  if (!line) return null;

  return (
    <Notice tone="error" icon={mdiPhoneAlert} title={line}>
      {firstAid.map((paragraph) => (
        <Text key={paragraph} variant="small">
          {paragraph}
        </Text>
      ))}
    </Notice>
  );
}
