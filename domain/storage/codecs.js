import * as v from 'valibot';

// A codec turns a value into what JSON stores, and back. `decode` gives `{ value, damaged }`:
// what could be saved of a damaged value is still returned.

/** The version that every stored value carries. */
const STORAGE_FORMAT = 1;

/** Stores one value that `schema` describes; `empty` stands for a missing one. */
export const valueCodec = (schema, empty = null) => ({
  empty,
  encode: (value) => (value === empty ? null : v.parse(schema, value)),
  decode(stored) {
    if (stored === null) return { value: empty, damaged: false };
    const { success, output } = v.safeParse(schema, stored);
    return { value: success ? output : empty, damaged: !success };
  },
});

function keepValid(schema, records) {
  const value = [];
  for (const record of records) {
    const { success, output } = v.safeParse(schema, record);
    if (success) value.push(output);
  }
  return { value, damaged: value.length < records.length };
}

/** Stores a list of records. One bad record does not cost the others. */
export function listCodec(schema) {
  // Records never change in place, so a save need check only the new ones.
  const checked = new WeakSet();
  return {
    empty: [],
    encode: (records) =>
      records.map((record) => (checked.has(record) ? record : v.parse(schema, record))),
    decode(records) {
      const decoded = keepValid(schema, Array.isArray(records) ? records : [null]);
      for (const record of decoded.value) checked.add(record);
      return decoded;
    },
  };
}

/** Stores one dog's entries as rows under one line of field names, which halves their size. */
export function tableCodec(schema, dogId) {
  const ownColumns = Object.keys(schema.entries).filter((name) => name !== 'dogId');
  return {
    empty: [],
    encode: (entries) => ({
      columns: ownColumns,
      rows: entries.map((entry) => ownColumns.map((name) => entry[name] ?? null)),
    }),
    decode: ({ columns, rows }) =>
      keepValid(
        schema,
        rows.map((row) => {
          const entry = { dogId };
          for (let index = 0; index < columns.length; index++) entry[columns[index]] = row?.[index];
          return entry;
        }),
      ),
  };
}

/** The text that stores `value`. */
export const encodeStored = (codec, value) =>
  JSON.stringify({ format: STORAGE_FORMAT, value: codec.encode(value) });

/** Reads stored text, or null for none, as `{ value, damaged, isNewer }`. */
export function decodeStored(codec, text) {
  if (text === null) return { value: codec.empty, damaged: false };
  try {
    const { format, value } = JSON.parse(text);
    if (format === STORAGE_FORMAT) return codec.decode(value);
    return { value: codec.empty, damaged: true, isNewer: format > STORAGE_FORMAT };
  } catch {
    return { value: codec.empty, damaged: true };
  }
}
