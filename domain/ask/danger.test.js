import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import fc from 'fast-check';

import { emergencyAdvice } from './danger.js';
import { CALL_A_VET } from './notices.js';

const emergencies = readFileSync(new URL('fixtures/emergencies.txt', import.meta.url), 'utf8')
  .trim()
  .split('\n');

const isEmergency = (text, dogName) => emergencyAdvice(text, dogName)[0] === CALL_A_VET;

test('each emergency, as an owner words it, gets the vet line', () => {
  assert.deepEqual(
    emergencies.filter((text) => !isEmergency(text)),
    [],
  );
});

test('letter case, apostrophes and talk around it never hide an emergency', () => {
  const chatter = fc.constantFrom(
    '',
    'Hi, sorry to bother you.',
    'We have had her for years and she is the best dog.',
    'When is the next vaccination due?',
    'Thanks 🐕',
  );
  const restyle = fc.constantFrom(
    (text) => text.toUpperCase(),
    (text) => text.replaceAll("'", '’'),
    (text) => text.replaceAll("'", ''),
    (text) => text.replaceAll(' ', '  '),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...emergencies),
      chatter,
      chatter,
      restyle,
      (text, before, after, style) => isEmergency(style(`${before} ${text}. ${after}`)),
    ),
    { seed: 5, numRuns: 3000 },
  );
});

test('asking, denying, remembering and figures of speech raise no alarm', () => {
  const calm = [
    'can dogs eat grapes?',
    'he ate his dinner. can dogs have raisins?',
    'what are the signs of bloat',
    'how do i know if my dog is having a seizure',
    'runny poo, no blood in it',
    'he had a seizure last year, will insurance cover it',
    'my chocolate lab ate too fast',
    'he passed out on the sofa after our hike',
    'he can’t stand being brushed',
    'I was cooking and checking the current price of breeding',
    'she shakes and drools during fireworks',
  ];
  assert.deepEqual(
    calm.filter((text) => isEmergency(text)),
    [],
  );
});

test('a dog’s name is not taken for a poison, and hides no sign', () => {
  assert.equal(isEmergency('Raisin ate grass', 'Raisin'), false);
  assert.equal(isEmergency('Raisin ate a raisin', 'Raisin'), true);
  assert.equal(isEmergency('his gums are blue', 'Blue'), true);
});

test('first aid fits the emergency', () => {
  assert.match(emergencyAdvice('I think she has heatstroke')[1], /cool water/);
  assert.match(emergencyAdvice('he swallowed a battery')[1], /Do not make your dog sick/);
  const [, forFit, forPoison] = emergencyAdvice('he ate chocolate and is having a fit');
  assert.match(forFit, /time it/);
  assert.match(forPoison, /^Chocolate is poisonous/);
});
