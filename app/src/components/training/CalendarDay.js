import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { LIMITED_GROWTH, Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { RESULT_ICONS } from './icons';

const DISC = 36;

/** A day of the month. A band joins trained days that follow one another. */
export function CalendarDay({ date, marking, onPress }) {
  const { label, trained, mastered, joinsBefore, joinsAfter, isToday, isChosen, isAhead } = marking;
  const quiet = isAhead ? colors.controlOutline : colors.text;
  return (
    <Touchable
      label={label}
      aria-pressed={isChosen}
      accessibilityState={{ selected: isChosen }}
      disabled={isAhead}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {joinsBefore && <View style={[styles.band, styles.before]} />}
      {joinsAfter && <View style={[styles.band, styles.after]} />}
      <View style={[styles.halo, isChosen && styles.chosen]}>
        <View style={[styles.disc, trained && styles.trained]}>
          <Text
            variant={trained || isToday ? 'smallStrong' : 'small'}
            color={trained ? colors.onOlive : quiet}
            maxFontSizeMultiplier={LIMITED_GROWTH}
            style={isToday && styles.today}
          >
            {date.day}
          </Text>
        </View>
        {mastered && (
          <View style={styles.star}>
            <Icon path={RESULT_ICONS.mastered} size={14} color={colors.warning} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center' },
  band: { position: 'absolute', top: 4, height: DISC, backgroundColor: colors.oliveSoft },
  before: { left: 0, right: '50%' },
  after: { left: '50%', right: 0 },
  halo: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radius.round,
  },
  chosen: { borderColor: colors.oliveDark, backgroundColor: colors.card },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  trained: { backgroundColor: colors.olive },
  today: { textDecorationLine: 'underline' },
  star: {
    position: 'absolute',
    top: -2,
    right: -2,
    padding: 1,
    backgroundColor: colors.warningTint,
    borderRadius: radius.round,
  },
});
