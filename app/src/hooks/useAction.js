import { useRef, useState } from 'react';

import { showError } from '../utils/toast';

// A spinner for less than this would only flicker, and drawing it would slow the action.
const UNNOTICED_MS = 200;

/** Gives `[run, busy]`. `run` ignores taps while `action` is under way, and reports its failure. */
export function useAction(action, onError = showError) {
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...values) {
    if (isRunning.current) return;
    isRunning.current = true;
    const spinner = setTimeout(() => setBusy(true), UNNOTICED_MS);
    try {
      await action(...values);
    } catch (error) {
      onError(error);
    } finally {
      clearTimeout(spinner);
      isRunning.current = false;
      setBusy(false);
    }
  }

  return [run, busy];
}
