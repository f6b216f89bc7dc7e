import assert from 'node:assert/strict';
import { test } from 'node:test';

import { timedMinutes, timerFace } from './timer.js';

for (const [seconds, face, minutes] of [
  [-3600, '0:00', 1],
  [7, '0:07', 1],
  [89, '1:29', 1],
  [90, '1:30', 2],
  [3723, '1:02:03', 62],
]) {
  test(`a timer after ${seconds} seconds shows ${face} and logs ${minutes} min`, () => {
    const startedAt = 1_800_000_000_000;
    assert.equal(timerFace(startedAt, startedAt + seconds * 1000), face);
    assert.equal(timedMinutes(startedAt, startedAt + seconds * 1000), minutes);
  });
}
