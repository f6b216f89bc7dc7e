import { sumMoney } from '../money/currencies.js';
import { ascendingBy } from '../records/lists.js';

/** What `expenses` add up to under each key that `keyOf` gives, as `[key, total]` pairs. */
export function totalsBy(expenses, keyOf) {
  const amounts = new Map();
  for (const expense of expenses) {
    const key = keyOf(expense);
    if (!amounts.has(key)) amounts.set(key, []);
    amounts.get(key).push(expense.amount);
  }
  return [...amounts].map(([key, list]) => [key, sumMoney(list)]);
}

/** Spending in the calendar year of `today`: its total, and each category used, largest first. */
export function spendingThisYear(expenses, today) {
  const year = today.slice(0, 4);
  const inYear = expenses.filter((expense) => expense.date.startsWith(year));
  const categories = totalsBy(inYear, (expense) => expense.category)
    .map(([category, total]) => ({ category, total }))
    .sort((a, b) => b.total - a.total || ascendingBy('category')(a, b));
  return { year, total: sumMoney(categories.map(({ total }) => total)), categories };
}
