import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleExpense, sampleLifeChange, sampleProfile } from '../testing/samples.js';
import { changeCurrencyOf } from './changeCurrency.js';

const owner = (currency) => ({
  units: { currency, weightUnit: 'kg' },
  profile: sampleProfile({ currency, budgetYear: 2000 }),
  lifeChanges: [sampleLifeChange({ budgetDelta: -600 }), sampleLifeChange()],
  expenses: [sampleExpense({ amount: 0.5 })],
});

const amountsOf = ({ profile, lifeChanges, expenses }) => [
  profile.budgetYear,
  ...lifeChanges.map(({ budgetDelta }) => budgetDelta),
  expenses[0].amount,
];

test('converting restates every amount, and keeping restates none', () => {
  const converted = changeCurrencyOf(owner('USD'), 'GBP', { convert: true });
  assert.deepEqual(amountsOf(converted), [1500, -450, 0, 0.38]);
  assert.deepEqual([converted.units.currency, converted.profile.currency], ['GBP', 'GBP']);
  assert.deepEqual(
    amountsOf(changeCurrencyOf(owner('USD'), 'GBP', { convert: false })),
    [2000, -600, 0, 0.5],
  );
});

test('a tiny expense stays a valid one', () => {
  assert.equal(changeCurrencyOf(owner('JPY'), 'USD', { convert: true }).expenses[0].amount, 0.01);
});
