import { Fragment } from 'react';
import { Controller } from 'react-hook-form';

import { TextField } from './TextField';

/** The inputs of a `useRecordForm`. A field's `after(form)` option draws something beneath it. */
export function FormFields({ form }) {
  return form.fields.map(({ name, Input, props: { when, after, ...props } }) =>
    when?.(form.inputs) === false ? null : (
      <Fragment key={name}>
        <Controller
          name={name}
          control={form.control}
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <Input
              ref={ref}
              value={value}
              onChange={onChange}
              error={fieldState.error?.message}
              {...(Input === TextField && !props.multiline && { onSubmitEditing: form.submit })}
              {...props}
            />
          )}
        />
        {after?.(form)}
      </Fragment>
    ),
  );
}
