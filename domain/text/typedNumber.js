const NUMBER_WITH_WORDS = /^([^\d.,]*)([\d.,][\d.,' ]*)(\D*)$/;
const LONGEST_NUMBER = 40;

/**
 * Splits typed text into its sign ('+', '-' or ''), its digits with their separators, and the
 * lower-case words around them. Gives null when there is no single number in it.
 */
export function splitTypedNumber(text) {
  const plain = text
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  const [, before, digits, after] =
    (plain.length <= LONGEST_NUMBER && NUMBER_WITH_WORDS.exec(plain)) || [];
  if (!/\d/.test(digits ?? '')) return null;
  const sign = /[+-]/.exec(before)?.[0] ?? '';
  return { sign, digits: digits.trim(), words: (before.replace(sign, '') + after).trim() };
}

/**
 * Reads a measurement, where a lone comma or point is always the decimal mark.
 * Gives `{ value, unit }`, with the typed one of `units` if any, or `{ error }`.
 */
export function parseDecimal(text, { units = [] } = {}) {
  if (!text.trim()) return { error: 'Enter a number.' };
  const typed = splitTypedNumber(text);
  if (!typed || !/^\d*[.,]?\d*$/.test(typed.digits)) {
    return { error: 'Use digits, with at most one decimal mark.' };
  }
  const unit = typed.words.replace(/\.$/, '');
  if (unit && !units.includes(unit)) return { error: `Leave out “${typed.words}”.` };
  return { value: Number(typed.sign + typed.digits.replace(',', '.')), unit: unit || undefined };
}

/** Reads minutes, with or without their unit. */
export const parseMinutes = (text) =>
  parseDecimal(text, { units: ['m', 'min', 'mins', 'minute', 'minutes'] });

/** Reads hours, with or without their unit. */
export const parseHours = (text) =>
  parseDecimal(text, { units: ['h', 'hr', 'hrs', 'hour', 'hours'] });

/**
 * Reads how much more or less, with `parse` for the size. A typed sign beats `direction`
 * ('more' or 'less'), which exists because some number pads have no minus. Empty means 0.
 */
export function parseChange(text, direction, parse) {
  const typed = splitTypedNumber(text);
  if (!text.trim() || (typed && !/[1-9]/.test(typed.digits))) return { value: 0 };
  const size = parse(typed ? `${typed.digits} ${typed.words}` : text);
  if (size.error) return size;
  const isLess = typed.sign ? typed.sign === '-' : direction === 'less';
  return { value: isLess ? -size.value : size.value };
}
