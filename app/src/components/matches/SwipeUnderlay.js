import { mdiEyeOffOutline, mdiHeart } from '@mdi/js';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** A drag becomes a swipe after the first distance, and marks the breed after the second. */
export const SWIPE_START = 20;
export const SWIPE_DISTANCE = 80;

const LOOKS = {
  saved: { icon: mdiHeart, title: 'Save', color: colors.good },
  dismissed: { icon: mdiEyeOffOutline, title: 'Dismiss', color: colors.error },
};

/** What shows beneath a row while it is swiped towards `mark`. */
export function SwipeUnderlay({ mark, style }) {
  const { icon, title, color } = LOOKS[mark];
  return (
    <View aria-hidden style={[styles.underlay, style]}>
      <Icon path={icon} color={color} />
      <Text variant="smallStrong" color={color}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: { width: 110, alignItems: 'center', gap: space.xs, paddingTop: 2 * space.xl },
});
