import { useCallback, useEffect, useRef, useState } from 'react';

import { fetchBackup, summarizeDevice } from '../../store/backup';

/**
 * Fetches the latest backup on mount, and `load({ previous })` fetches again. The state is one of
 * `{ progress }`, `{ error, device }` or `{ backup, device }`, with the `previous` that was asked for.
 */
export function useFetchedBackup() {
  const [state, setState] = useState({ progress: { stage: 'downloading' } });
  const controller = useRef(null);
  const cancel = useCallback(() => controller.current.abort(), []);

  const load = useCallback(async ({ previous }) => {
    controller.current = new AbortController();
    const { signal } = controller.current;
    // axios may report progress once more after a request has ended.
    let hasEnded = false;
    const onProgress = (progress) => hasEnded || setState({ previous, progress });
    let device;
    try {
      onProgress({ stage: 'downloading' });
      device = await summarizeDevice();
      setState({ previous, device, backup: await fetchBackup({ previous, signal, onProgress }) });
    } catch (error) {
      setState({ previous, device, error });
    }
    hasEnded = true;
  }, []);

  useEffect(() => {
    load({ previous: false });
    return cancel;
  }, [load, cancel]);

  return { ...state, load, cancel };
}
