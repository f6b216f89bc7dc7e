import { skillName } from '@dog-app/domain/data/skills';
import { timedMinutes, timerFace } from '@dog-app/domain/training/timer';
import { mdiClose, mdiPlus, mdiTimerOutline } from '@mdi/js';
import { useEffect, useReducer } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { clearTimer, startTimer } from '../../store/training';
import { colors, space } from '../../styles/theme';
import { showError, showToast } from '../../utils/toast';
import { Button, IconButton } from '../common/Button';
import { cardFrame } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

// The ticks only redraw. The time itself comes from the clock, so missed ticks lose nothing.
function TimerFace({ startedAt }) {
  const [, redraw] = useReducer((ticks) => ticks + 1, 0);
  useEffect(() => {
    const interval = setInterval(redraw, 250);
    return () => clearInterval(interval);
  }, []);
  return (
    <Text role="timer" variant="page" color={colors.oliveDark} style={styles.face}>
      {timerFace(startedAt, Date.now())}
    </Text>
  );
}

export function RunningTimer({ timer, editor }) {
  const [discard] = useAction(async () => {
    await clearTimer(timer.dogId);
    showToast('Timer discarded', {
      label: 'Undo',
      onPress: () => startTimer(timer).catch(showError),
    });
  });
  const finish = () =>
    editor.addTimed({
      skillId: timer.skillId,
      minutes: timedMinutes(timer.startedAt, Date.now()),
    });

  return (
    <Row gap="xs" style={[cardFrame, styles.timer]}>
      <Column fill gap="none">
        <TimerFace startedAt={timer.startedAt} />
        <Text variant="caption" muted>
          Timing {skillName(timer.skillId)}
        </Text>
      </Column>
      <Button title="Finish" label="Finish and log" onPress={finish} />
      <IconButton icon={mdiClose} label="Discard timer" onPress={discard} />
    </Row>
  );
}

/** Starts a timer for `skill`, or opens the full form, which `primary` makes the screen's main action. */
export function PracticeButtons({ dog, skill, editor, primary }) {
  const [start] = useAction(() => startTimer({ dogId: dog.id, skillId: skill.id }));
  const shared = { small: true, variant: 'outline', style: styles.button };
  return (
    <Row wrap>
      <Button {...shared} icon={mdiTimerOutline} title="Start timer" onPress={start} />
      <Button
        {...shared}
        variant={primary ? 'solid' : 'outline'}
        icon={mdiPlus}
        title="Add session"
        onPress={() => editor.add(skill)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  face: { fontVariant: ['tabular-nums'] },
  timer: { padding: space.sm, paddingLeft: space.lg, borderColor: colors.olive },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
