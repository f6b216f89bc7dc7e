import { saveEntry } from './entries';
import { keepUnits } from './units';

export async function saveExpense(expense) {
  await keepUnits();
  await saveEntry('expenses', expense);
}
