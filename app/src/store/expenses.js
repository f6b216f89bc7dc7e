import { saveEntry } from './entries';
import { keepUnits, requireCurrency } from './units';

export async function saveExpense(expense, currency) {
  requireCurrency(currency);
  await keepUnits();
  await saveEntry('expenses', expense);
}
