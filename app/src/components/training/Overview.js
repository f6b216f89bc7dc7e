import { StyleSheet, useWindowDimensions } from 'react-native';

import { space } from '../../styles/theme';
import { Column } from '../common/Layout';
import { DailyTrainingReminder } from '../reminders/DailyTrainingReminder';
import { StreakCard } from './StreakCard';
import { TodayCard } from './TodayCard';

const TWO_COLUMN_WIDTH = 720;
// On a shorter screen, the streak would push the one-tap log out of sight.
const STREAK_FIRST_HEIGHT = 640;

/** The top of Training: the streak, and what to practise today. */
export function Overview({ dog, training, editor, onOpenSkill, onLayout }) {
  const { width, height } = useWindowDimensions();
  const isWide = width >= TWO_COLUMN_WIDTH;
  const style = isWide && styles.half;
  const streak = <StreakCard training={training} tall={isWide} style={style} />;
  const isStreakFirst = isWide || height >= STREAK_FIRST_HEIGHT;

  return (
    <Column gap="xs" onLayout={onLayout} style={styles.overview}>
      <Column style={isWide && styles.sideBySide}>
        {isStreakFirst && streak}
        <TodayCard
          dog={dog}
          training={training}
          editor={editor}
          onOpenSkill={onOpenSkill}
          style={style}
        />
        {!isStreakFirst && streak}
      </Column>
      <DailyTrainingReminder dog={dog} />
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { marginBottom: -space.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
