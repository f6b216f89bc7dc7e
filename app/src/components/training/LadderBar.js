import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../styles/theme';
import { Row } from '../common/Layout';

export const describeClimb = ({ masteredCount, rungs }) =>
  `${masteredCount} of ${rungs.length} skills mastered`;

/** The ladder in small: a segment for each skill, filled once it is mastered. */
export function LadderBar({ ladder }) {
  return (
    <Row gap="xs" accessible role="img" aria-label={describeClimb(ladder)}>
      {ladder.rungs.map(({ skill, status }) => (
        <View
          key={skill.id}
          style={[
            styles.segment,
            status === 'mastered' && styles.mastered,
            status === 'current' && styles.current,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, backgroundColor: colors.divider, borderRadius: radius.round },
  mastered: { backgroundColor: colors.olive },
  current: { backgroundColor: colors.card, borderColor: colors.olive, borderWidth: 1 },
});
