const KG_PER_UNIT = { kg: 1, lb: 0.45359237 };

const roundTo = (number, decimals) => Math.round(number * 10 ** decimals) / 10 ** decimals;

/** `value` in `unit` as kilograms, to the gram. */
export const toKilograms = (value, unit) => roundTo(value * KG_PER_UNIT[unit], 3);

/** `kilograms` in `unit`, to two decimals. */
export const fromKilograms = (kilograms, unit) => roundTo(kilograms / KG_PER_UNIT[unit], 2);

/** A weight as text, such as "4.5 kg" or "9.92 lb". */
export const formatWeight = (kilograms, unit) => `${fromKilograms(kilograms, unit)} ${unit}`;

/** How the weight moved between two weighings: "Up 0.4 kg", "Down 1 lb" or "No change". */
export function describeWeightChange(fromKg, toKg, unit) {
  // From the figures as shown, so that a reader's own subtraction agrees.
  const change = roundTo(fromKilograms(toKg, unit) - fromKilograms(fromKg, unit), 2);
  if (change === 0) return 'No change';
  return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} ${unit}`;
}
