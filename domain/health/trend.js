import { dayNumber } from '../calendar/days.js';
import { byDate } from '../records/lists.js';

const TIME_SLICES = 30;

/** The most points that a trend holds: each slice's lightest and heaviest, and both ends. */
export const MOST_TREND_POINTS = 2 * TIME_SLICES + 2;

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
  const weighings = healthEntries.filter((entry) => entry.type === 'weight').sort(byDate);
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

const AXIS_STEPS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100];

/** Two to five round values that span `weights`, lowest first. A tiny change is not drawn as a cliff. */
export function weightAxis(weights) {
  const [lightest, heaviest] = [Math.min(...weights), Math.max(...weights)];
  const margin = Math.max(0, heaviest / 10 - (heaviest - lightest)) / 2;
  const [low, high] = [lightest - margin, heaviest + margin];
  const stepsFor = (size) => Math.ceil(high / size) - Math.floor(low / size);
  const step = AXIS_STEPS.find((size) => stepsFor(size) <= 4);
  return Array.from({ length: stepsFor(step) + 1 }, (_, index) =>
    Number(((Math.floor(low / step) + index) * step).toFixed(1)),
  );
}
