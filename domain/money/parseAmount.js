import { LIMITS } from '../records/limits.js';
import { splitTypedNumber } from '../text/typedNumber.js';
import { BASE_CURRENCY, currencies, roundMoney } from './currencies.js';

const CURRENCY_WORDS = new Set([
  ...Object.entries(currencies).flatMap(([code, { symbol }]) =>
    [code, symbol.trim()].map((word) => word.toLowerCase()),
  ),
  ...['', 'us$', 'kr', 'zł', 'rs', 'fr', 'dollar', 'dollars', 'euro', 'euros', 'pound', 'pounds'],
]);

// One separator throughout, between groups of three; Indian amounts group by two after the first.
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function readDigits(digits) {
  if (/^\d+$/.test(digits) || GROUPED.test(digits)) return Number(digits.replace(/\D/g, ''));
  const [, whole, mark, fraction] = /^(.*)([.,]) ?(\d*)$/.exec(digits) ?? [];
  if (!mark || whole.includes(mark) || !(/^\d*$/.test(whole) || GROUPED.test(whole))) return null;
  return Number(`0${whole.replace(/\D/g, '')}.${fraction}0`);
}

/**
 * Reads an amount above zero as people type it ("12,50", "$1,500", "1.500,50 €").
 * Three digits after a lone separator are thousands. Gives `{ value }` or `{ error }`.
 */
export function parseAmount(text, currency = BASE_CURRENCY) {
  if (!text.trim()) return { error: 'Enter an amount.' };
  const typed = splitTypedNumber(text);
  if (!typed) return { error: 'Enter the amount in digits, such as 12.50.' };
  if (!CURRENCY_WORDS.has(typed.words.replace(/\.$/, ''))) {
    return { error: `Leave out “${typed.words}” and type the amount in digits.` };
  }
  const value = readDigits(typed.digits);
  if (value === null) return { error: 'Check the commas and points: try 1,500.50 or 1.500,50.' };
  if (typed.sign === '-' || value === 0) return { error: 'Enter an amount above 0.' };
  if (value > LIMITS.amount) return { error: 'That amount is too large.' };
  if (roundMoney(value, currency) !== value) {
    const { decimals } = currencies[currency];
    return { error: decimals ? `Use at most ${decimals} decimals.` : 'Enter a whole amount.' };
  }
  return { value };
}
