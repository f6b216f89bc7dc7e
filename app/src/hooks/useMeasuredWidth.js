import { useState } from 'react';

// A card's inner width on a 390-point phone, used until the real one is measured.
const USUAL_WIDTH = 324;

/** Gives `[width, onLayout]`. A hidden screen measures 0, which is ignored. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(USUAL_WIDTH);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
