import { mdiEyeOffOutline, mdiHeart } from '@mdi/js';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';

import { colors, radius, space } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const SWIPE_DISTANCE = 80;

function Underlay({ icon, title, color }) {
  return (
    <View aria-hidden style={styles.underlay}>
      <Icon path={icon} color={color} />
      <Text variant="smallStrong" color={color}>
        {title}
      </Text>
    </View>
  );
}

const saveUnderlay = () => <Underlay icon={mdiHeart} title="Save" color={colors.good} />;
const dismissUnderlay = () => (
  <Underlay icon={mdiEyeOffOutline} title="Dismiss" color={colors.error} />
);

/**
 * Swiping right calls `onMark('saved')`, and left `onMark('dismissed')`. `children(unlessSwiping)`
 * wraps its press handlers, since a mouse swipe ends in a click.
 */
export function SwipeToMark({ onMark, children }) {
  const row = useRef(null);
  const isSwiping = useRef(false);
  const unlessSwiping = (onPress) => () => !isSwiping.current && onPress();

  function finish(side) {
    row.current.close();
    onMark(side === 'left' ? 'saved' : 'dismissed');
  }

  return (
    <Swipeable
      ref={row}
      leftThreshold={SWIPE_DISTANCE}
      rightThreshold={SWIPE_DISTANCE}
      dragOffsetFromLeftEdge={20}
      dragOffsetFromRightEdge={20}
      touchAction="pan-y"
      renderLeftActions={saveUnderlay}
      renderRightActions={dismissUnderlay}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableWillOpen={(side) => setTimeout(finish, 0, side)}
      onSwipeableWillClose={() => setTimeout(() => (isSwiping.current = false))}
      containerStyle={styles.container}
    >
      {children(unlessSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.card },
  underlay: { width: 110, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
