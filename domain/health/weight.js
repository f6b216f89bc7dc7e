import { parseDecimal } from '../text/typedNumber.js';

const KG_PER_UNIT = { kg: 1, lb: 0.45359237 };

const UNIT_OF_WORD = Object.fromEntries([
  ...['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'].map((word) => [word, 'kg']),
  ...['lb', 'lbs', 'pound', 'pounds'].map((word) => [word, 'lb']),
]);

const roundTo = (number, decimals) => Math.round(number * 10 ** decimals) / 10 ** decimals;

// To the gram, which is fine enough to give back the pounds that were typed.
const toKilograms = (value, unit) => roundTo(value * KG_PER_UNIT[unit], 3);

/** `kilograms` in `unit`, to two decimals. */
export const fromKilograms = (kilograms, unit) => roundTo(kilograms / KG_PER_UNIT[unit], 2);

/** Reads a weight typed in `unit`, or in a unit that it names. Gives `{ value }` in kilograms, or `{ error }`. */
export function parseWeight(text, unit) {
  if (!text.trim()) return { error: 'Enter a weight.' };
  const typed = parseDecimal(text, { units: Object.keys(UNIT_OF_WORD) });
  return typed.error
    ? typed
    : { value: toKilograms(typed.value, UNIT_OF_WORD[typed.unit] ?? unit) };
}

/** A weight as text, such as "4.5 kg" or "9.92 lb". */
export const formatWeight = (kilograms, unit) => `${fromKilograms(kilograms, unit)} ${unit}`;

/** How the weight moved between two weighings: "Up 0.4 kg", "Down 1 lb" or "No change". */
export function describeWeightChange(fromKg, toKg, unit) {
  // From the figures as shown, so that a reader's own subtraction agrees.
  const change = roundTo(fromKilograms(toKg, unit) - fromKilograms(fromKg, unit), 2);
  if (change === 0) return 'No change';
  return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} ${unit}`;
}
