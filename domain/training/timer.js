// A timer is only the instant at which it started, so it stays right while the app sleeps.

const elapsedSeconds = (startedAt, now) => Math.max(0, Math.floor((now - startedAt) / 1000));
const twoDigits = (number) => String(number).padStart(2, '0');

/** The minutes to log for a timer, to the nearest one and at least 1. Times are in milliseconds. */
export const timedMinutes = (startedAt, now) =>
  Math.max(1, Math.round(elapsedSeconds(startedAt, now) / 60));

/** The timer's face: "0:07", "12:30" or "1:02:03". */
export function timerFace(startedAt, now) {
  const seconds = elapsedSeconds(startedAt, now);
  const minutes = Math.floor(seconds / 60);
  const front = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${front}:${twoDigits(seconds % 60)}`;
}
