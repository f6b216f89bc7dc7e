import { LIMITS } from '../records/limits.js';
import { convertMoney, currencies, roundMoney } from './currencies.js';

/** `ownerData` in another currency, with its amounts converted if `convert`, or else their numbers kept. Budgets become whole. */
export function changeCurrencyOf(ownerData, currency, { convert }) {
  const { units, profile, lifeChanges, expenses } = ownerData;
  const smallest = 10 ** -currencies[currency].decimals;

  function restate(amount, step = smallest) {
    if (!convert) return amount;
    const size = convertMoney(Math.abs(amount), units.currency, currency);
    if (size > LIMITS.amount) throw new Error(`An amount would be too large in ${currency}.`);
    // An amount that rounded to nothing would no longer be a valid record.
    return roundMoney(Math.sign(amount) * Math.max(step, step * Math.round(size / step)), currency);
  }

  return {
    ...ownerData,
    units: { ...units, currency },
    profile: profile && { ...profile, currency, budgetYear: restate(profile.budgetYear, 1) },
    lifeChanges: lifeChanges.map((change) => ({
      ...change,
      budgetDelta: restate(change.budgetDelta, 1),
    })),
    expenses: expenses.map((expense) => ({ ...expense, amount: restate(expense.amount) })),
  };
}
