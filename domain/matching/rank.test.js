import assert from 'node:assert/strict';
import { test } from 'node:test';

import { breedById, breeds } from '../data/breeds.js';
import { failingDimensions } from './dimensions.js';
import { anyBreed, anyProfile, holdsFor, profileWith } from './fixtures.js';
import { rankBreeds } from './rank.js';
import { checkRisks } from './risks.js';
import { scoreBreed } from './score.js';
import { describeTotal, explainPoorFit } from './verdict.js';

const rank = (changes) => rankBreeds(profileWith(changes));
const topFive = (changes) =>
  rank(changes)
    .slice(0, 5)
    .map(({ breedId }) => breedById(breedId));
const keysOf = (entries) => entries.map(({ key }) => key);

test('all breeds are ranked by total, then by their lowest score', () => {
  holdsFor(anyProfile, (profile) => {
    const order = rankBreeds(profile).map(
      ({ total, dims }) => total * 1000 + Math.min(...Object.values(dims)),
    );
    assert.equal(order.length, 42);
    assert.deepEqual(
      order,
      [...order].sort((a, b) => b - a),
    );
  });
});

test('perfect ties go to the closest walking need, then the name', () => {
  const tied = topFive({ walkMin: 120, hoursOut: 0, budgetYear: 5000, experience: 'experienced' });
  assert.deepEqual(
    tied.slice(0, 3).map(({ id }) => id),
    ['border-collie', 'australian-shepherd', 'german-shorthaired-pointer'],
  );
});

test('sizes filter the ranking and change no score', () => {
  const large = rank().filter(({ breedId }) => breedById(breedId).size === 'large');
  assert.deepEqual(rank({ sizes: ['large'] }), large);
});

for (const [household, changes, suits] of [
  [
    'a novice in an apartment',
    { walkMin: 45, hoursOut: 8, homeType: 'apartment', experience: 'none' },
    (breed) => breed.apartmentFit >= 4 && breed.energy <= 3,
  ],
  [
    'a runner with a yard',
    { walkMin: 120, budgetYear: 2500, experience: 'experienced' },
    (breed) => breed.energy >= 4 && breed.size !== 'small',
  ],
  [
    'a family with a toddler and a cat',
    { kidsUnder6: true, cats: true, budgetYear: 2000 },
    (breed) => breed.kidFriendly >= 4 && breed.catFriendly >= 4,
  ],
  ['an allergic household', { allergy: true, budgetYear: 2000 }, (breed) => breed.shedding <= 2],
  ['a retired couple', { walkMin: 45, hoursOut: 2 }, (breed) => breed.energy <= 3],
]) {
  test(`the top five suit ${household}`, () => {
    for (const breed of topFive(changes)) assert.ok(suits(breed), breed.id);
  });
}

test('20 minutes in an apartment fails every high-energy breed on exercise, with the gap', () => {
  for (const breed of breeds.filter(({ energy }) => energy >= 4)) {
    const match = scoreBreed(breed, profileWith({ walkMin: 20, homeType: 'apartment' }));
    const risk = checkRisks(breed, match).find(({ key }) => key === 'exercise');
    assert.ok(risk.score < 50, breed.id);
    assert.ok(risk.reason.endsWith(`${(breed.walkMinLow + breed.walkMinHigh) / 2 - 20} min short`));
  }
});

test('the risk check and the verdict never hide a deal-breaker', () => {
  holdsFor(anyBreed, anyProfile, (breed, profile) => {
    const match = scoreBreed(breed, profile);
    const failing = failingDimensions(match);
    const risks = checkRisks(breed, match);
    assert.deepEqual(keysOf(risks).sort(), keysOf(failing).sort());
    assert.ok(risks.every(({ label, advice }) => label && advice.endsWith('.')));
    if (failing.length > 0) assert.match(describeTotal(match), /^(Risky|Poor) match$/);
  });
});

test('deal-breakers come worst first, and 50 is not one', () => {
  const match = { dims: { ...rank()[0].dims, exercise: 49, space: 50, cost: 10 } };
  assert.deepEqual(keysOf(failingDimensions(match)), ['cost', 'exercise']);
});

test('a good fit is praised and needs no explanation', () => {
  assert.equal(describeTotal(rank()[0]), 'Strong match');
  assert.equal(explainPoorFit(rank()), null);
  assert.equal(explainPoorFit([]), null);
});

test('a poor fit names what holds every breed back, and no breed or score', () => {
  assert.match(
    explainPoorFit(rank({ hoursOut: 11 })).detail,
    /^Time alone holds every breed back\. A midday/,
  );
  assert.match(
    explainPoorFit(rank({ hoursOut: 11, budgetYear: 500 })).detail,
    /^Time alone and cost hold/,
  );
  assert.match(
    explainPoorFit(rank({ hoursOut: 8, groomHrsMonth: 1 })).detail,
    /on time alone or grooming\./,
  );
  holdsFor(anyProfile, (profile) => {
    const detail = explainPoorFit(rankBreeds(profile))?.detail ?? '';
    assert.doesNotMatch(detail, /\d|undefined/);
    assert.ok(breeds.every(({ name }) => !detail.includes(name)));
  });
});
