import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius, sizes, space } from '../../styles/theme';
import { Row } from '../common/Layout';
import { LIMITED_GROWTH, Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const CIRCLE = 32;
const OVERHANG = (sizes.target - CIRCLE) / 2;

const shareFilled = (index, current) => (index <= current ? 1 : index === current + 1 ? 0.5 : 0);

/** Numbered circles on a line, each leading to its step. `current` counts from 0, and only it is named. */
export function StepCircles({ names, current, onSelect }) {
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForName = width >= 280 + 80 * fontScale;
  return (
    <Row gap="none">
      {names.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && (
            <View style={styles.line}>
              <View style={[styles.filled, { flex: shareFilled(index, current) }]} />
            </View>
          )}
          <Touchable
            label={`Step ${index + 1} of ${names.length}: ${name}${index === current ? ', current' : ''}`}
            onPress={() => onSelect(index)}
            style={styles.target}
          >
            <View style={[styles.circle, index <= current && styles.reached]}>
              <Text
                variant="smallStrong"
                color={index <= current ? colors.onOlive : colors.supporting}
                maxFontSizeMultiplier={LIMITED_GROWTH}
              >
                {index + 1}
              </Text>
            </View>
          </Touchable>
          {index === current && hasRoomForName && (
            <Text
              aria-hidden
              variant="smallStrong"
              color={colors.olive}
              numberOfLines={1}
              style={styles.name}
            >
              {name}
            </Text>
          )}
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { zIndex: 1, alignItems: 'center', marginHorizontal: -OVERHANG },
  circle: {
    width: CIRCLE,
    height: CIRCLE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  reached: { backgroundColor: colors.olive, borderColor: colors.olive },
  name: { flexShrink: 1, marginHorizontal: space.xs + 2 },
  line: {
    flex: 1,
    flexDirection: 'row',
    minWidth: space.xs,
    height: 2,
    backgroundColor: colors.divider,
  },
  filled: { backgroundColor: colors.olive },
});
