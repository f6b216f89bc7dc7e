const SOON_MS = 350;
const NEAR_POINTS = 16;

let last = null;

/** Whether this press repeats the one before it, at the same spot and at once. Call it for every press. */
export function isSecondTap({ timestamp, pageX, pageY }) {
  const repeats =
    last !== null &&
    timestamp - last.timestamp < SOON_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < NEAR_POINTS;
  last = { timestamp, pageX, pageY };
  return repeats;
}
