import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { parseChange, parseDecimal } from '../text/typedNumber.js';
import { currencies, formatMoney, roundMoney, sumMoney } from './currencies.js';
import { parseAmount } from './parseAmount.js';

const TYPED = {
  12.5: ['12,50', '12.50', ' $12.50 ', '12,5 €', 'EUR 12,50', '１２．５０', '12.5 dollars'],
  1500: ['1,500', '1.500', '1 500', '1\u202f500', "1'500", '1500.', '+1500', '1500 kr.'],
  1500.5: ['1,500.50', '1.500,50', '1 500,5'],
  123456: ['1,23,456', '123.456'],
  0.5: ['.5', '0,500'],
};

test('amounts read the same however they are typed', () => {
  for (const [value, forms] of Object.entries(TYPED)) {
    for (const text of forms) assert.deepEqual(parseAmount(text), { value: +value }, text);
  }
});

test('a bad amount gets a message that names the cause', () => {
  const causes = [
    [/commas and points/, '1,23.00', '1.2.3', '1,500,50', '12 50'],
    [/in digits/, 'abc', '1.5k', '1e3', '10-20', '9'.repeat(5000)],
    [/above 0/, '0', '0,00', '-5', '−5', '-$5'],
    [/Enter an amount\./, '', '  '],
    [/2 decimals/, '1234.567', '0.001'],
    [/too large/, '999999999'],
  ];
  for (const [cause, ...forms] of causes) {
    for (const text of forms) assert.match(parseAmount(text).error, cause, text);
  }
  assert.match(parseAmount('12.50', 'JPY').error, /whole/);
});

test('every amount that the app shows can be typed back', () => {
  const amounts = fc.integer({ min: 100, max: 1e10 });
  fc.assert(
    fc.property(amounts, fc.constantFrom(...Object.keys(currencies)), (hundredths, code) => {
      const value = roundMoney(hundredths / 100, code);
      assert.deepEqual(parseAmount(formatMoney(value, code), code), { value });
    }),
    { seed: 1 },
  );
});

test('a change is negative by its sign or by "less"', () => {
  const read = (text, direction) => parseChange(text, direction, parseAmount);
  assert.deepEqual(read('-600', 'more'), { value: -600 });
  assert.deepEqual(read('−600', 'less'), { value: -600 });
  assert.deepEqual(read('600', 'less'), { value: -600 });
  assert.deepEqual(read('-$1,200', 'more'), { value: -1200 });
  assert.deepEqual(read('+600', 'less'), { value: 600 });
  assert.deepEqual(read('', 'less'), { value: 0 });
  assert.deepEqual(read('0', 'less'), { value: 0 });
  assert.match(read('lots', 'less').error, /digits/);
});

test('in a measurement a lone separator is the decimal mark', () => {
  for (const text of ['4,5', '4.500', ' 4.5 KG ']) {
    assert.equal(parseDecimal(text, { units: ['kg'] }).value, 4.5, text);
  }
  assert.match(parseDecimal('4.5 stone', { units: ['kg'] }).error, /stone/);
  assert.match(parseDecimal('4,5,6').error, /one decimal mark/);
});

test('sums are exact', () => {
  assert.equal(sumMoney([0.1, 0.2]), 0.3);
  assert.equal(sumMoney(Array(1000).fill(19.99)), 19990);
});
