import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { exclusively, listDamagedSlots } from './shelf';

// A source is `{ id, read }`: something stored, mirrored in memory once it has been asked for.

export const useMirror = create(() => ({ values: {}, damaged: [], failure: null }));

const mirrored = new Map();

/** Shows `[source, value]` pairs to the screens in one step, and keeps those sources mirrored. */
export function publish(pairs) {
  const { values, damaged } = useMirror.getState();
  for (const [source] of pairs) mirrored.set(source.id, source);
  const changed = Object.fromEntries(pairs.map(([{ id }, value]) => [id, value]));
  const nowDamaged = listDamagedSlots();
  useMirror.setState({
    values: { ...values, ...changed },
    damaged: nowDamaged.join() === damaged.join() ? damaged : nowDamaged,
  });
}

/** Reads `sources` and publishes them. Call it from inside `exclusively`. */
export async function mirror(sources) {
  const values = await Promise.all(sources.map((source) => source.read()));
  publish(sources.map((source, index) => [source, values[index]]));
}

export const mirrorAgain = () => mirror([...mirrored.values()]);

export const valueOf = (source) => useMirror.getState().values[source.id];

export async function loadSource(source) {
  if (valueOf(source) === undefined) await exclusively(() => mirror([source]));
  return valueOf(source);
}

export const reportFailure = (error) => useMirror.setState({ failure: error.message });

/** The value of each source, undefined while it loads. `sources` must keep its identity. */
export function useSources(sources) {
  useEffect(() => {
    for (const source of sources) loadSource(source).catch(reportFailure);
  }, [sources]);
  return useMirror(useShallow(({ values }) => sources.map(({ id }) => values[id])));
}

/** The source's value, or undefined while it loads or when `source` is null. */
export const useSource = (source) =>
  useSources(useMemo(() => (source ? [source] : []), [source]))[0];
