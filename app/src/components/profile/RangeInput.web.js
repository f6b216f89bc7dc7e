import { colors, sizes } from '../../styles/theme';

const style = { flex: 1, minWidth: 0, height: sizes.target, margin: 0, accentColor: colors.olive };

/** The browser's own slider, which the keyboard and screen readers can use. */
export function RangeInput({ label, onChange, ...range }) {
  return (
    <input
      type="range"
      aria-label={label}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={style}
      {...range}
    />
  );
}
