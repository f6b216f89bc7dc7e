import { inputFrame, inputText } from './Field';

// The browser reports a half-typed date as empty, which an optional field would accept silently.
const HALF_TYPED = 'half-typed';

export function ClockInput({ mode, label, error, value, onChange, ref }) {
  const report = ({ target }) => onChange(target.validity.badInput ? HALF_TYPED : target.value);
  return (
    <input
      ref={ref}
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value === HALF_TYPED ? '' : value}
      onChange={report}
      onBlur={report}
      style={{ ...inputFrame(error), ...inputText, boxSizing: 'border-box', width: '100%' }}
    />
  );
}
