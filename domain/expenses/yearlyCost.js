import { roundMoney, sumMoney } from '../money/currencies.js';
import { ascendingBy } from '../records/lists.js';
import { totalsBy } from './totals.js';

/** Calendar months with expenses that are needed before spending replaces the breed's figure. */
export const MONTHS_NEEDED = 3;

const MOST_MONTHS = 12;

function median(numbers) {
  const sorted = [...numbers].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/**
 * One dog's yearly cost: twelve times its average month, or null below three months. It gives the
 * `months` averaged, oldest first, and as `unusualMonths` those over twice the median.
 */
export function yearlyCostFromExpenses(expenses, today) {
  const thisMonth = today.slice(0, 7);
  const begun = totalsBy(expenses, (expense) => expense.date.slice(0, 7))
    .map(([month, total]) => ({ month, total }))
    .filter(({ month }) => month <= thisMonth)
    .sort(ascendingBy('month'));

  // An unfinished month would pull the average down, so it counts only while it is needed.
  const finished = begun.filter(({ month }) => month < thisMonth);
  const used = (finished.length >= MONTHS_NEEDED ? finished : begun).slice(-MOST_MONTHS);
  if (used.length < MONTHS_NEEDED) return null;

  const totals = used.map(({ total }) => total);
  const usual = median(totals);
  return {
    yearlyCost: roundMoney((sumMoney(totals) * 12) / used.length),
    months: used.map(({ month }) => month),
    unusualMonths: used.filter(({ total }) => total > 2 * usual),
  };
}
