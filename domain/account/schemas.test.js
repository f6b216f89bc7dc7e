import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as v from 'valibot';

import { signInSchema } from './schemas.js';

const check = (form) =>
  v.safeParse(signInSchema, { email: 'ann@example.com', password: 'x', ...form });

test('an email is read without its spaces and capitals', () => {
  assert.equal(check({ email: ' Ann@Example.com ' }).output.email, 'ann@example.com');
});

test('real addresses pass', () => {
  for (const email of ["o'brien+dogs@mail.example.co.uk", 'zoë@bücher.example']) {
    assert.equal(check({ email }).output.email, email);
    assert.ok(check({ email }).success);
  }
});

test('a mistyped address gets an example', () => {
  for (const email of ['ann', 'ann@example', 'ann@example,com', 'a nn@example.com', 'a@b..c']) {
    assert.match(check({ email }).issues[0].message, /like ann@example.com/);
  }
});

test('only a new password has a shortest length, and its spaces are kept', () => {
  assert.equal(check({ password: ' short ' }).output.password, ' short ');
  const [issue] = check({ password: ' short ', create: true }).issues;
  assert.deepEqual(
    [v.getDotPath(issue), issue.message],
    ['password', 'Use at least 8 characters.'],
  );
});

test('an accent is the same however the keyboard spells it', () => {
  assert.equal(check({ password: 'Zoe\u0308' }).output.password, 'Zo\u00eb');
});

test('a wrong email and a short password are reported together', () => {
  const { issues } = check({ email: 'ann', password: 'short', create: true });
  assert.deepEqual(issues.map(v.getDotPath), ['email', 'password']);
});
