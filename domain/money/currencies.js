/** The month whose approximate exchange rates `currencies` holds. */
export const RATES_DATE = 'January 2026';

const currency = (name, symbol, perUsd, decimals = 2) => ({ name, symbol, perUsd, decimals });

/** Supported currencies by ISO code, with rounded units per US dollar. */
export const currencies = {
  USD: currency('US dollar', '$', 1),
  EUR: currency('Euro', '€', 0.86),
  GBP: currency('Pound sterling', '£', 0.75),
  AUD: currency('Australian dollar', 'A$', 1.5),
  BRL: currency('Brazilian real', 'R$', 5.4),
  CAD: currency('Canadian dollar', 'C$', 1.38),
  CHF: currency('Swiss franc', 'CHF ', 0.8),
  DKK: currency('Danish krone', 'DKK ', 6.4),
  INR: currency('Indian rupee', '₹', 90),
  JPY: currency('Japanese yen', '¥', 155, 0),
  MXN: currency('Mexican peso', 'MX$', 18),
  NOK: currency('Norwegian krone', 'NOK ', 10),
  NZD: currency('New Zealand dollar', 'NZ$', 1.73),
  PLN: currency('Polish złoty', 'PLN ', 3.6),
  SEK: currency('Swedish krona', 'SEK ', 9.2),
  SGD: currency('Singapore dollar', 'S$', 1.29),
  ZAR: currency('South African rand', 'R ', 16.5),
};

/** The currency of breed costs, and of a profile that names none. */
export const BASE_CURRENCY = 'USD';

const unitsPerWhole = (code) => 10 ** currencies[code].decimals;

/** `amount` as a whole count of the currency's smallest unit. */
export const toMinorUnits = (amount, code = BASE_CURRENCY) =>
  Math.round(amount * unitsPerWhole(code));

/** `amount` rounded to the currency's smallest unit. */
export const roundMoney = (amount, code = BASE_CURRENCY) =>
  toMinorUnits(amount, code) / unitsPerWhole(code);

/** The sum of `amounts`, free of floating-point drift. Every supported currency counts in hundredths or wholes. */
export const sumMoney = (amounts) =>
  amounts.reduce((total, amount) => total + Math.round(amount * 100), 0) / 100;

/** `amount` converted between two currencies at the approximate rates. */
export const convertMoney = (amount, from, to) =>
  roundMoney((amount / currencies[from].perUsd) * currencies[to].perUsd, to);

/** `amount` as text, such as "$1,500" or "−€12.50". Whole amounts show no decimals. */
export function formatMoney(amount, code = BASE_CURRENCY) {
  const rounded = roundMoney(Math.abs(amount), code);
  const digits = rounded.toFixed(Number.isInteger(rounded) ? 0 : currencies[code].decimals);
  const grouped = digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  return `${amount < 0 ? '−' : ''}${currencies[code].symbol}${grouped}`;
}
