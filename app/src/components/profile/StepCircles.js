import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../styles/theme';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

/** Numbered circles on a line. `current` counts from 0, and only that step is named. */
export function StepCircles({ names, current }) {
  return (
    <Row
      gap="none"
      accessible
      role="img"
      aria-label={`Step ${current + 1} of ${names.length}: ${names[current]}`}
    >
      {names.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && (
            <View style={styles.line}>
              <View
                style={[
                  styles.filled,
                  { flex: Math.min(1, Math.max(0, (current + 2 - index) / 2)) },
                ]}
              />
            </View>
          )}
          <View style={[styles.circle, index <= current && styles.reached]}>
            <Text
              variant="smallStrong"
              color={index <= current ? colors.onOlive : colors.supporting}
              maxFontSizeMultiplier={1.3}
            >
              {index + 1}
            </Text>
          </View>
          {index === current && (
            <Text variant="smallStrong" color={colors.olive} numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          )}
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  reached: { backgroundColor: colors.olive, borderColor: colors.olive },
  name: { flexShrink: 1, marginHorizontal: space.xs + 2 },
  line: { flex: 1, flexDirection: 'row', height: 2, backgroundColor: colors.divider },
  filled: { backgroundColor: colors.olive },
});
