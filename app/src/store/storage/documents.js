import { valueCodec } from '@dog-app/domain/storage/codecs';

import { changeSlot, exclusively, readSlot } from './shelf';
import { loadSource, publish, useMirror, useSource, valueOf } from './sources';

/** One stored value. `useValue` and `get` give undefined until it has loaded. */
export function openDocument(slot) {
  const source = { id: `${slot.area}/${slot.name}`, read: () => readSlot(slot) };
  return {
    source,
    useValue: () => useSource(source),
    get: () => valueOf(source),
    load: () => loadSource(source),
    /** Stores `change(current)`. Screens see the new value only once it is stored. */
    update: (change) =>
      exclusively(async () => {
        const value = await changeSlot(slot, change);
        publish([[source, value]]);
        return value;
      }),
    subscribe: (listener) =>
      useMirror.subscribe(({ values }, before) => {
        if (values[source.id] !== before.values[source.id]) listener(values[source.id]);
      }),
  };
}

/** A value that stays on this device: no backup holds it, and erasing removes it. */
export const openDeviceDocument = (name, schema, empty = null) =>
  openDocument({ area: 'device', name, codec: valueCodec(schema, empty) });
