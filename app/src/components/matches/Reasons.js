import { DIMENSIONS, FAILING_SCORE } from '@dog-app/domain/matching/dimensions';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../styles/theme';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

function scoreLook(score) {
  if (score < FAILING_SCORE) return { color: colors.onOlive, tint: colors.error };
  return score < 100
    ? { color: colors.warning, tint: colors.warningTint }
    : { color: colors.good, tint: colors.goodTint };
}

/** One dimension's score, name and reason. */
export function Reason({ label, score, reason, children }) {
  const { color, tint } = scoreLook(score);
  return (
    <Row top gap="md" role="listitem" accessible>
      <View style={[styles.score, { backgroundColor: tint }]}>
        <Text variant="smallStrong" color={color} centered>
          {score}
        </Text>
      </View>
      <Column fill gap="xs">
        <Text variant="small">
          <Text variant="smallStrong">{label}.</Text> {reason}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

export function Reasons({ match: { dims, reasons } }) {
  return (
    <Column gap="sm" role="list" aria-label="Scores out of 100, with reasons">
      {DIMENSIONS.map(({ key, label }) => (
        <Reason key={key} label={label} score={dims[key]} reason={reasons[key]} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  score: { minWidth: 36, paddingHorizontal: space.xs, borderRadius: radius.control - 2 },
});
