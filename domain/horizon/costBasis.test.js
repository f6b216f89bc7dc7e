import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleDog, sampleExpense } from '../testing/samples.js';
import { chooseCostBasis, describeCostBasis, findCostBases } from './costBasis.js';

const spending = (...amounts) =>
  amounts.map((amount, index) => sampleExpense({ amount, date: `2026-0${index + 1}-15` }));
const dogs = ['pug', 'beagle', 'boxer'].map((id) => sampleDog({ id, name: id, breedId: id }));
const bases = findCostBases(
  dogs,
  [spending(50, 50, 50), spending(100, 100, 700), spending(9, 9)],
  '2027-01-06',
);

test('the dog asked for comes first, then one of the breed, then any that qualifies', () => {
  assert.equal(chooseCostBasis(bases, 'beagle', 'pug').yearlyCost, 600);
  assert.equal(chooseCostBasis(bases, 'beagle').yearlyCost, 3600);
  assert.equal(chooseCostBasis(bases, 'poodle').yearlyCost, 600);
  assert.equal(chooseCostBasis(bases, 'boxer', 'boxer'), undefined);
});

test('the note names the dog and the months, and points out a one-off', () => {
  assert.match(
    describeCostBasis(bases[1], { currency: 'GBP' }),
    /on beagle: £3,600 a year.*January 2026 to March 2026.*March 2026 \(£700\) cost over twice/,
  );
});
