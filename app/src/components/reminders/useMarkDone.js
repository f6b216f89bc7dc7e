import { formatWallTime } from '@dog-app/domain/reminders/wallClock';
import { useRef } from 'react';

import { useAction } from '../../hooks/useAction';
import { completeReminder, readWallTime, saveReminder } from '../../store/reminders';
import { showError, showToast } from '../../utils/toast';

// The second half of a double tap would land on the next dose, or on the row that moved up.
const DOUBLE_TAP_MS = 500;

/** A function that marks the reminder with a given id done, and offers Undo. */
export function useMarkDone() {
  const lastTap = useRef(0);
  const [markDone] = useAction(async (id) => {
    if (Math.abs(Date.now() - lastTap.current) < DOUBLE_TAP_MS) return;
    lastTap.current = Date.now();
    const change = await completeReminder(id);
    if (!change) return;
    const { before, after } = change;
    showToast(
      after.done ? 'Marked done' : `Done. Next: ${formatWallTime(after.dueAt, readWallTime())}`,
      { label: 'Undo', onPress: () => saveReminder(before).catch(showError) },
    );
  });
  return markDone;
}
