import { formatNearDay } from '@dog-app/domain/calendar/format';
import { dayOf, localWallTime, timeOf } from '@dog-app/domain/reminders/wallClock';

/** "Today at 09:30" or "3 Jan 2027 at 18:05", on the device's clock. */
export function formatBackupTime(instant, today) {
  const wallTime = localWallTime(new Date(instant));
  return `${formatNearDay(dayOf(wallTime), today)} at ${timeOf(wallTime)}`;
}
