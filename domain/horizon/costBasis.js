import { formatMonth } from '../calendar/format.js';
import { MONTHS_NEEDED, yearlyCostFromExpenses } from '../expenses/yearlyCost.js';
import { formatMoney } from '../money/currencies.js';
import { joinWords } from '../text/words.js';

/** The dogs with enough expenses to re-base a cost, each as `{ dog, yearlyCost, months, unusualMonths }`. */
export const findCostBases = (dogs, expensesOfEach, today) =>
  dogs.flatMap((dog, index) => {
    const spending = yearlyCostFromExpenses(expensesOfEach[index], today);
    return spending ? [{ dog, ...spending }] : [];
  });

/** The basis of the dog asked for, else of a dog of this breed, else the first. Undefined for none. */
export const chooseCostBasis = (bases, breedId, dogId) =>
  dogId
    ? bases.find(({ dog }) => dog.id === dogId)
    : (bases.find(({ dog }) => dog.breedId === breedId) ?? bases[0]);

/** The note on which figure the cost line uses, and why. */
export function describeCostBasis(basis, { couldRebase, currency }) {
  if (!basis) {
    return couldRebase
      ? 'The cost line uses the breed’s typical figure.'
      : `The cost line uses the breed’s typical figure. Real spending replaces it once your dog has expenses in ${MONTHS_NEEDED} different months.`;
  }
  const { dog, yearlyCost, months, unusualMonths } = basis;
  const span = `${formatMonth(months[0])} to ${formatMonth(months[months.length - 1])}`;
  const note = `The cost line uses your spending on ${dog.name}: ${formatMoney(yearlyCost, currency)} a year, from the average of ${months.length} months (${span}).`;
  if (unusualMonths.length === 0) return note;
  const unusual = unusualMonths.map(
    ({ month, total }) => `${formatMonth(month)} (${formatMoney(total, currency)})`,
  );
  return `${note} ${joinWords(unusual)} cost over twice the usual month, so a one-off purchase may be raising it.`;
}
