import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { spendingThisYear } from './totals.js';
import { yearlyCostFromExpenses } from './yearlyCost.js';

const TODAY = '2027-01-06';
const spent = (date, amount, category = 'food') => ({ date, amount, category });
const monthly = (months, amount) => months.map((month) => spent(`${month}-02`, amount));

test('this year is totalled by category, largest first, to the cent', () => {
  const expenses = [
    spent('2027-01-01', 0.1),
    spent('2027-01-02', 0.2),
    spent('2027-01-03', 80, 'vet'),
    spent('2026-12-31', 500, 'gear'),
  ];
  assert.deepEqual(spendingThisYear(expenses, TODAY), {
    year: '2027',
    total: 80.3,
    categories: [
      { category: 'vet', total: 80 },
      { category: 'food', total: 0.3 },
    ],
  });
});

test('two months are too few, however many entries they hold', () => {
  const expenses = monthly(['2026-12', '2026-12', '2027-01', '2027-01'], 100);
  assert.equal(yearlyCostFromExpenses(expenses, TODAY), null);
});

test('a month that has not begun is not the third', () => {
  const expenses = [...monthly(['2026-12', '2027-01'], 100), spent('2027-02-01', 100)];
  assert.equal(yearlyCostFromExpenses(expenses, '2027-01-31'), null);
});

test('the current month counts while it is the third', () => {
  const months = ['2026-11', '2026-12', '2027-01'];
  assert.deepEqual(yearlyCostFromExpenses(monthly(months, 100), TODAY), {
    yearlyCost: 1200,
    months,
    unusualMonths: [],
  });
});

test('the unfinished month is left out once three earlier ones qualify', () => {
  const months = ['2026-10', '2026-11', '2026-12'];
  const result = yearlyCostFromExpenses([...monthly(months, 100), spent('2027-01-02', 5)], TODAY);
  assert.equal(result.yearlyCost, 1200);
  assert.deepEqual(result.months, months);
});

test('only the latest twelve months count', () => {
  const year = Array.from({ length: 12 }, (_, index) => `2026-${`${index + 1}`.padStart(2, '0')}`);
  const result = yearlyCostFromExpenses([spent('2025-12-01', 9000), ...monthly(year, 50)], TODAY);
  assert.deepEqual(result, { yearlyCost: 600, months: year, unusualMonths: [] });
});

test('a month over twice the median is pointed out, and still counted', () => {
  const usual = monthly(['2026-08', '2026-10', '2026-11'], 100);
  const withDecember = (amount) =>
    yearlyCostFromExpenses([...usual, spent('2026-12-24', amount)], TODAY);
  assert.deepEqual(withDecember(200).unusualMonths, []);
  assert.deepEqual(withDecember(900).unusualMonths, [{ month: '2026-12', total: 900 }]);
  assert.equal(withDecember(900).yearlyCost, 3600);
});

test('the order of entries changes nothing', () => {
  const expense = fc
    .tuple(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 99_999 }))
    .map(([month, cents]) => spent(`2026-0${month}-15`, cents / 100));
  fc.assert(
    fc.property(fc.array(expense), (expenses) => {
      assert.deepEqual(
        yearlyCostFromExpenses(expenses, TODAY),
        yearlyCostFromExpenses([...expenses].reverse(), TODAY),
      );
    }),
    { seed: 1 },
  );
});
