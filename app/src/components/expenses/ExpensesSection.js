export function ExpensesSection() {
  return null;
}
