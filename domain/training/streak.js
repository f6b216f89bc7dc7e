import { dayNumber, shiftDay } from '../calendar/days.js';

/**
 * The streak on `today`, from the days that have a session, in any order and with repeats.
 * `current` ends today if today has a session, else yesterday. A later day counts once it arrives.
 * `lastSeven` lists `{ day, trained }`, ending today.
 */
export function summarizeStreak(days, today) {
  const trained = new Set(days);
  const past = [...trained].filter((day) => day <= today).sort();

  let best = 0;
  let run = 0;
  let latest = -Infinity;
  for (const day of past) {
    const number = dayNumber(day);
    run = number === latest + 1 ? run + 1 : 1;
    best = Math.max(best, run);
    latest = number;
  }

  const lastSeven = [-6, -5, -4, -3, -2, -1, 0]
    .map((offset) => shiftDay(today, offset))
    .map((day) => ({ day, trained: trained.has(day) }));

  return {
    current: dayNumber(today) - latest <= 1 ? run : 0,
    best,
    trainedToday: trained.has(today),
    lastSeven,
    daysOfLastSeven: lastSeven.filter((entry) => entry.trained).length,
  };
}
