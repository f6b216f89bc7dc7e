import assert from 'node:assert/strict';
import { test } from 'node:test';

import { breeds } from '../data/breeds.js';
import { searchBreeds } from './search.js';

const idsFor = (query) => searchBreeds(query).map(({ id }) => id);

for (const [id, queries] of Object.entries({
  'labrador-retriever': ['LAB', ' labr retr ', 'labrdor'],
  'german-shepherd': ['alsatian', 'Alsation', 'german shepard'],
  'shih-tzu': ['shih-tzu', 'Shih Tzu', 'shihtzu', 'shih–tzu'],
  dachshund: ['daschund', 'dashund', 'sausage dog'],
  chihuahua: ['Chihuahúa', 'chiuaua'],
  poodle: ['poodle'],
  bulldog: ['bulldog', 'bull dog'],
  beagle: ['beagel', 'beagle puppy'],
  pug: ['pugs'],
  'siberian-husky': ['huskie'],
})) {
  test(`${queries.join(', ')} put ${id} first`, () => {
    for (const query of queries) assert.equal(idsFor(query)[0], id, query);
  });
}

test('every name finds its breed first, and every alias finds it', () => {
  for (const { id, name, aliases } of breeds) {
    assert.equal(idsFor(name)[0], id);
    for (const alias of aliases) assert.ok(idsFor(alias).includes(id), alias);
  }
});

test('a shared alias finds all its breeds, and no near misses', () => {
  assert.deepEqual(idsFor('doodle'), ['cavapoo', 'cockapoo', 'goldendoodle', 'labradoodle']);
});

test('an empty query lists all breeds, mixes on top and then alphabetically', () => {
  const names = (isMix) =>
    breeds
      .filter((breed) => breed.isMix === isMix)
      .map(({ name }) => name)
      .sort((a, b) => a.localeCompare(b, 'en'));
  assert.deepEqual(
    searchBreeds('  ').map(({ name }) => name),
    [...names(true), ...names(false)],
  );
});

test('text that names no breed finds nothing', () => {
  for (const query of ['cat', 'xylophone', '🐕', '(*', 'lab '.repeat(500)])
    assert.deepEqual(idsFor(query), []);
});
