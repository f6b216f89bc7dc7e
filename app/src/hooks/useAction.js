import { useRef, useState } from 'react';

import { showError } from '../utils/toast';

/** Gives `[run, busy]`. `run` ignores taps while `action` is under way, and reports its failure. */
export function useAction(action, onError = showError) {
  const [busy, setBusy] = useState(false);
  // State changes only at the next render, which a double tap can beat.
  const isRunning = useRef(false);

  async function run(...values) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await action(...values);
    } catch (error) {
      onError(error);
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return [run, busy];
}
