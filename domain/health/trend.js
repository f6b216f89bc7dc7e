import { dayNumber } from '../calendar/days.js';

const TIME_SLICES = 30;

/** The most points that a trend holds: each slice's lightest and heaviest, and both ends. */
export const MOST_TREND_POINTS = 2 * TIME_SLICES + 2;

const oldestFirst = (a, b) => (a.date < b.date ? -1 : a.date > b.date ? 1 : 0);

// A long history is thinned to what a phone can draw apart. Every peak and dip survives.
function keepOutline(weighings, positionOf) {
  const slices = [];
  for (const weighing of weighings) {
    const index = Math.min(TIME_SLICES - 1, Math.floor(positionOf(weighing) * TIME_SLICES));
    const slice = (slices[index] ??= { lightest: weighing, heaviest: weighing });
    if (weighing.weightKg < slice.lightest.weightKg) slice.lightest = weighing;
    if (weighing.weightKg > slice.heaviest.weightKg) slice.heaviest = weighing;
  }
  const kept = new Set([weighings[0], weighings.at(-1), ...slices.flatMap(Object.values)]);
  return weighings.filter((weighing) => kept.has(weighing));
}

/**
 * The weight trend in a dog's health entries. `points` run oldest first, with `x` from 0 to 1 in
 * real time, and are empty below two weighings. Weighings of one day keep their order.
 */
export function weightTrend(healthEntries) {
  const weighings = healthEntries.filter((entry) => entry.type === 'weight').sort(oldestFirst);
  const count = weighings.length;
  if (count < 2) return { count, points: [] };

  const start = dayNumber(weighings[0].date);
  const span = dayNumber(weighings.at(-1).date) - start;
  const positionOf = ({ date }) => (span === 0 ? 0.5 : (dayNumber(date) - start) / span);
  const drawn = count > MOST_TREND_POINTS ? keepOutline(weighings, positionOf) : weighings;

  return {
    count,
    previous: weighings.at(-2),
    latest: weighings.at(-1),
    points: drawn.map((weighing) => {
      const { id, date, weightKg } = weighing;
      return { id, date, weightKg, x: positionOf(weighing) };
    }),
  };
}
