import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

const SPRING = { toValue: 1, friction: 4, tension: 120, useNativeDriver: Platform.OS !== 'web' };

/** Springs when `value` changes, to show what a session has just earned. */
export function Pop({ value, children }) {
  const [scale] = useState(() => new Animated.Value(1));
  const shown = useRef(value);

  useEffect(() => {
    if (shown.current === value) return;
    shown.current = value;
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) return;
      scale.setValue(0.5);
      Animated.spring(scale, SPRING).start();
    });
  }, [value, scale]);

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
