import { describeSession } from '@dog-app/domain/training/describe';
import { oneTapSession } from '@dog-app/domain/training/plan';
import { mdiCheckCircle, mdiPlusCircleOutline, mdiRepeat } from '@mdi/js';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { deleteSession, logWithOneTap } from '../../store/training';
import { colors, radius, space } from '../../styles/theme';
import { showError, showToast } from '../../utils/toast';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const REST_MS = 1200;

/** True for a moment after `count` grows. A save is quicker than the two halves of a double tap. */
function useJustGrew(count) {
  const [settled, setSettled] = useState(count);
  if (count < settled) setSettled(count);
  useEffect(() => {
    const timeout = setTimeout(() => setSettled(count), REST_MS);
    return () => clearTimeout(timeout);
  }, [count]);
  return count > settled;
}

export function OneTapButton({ dog, training: { sessions, ladder } }) {
  const offer = oneTapSession(sessions, ladder);
  const justLogged = useJustGrew(sessions.length);

  const [log] = useAction(async () => {
    if (justLogged) return;
    const session = await logWithOneTap(dog.id);
    showToast(`Logged ${describeSession(session)}`, {
      label: 'Undo',
      onPress: () => deleteSession(session).catch(showError),
    });
  });

  const ready = offer.repeats ? ['Log again', mdiRepeat] : ['Quick log', mdiPlusCircleOutline];
  const [title, icon] = justLogged ? ['Logged', mdiCheckCircle] : ready;
  const detail = justLogged ? 'Nicely done, both of you' : describeSession(offer);

  return (
    <Touchable
      label={`${title}: ${detail}`}
      onPress={log}
      style={[styles.button, justLogged && styles.logged]}
    >
      <Row>
        <Icon path={icon} size={22} color={colors.onOlive} />
        <Text variant="section" color={colors.onOlive}>
          {title}
        </Text>
      </Row>
      <Text variant="small" color={colors.onOlive} centered>
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    minHeight: 64,
    padding: space.sm,
    backgroundColor: colors.olive,
    borderRadius: radius.control,
  },
  logged: { backgroundColor: colors.good },
});
