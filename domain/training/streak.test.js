import assert from 'node:assert/strict';
import { test } from 'node:test';

import { summarizeStreak } from './streak.js';

const january = (...days) => days.map((day) => `2027-01-${String(day).padStart(2, '0')}`);
const current = (days, today) => summarizeStreak(days, today).current;

test('a streak holds through the next day, and is 0 once a whole day is missed', () => {
  const days = january(3, 4, 5);
  assert.deepEqual(
    january(5, 6, 7).map((today) => current(days, today)),
    [3, 3, 0],
  );
  assert.equal(summarizeStreak(days, '2027-01-06').trainedToday, false);
  assert.equal(summarizeStreak(days, '2027-01-07').best, 3);
});

test('a past session repairs a streak, a repeat adds nothing, and a deletion breaks it', () => {
  const histories = [
    january(1, 2, 3, 4),
    january(1, 2, 3, 4, 5),
    january(5, 1, 2, 3, 4, 5),
    january(1, 2, 4, 5, 5),
  ];
  assert.deepEqual(
    histories.map((days) => current(days, '2027-01-06')),
    [0, 5, 5, 2],
  );
});

test('a session dated tomorrow counts only once that day arrives', () => {
  const days = january(6, 7);
  const before = summarizeStreak(days, '2027-01-06');
  assert.deepEqual([before.current, before.best, before.daysOfLastSeven], [1, 1, 1]);
  assert.equal(current(days, '2027-01-07'), 2);
  assert.equal(current(january(7), '2027-01-06'), 0);
});

test('a streak runs across a new year, a leap day and a clock change', () => {
  assert.equal(current(['2026-12-31', '2027-01-01'], '2027-01-01'), 2);
  assert.equal(current(['2028-02-28', '2028-02-29', '2028-03-01'], '2028-03-01'), 3);
  assert.equal(current(['2028-02-28', '2028-03-01'], '2028-03-01'), 1);
  assert.equal(current(['2027-04-02', '2027-04-03', '2027-04-04'], '2027-04-05'), 3);
});

test('the last seven days end today', () => {
  const { lastSeven } = summarizeStreak(january(1, 2, 8), '2027-01-08');
  assert.deepEqual(
    lastSeven,
    january(2, 3, 4, 5, 6, 7, 8).map((day, index) => ({ day, trained: index % 6 === 0 })),
  );
});
