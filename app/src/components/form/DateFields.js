import { Column } from '../common/Layout';
import { ClockInput } from './ClockInput';
import { Field } from './Field';

export function DayField({ hint, ...props }) {
  return (
    <Field label={props.label} hint={hint} error={props.error}>
      <ClockInput mode="date" {...props} />
    </Field>
  );
}

/** A wall-clock `YYYY-MM-DDTHH:mm`, as a date and a time. */
export function WallTimeField({ label, hint, error, value, onChange, ref }) {
  const [day, time = ''] = value.split('T');
  return (
    <Column gap="lg">
      <DayField
        ref={ref}
        label={`${label} date`}
        value={day}
        onChange={(next) => onChange(`${next}T${time}`)}
      />
      <Field label={`${label} time`} hint={hint} error={error}>
        <ClockInput
          mode="time"
          label={`${label} time`}
          error={error}
          value={time}
          onChange={(next) => onChange(`${day}T${next}`)}
        />
      </Field>
    </Column>
  );
}
