import Swipeable from 'react-native-gesture-handler/Swipeable';

import { SWIPE_DISTANCE, SWIPE_START, SwipeUnderlay } from './SwipeUnderlay';

/** Swiping right calls `onMark('saved')`, and left `onMark('dismissed')`. */
export function SwipeToMark({ onMark, children }) {
  function finish(openedSide, row) {
    row.close();
    onMark(openedSide === 'left' ? 'saved' : 'dismissed');
  }

  return (
    <Swipeable
      leftThreshold={SWIPE_DISTANCE}
      rightThreshold={SWIPE_DISTANCE}
      dragOffsetFromLeftEdge={SWIPE_START}
      dragOffsetFromRightEdge={SWIPE_START}
      renderLeftActions={() => <SwipeUnderlay mark="saved" />}
      renderRightActions={() => <SwipeUnderlay mark="dismissed" />}
      onSwipeableOpen={finish}
    >
      {children}
    </Swipeable>
  );
}
