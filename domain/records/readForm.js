import * as v from 'valibot';

/**
 * Turns a form into a record. `readings` maps each field's name to `{ value }` or `{ error }`,
 * and `complete` adds what the form does not ask. Gives `{ record }`, or `{ errors }` by field.
 */
export function readForm(schema, readings, complete) {
  const values = {};
  const errors = {};
  for (const [name, { value, error }] of Object.entries(readings)) {
    if (error) errors[name] = error;
    else values[name] = value;
  }
  const result = v.safeParse(schema, complete(values));
  for (const issue of result.issues ?? []) errors[issue.path[0].key] ??= issue.message;
  return Object.keys(errors).length ? { errors } : { record: result.output };
}
