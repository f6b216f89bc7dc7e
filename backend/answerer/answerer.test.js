import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import fc from 'fast-check';
import * as v from 'valibot';

import { CALL_A_VET, NOT_VET_ADVICE } from '../../domain/ask/notices.js';
import { askRequestSchema } from '../../domain/ask/schemas.js';
import { breeds } from '../../domain/data/breeds.js';
import { sampleProfile } from '../../domain/testing/samples.js';
import { createAnswerer } from './index.js';

const answerer = createAnswerer();

const bella = {
  name: 'Bella',
  birthDate: '2023-03-01',
  breedId: 'labrador-retriever',
  neutered: true,
  currency: 'GBP',
  vaccinations: [{ title: 'Rabies', date: '2026-02-01', nextDue: '2027-02-01' }],
  medications: [{ title: 'Apoquel 16mg', date: '2026-12-20', nextDue: '2027-01-02' }],
  vetVisits: [{ title: 'Check-up', date: '2026-11-02' }],
  weights: [
    { date: '2027-01-01', weightKg: 29.5 },
    { date: '2026-10-01', weightKg: 28 },
  ],
  reminders: [
    { kind: 'medication', title: 'Flea treatment', dueAt: '2027-01-10T09:00', repeat: 'monthly' },
  ],
  spending: { thisYear: { vet: 80.5 }, lastMonth: { food: 50, gear: 10 } },
  streak: 2,
  bestStreak: 5,
  sessionCount: 9,
  lastSessionDate: '2027-01-05',
  masteredSkillIds: ['name'],
  nextSkillId: 'sit',
};

const profile = sampleProfile({ hoursOut: 6, budgetYear: 1500, currency: 'GBP' });

const ask = (text, fields) =>
  answerer.answer(
    v.parse(askRequestSchema, { text, profile, dogRecord: bella, today: '2027-01-06', ...fields }),
  );

const readLines = (name) =>
  readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8')
    .trim()
    .split('\n');

// Each line is a question, then a pattern that a relevant answer matches.
const questions = readLines('questions.txt').map((line) => line.split(' => '));

test('everyday questions get a relevant answer, and no alarm', () => {
  const missed = questions.filter(([text, pattern]) => {
    const answer = ask(text);
    return answer.includes(CALL_A_VET) || !new RegExp(pattern, 'i').test(answer);
  });
  assert.deepEqual(missed, []);
});

test('of 120 owners’ questions, the emergencies and no others get the vet line', () => {
  const wrong = readLines('owner-questions.txt').filter((line) => {
    const [, kind, text] = /^(\w+): (.*)/.exec(line);
    return ask(text).startsWith(CALL_A_VET) !== (kind === 'emergency');
  });
  assert.deepEqual(wrong, []);
});

test('the record and the profile give their own figures', () => {
  const expected = {
    'when is her booster due': 'Rabies is due on 1 Feb 2027, in 26 days.',
    'when is the apoquel due': 'Apoquel was due on 2 Jan 2027, so it is 4 days overdue.',
    'last vet visit?': 'Check-up on 2 Nov 2026',
    'has she put on weight': 'up 1.5 kg from 28 kg on 1 Oct 2026',
    'what did I spend on food last month': 'last month: £60, with £50 on food.',
    'what is our streak': 'streak is 2 days, and the best is 5 days',
    'what skill is next': 'Next on the ladder is Sit.',
    'how old is she': '3 years',
    'how much exercise does she need': 'Your profile offers 60 minutes a day.',
    'how long can she be left alone': 'you are out 6 h',
  };
  for (const [text, words] of Object.entries(expected)) assert.ok(ask(text).includes(words), text);
});

test('an answer fits the dog’s age and breed, or those that the question names', () => {
  const walking = (fields) => ask('how much exercise', { dogRecord: { ...bella, ...fields } });
  assert.match(walking({ birthDate: '2026-10-01' }), /A puppy needs far less/);
  assert.match(walking({ birthDate: '2016-01-01' }), /An older dog/);
  assert.doesNotMatch(walking({}), /puppy|older dog/);
  assert.match(ask('is it too hot to walk a pug'), /Pug: A flat face/);
  assert.match(ask('do golden doodles shed'), /Goldendoodle/);
});

test('an empty record says so, and no record asks for a dog', () => {
  assert.match(
    ask('when are her jabs due', { dogRecord: {} }),
    /no vaccination in your dog’s record/,
  );
  assert.match(ask('when are her jabs due', { dogRecord: null }), /Choose a dog/);
});

test('an emergency gets the vet line first, whatever else is asked', () => {
  assert.ok(ask('When is her booster due? Also she ate some grapes').startsWith(CALL_A_VET));
  assert.ok(ask('he is twitching').startsWith(CALL_A_VET));
});

test('asking about a poison gets a clear no, and what to do if it has happened', () => {
  assert.match(ask('can dogs eat grapes?'), /^No, .*kidney.*\n\nIf your dog has already had some/);
});

test('a dose typed into a title is never repeated', () => {
  const titles = [
    'Metacam 0.5 ml',
    '2 x Metacam',
    'Metacam, half a tablet',
    'Metacam (75mg)',
    'Metacam ½',
  ];
  for (const title of titles) {
    const dogRecord = {
      medications: [{ title, date: '2026-12-20' }],
      reminders: [{ kind: 'medication', title, dueAt: '2027-01-06T09:00', repeat: 'none' }],
    };
    assert.match(
      ask('what meds is she on', { dogRecord }),
      /: Metacam on 20 Dec 2026\. Metacam is due today/,
    );
    assert.match(ask('any reminders', { dogRecord }), /: Metacam is due today/);
  }
});

test('any question, with any dog or none, gets whole text with the disclaimer and no dose', () => {
  const text = fc.oneof(
    fc.constantFrom(...questions.map(([question]) => question)),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 200 }).map((typed) => `${typed}?`),
    fc.constantFrom('constructor', '__proto__', 'eye '.repeat(125)),
  );
  const dogRecord = fc.oneof(
    fc.constantFrom(null, {}, { name: '🐕' }, { name: '$&' }),
    fc
      .constantFrom(...breeds.map(({ id }) => id), 'unknown')
      .map((breedId) => ({ ...bella, breedId })),
  );
  fc.assert(
    fc.property(text, dogRecord, fc.constantFrom(null, profile), (typed, record, week) => {
      const answer = ask(typed, { dogRecord: record, profile: week });
      assert.ok(answer.endsWith(`\n\n${NOT_VET_ADVICE}`));
      assert.doesNotMatch(answer, /undefined|null|NaN|\bfalse\b|\d ?(mg|ml)\b/);
    }),
    { seed: 5, numRuns: 3000 },
  );
});
