import { StyleSheet, View } from 'react-native';

import { space } from '../../styles/theme';

/** Children one above another. `gap` is a key of the theme's `space`; `fill` takes the room left in a Row. */
export function Column({ gap = 'md', fill, style, ...props }) {
  return <View style={[{ gap: space[gap] }, fill && styles.fill, style]} {...props} />;
}

/** Children side by side, centred vertically unless `top`. */
export function Row({ gap = 'sm', wrap, top, spread, fill, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap: space[gap] },
        wrap && styles.wrap,
        top && styles.top,
        spread && styles.spread,
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1, minWidth: 0 },
});
