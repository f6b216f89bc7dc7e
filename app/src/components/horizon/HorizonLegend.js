import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/theme';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

export function HorizonLegend({ years, hasBreak, isPreview }) {
  const keys = [
    ['The dog needs', styles.demand],
    ['You offer', styles.capacity],
    hasBreak && ['! Over 15% short', styles.shortfall],
    isPreview && ['Added by the fix', styles.preview],
    years.some(({ pastLifespan }) => pastLifespan) && ['Past usual lifespan', styles.lifespan],
  ];
  return (
    <Row wrap gap="md" style={styles.legend}>
      {keys.filter(Boolean).map(([title, style]) => (
        <Row key={title} gap="xs">
          <View style={[styles.swatch, style]} />
          <Text variant="caption" muted>
            {title}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 4 },
  swatch: { width: 18, height: 10 },
  demand: { height: 3, backgroundColor: colors.text },
  capacity: {
    backgroundColor: colors.oliveSoft,
    borderTopWidth: 1.5,
    borderTopColor: colors.olive,
  },
  shortfall: { backgroundColor: colors.errorFill },
  preview: { backgroundColor: colors.previewFill },
  lifespan: { backgroundColor: colors.lifespanShade },
});
