import MiniSearch from 'minisearch';

import { breedById, breeds } from '../data/breeds.js';
import { ascendingBy } from '../records/lists.js';

// Longer than any name, and it bounds the cost of matching typos in pasted text.
const LONGEST_QUERY = 80;
const FILLER_WORDS = new Set(['dog', 'dogs', 'puppy', 'puppies']);

const libraryOrder = [...breeds].sort((a, b) => b.isMix - a.isMix || ascendingBy('name')(a, b));

const toWords = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g) ?? [];

// "Shih-Tzu", "shih tzu" and "shihtzu" are one name.
const squash = (text) => toWords(text).join('');

// A short word is too easily turned into another.
const upToTypos = (most) => (word) => Math.min(most, Math.max(0, Math.floor(word.length / 2) - 1));

let index;

function findWords(words, fuzzy) {
  if (!index) {
    index = new MiniSearch({ fields: ['name', 'aliases'], tokenize: toWords });
    index.addAll(breeds);
  }
  return index
    .search(words.join(' '), { prefix: true, fuzzy, combineWith: 'AND', boost: { name: 3 } })
    .map(({ id }) => breedById(id));
}

/** Breeds by name or alias, best match first. An empty query gives all, with mixes on top. */
export function searchBreeds(query = '') {
  if (query.trim() === '') return libraryOrder;
  if (query.trim().length > LONGEST_QUERY) return [];

  const wholeQuery = squash(query);
  const typed = toWords(query);
  const telling = typed.filter((word) => !FILLER_WORDS.has(word));
  const words = telling.length > 0 ? telling : typed;

  const exact = libraryOrder.filter(({ name, aliases }) =>
    [name, ...aliases].some((known) => squash(known) === wholeQuery),
  );
  const found = [...new Set([...exact, ...findWords(words, false)])];
  if (found.length > 0) return found;

  // The fewest typos that find anything, or "huskie" would also list the Aussie.
  const near = findWords(words, upToTypos(1));
  return near.length > 0 ? near : findWords(words, upToTypos(2));
}
