import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SWIPE_DISTANCE, SWIPE_START, SwipeUnderlay } from './SwipeUnderlay';

// Pointer events do the job here, and spare the browser 50 KB of gesture library.
export function SwipeToMark({ onMark, children }) {
  const startX = useRef(null);
  const [offset, setOffset] = useState(null);
  const mark = offset > 0 ? 'saved' : 'dismissed';

  function move({ clientX, buttons, currentTarget, pointerId }) {
    if (startX.current === null || buttons !== 1) return;
    const distance = clientX - startX.current;
    if (offset === null && Math.abs(distance) < SWIPE_START) return;
    // Capturing also takes the click that ends a mouse swipe away from the row.
    currentTarget.setPointerCapture(pointerId);
    setOffset(distance);
  }

  function end({ type }) {
    if (type === 'pointerup' && Math.abs(offset) >= SWIPE_DISTANCE) onMark(mark);
    startX.current = null;
    setOffset(null);
  }

  return (
    <div
      style={{ position: 'relative', touchAction: 'pan-y pinch-zoom', userSelect: 'none' }}
      onPointerDown={({ clientX }) => (startX.current = clientX)}
      onPointerMove={move}
      onPointerUp={end}
      onPointerCancel={end}
    >
      {offset !== null && (
        <SwipeUnderlay mark={mark} style={[styles.underlay, offset < 0 && styles.right]} />
      )}
      <div
        style={
          offset === null
            ? { transition: 'transform 0.2s' }
            : { transform: `translateX(${offset}px)` }
        }
      >
        {children}
      </div>
    </div>
  );
}

const styles = StyleSheet.create({
  underlay: { position: 'absolute' },
  right: { right: 0 },
});
