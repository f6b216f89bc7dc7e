import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeAge } from './age.js';

for (const [birthDate, age] of [
  ['2027-01-07', 'Newborn'],
  ['2027-01-06', 'Newborn'],
  ['2027-01-05', '1 day'],
  ['2026-12-23', '2 weeks'],
  ['2026-09-07', '17 weeks'],
  ['2026-09-06', '4 months'],
  ['2026-01-07', '11 months'],
  ['2026-01-06', '1 year'],
  ['2025-12-06', '1 year 1 month'],
  ['2024-02-29', '2 years 10 months'],
  ['2019-03-01', '7 years'],
]) {
  test(`on 2027-01-06, a dog born on ${birthDate} is "${age}"`, () => {
    assert.equal(describeAge(birthDate, '2027-01-06'), age);
  });
}
