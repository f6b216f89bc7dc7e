import MiniSearch from 'minisearch';

import { breedById, breeds } from '../data/breeds.js';

// Longer than any name, and it bounds the cost of matching typos in pasted text.
const LONGEST_QUERY = 80;
const FILLER_WORDS = new Set(['dog', 'dogs', 'puppy', 'puppies']);

const libraryOrder = [...breeds].sort((a, b) => b.isMix - a.isMix || (a.name < b.name ? -1 : 1));

const toWords = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g) ?? [];

// "Shih-Tzu", "shih tzu" and "shihtzu" are one name.
const squash = (text) => toWords(text).join('');

const typosAllowed = (word) => (word.length < 4 ? 0 : word.length < 6 ? 1 : 2);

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
  // Typos are a last resort, or "poodle" would list every doodle as a near miss.
  return found.length > 0 ? found : findWords(words, typosAllowed);
}
