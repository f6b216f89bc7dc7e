import { localDay, localNoon } from '../calendar/days.js';

// A wall time is `YYYY-MM-DDTHH:mm`. Two of them compare as strings.

/** The day of a wall time. */
export const dayOf = (wallTime) => wallTime.slice(0, 10);

/** The `HH:mm` of a wall time. */
export const timeOf = (wallTime) => wallTime.slice(11);

/** The wall time at `time` on `day`. */
export const wallTimeAt = (day, time) => `${day}T${time}`;

/** The wall time that the device's clock shows at the instant `date`. */
export const localWallTime = (date) =>
  wallTimeAt(
    localDay(date),
    [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':'),
  );

/** The instant, in milliseconds, at which the device's clock shows `wallTime`. */
export const localInstant = (wallTime) =>
  localNoon(dayOf(wallTime)).setHours(...timeOf(wallTime).split(':').map(Number));
