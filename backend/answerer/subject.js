import { createCueFinder } from '../../domain/ask/cues.js';
import { splitWords } from '../../domain/ask/words.js';
import { monthsBetween } from '../../domain/calendar/days.js';
import { breedById, breeds } from '../../domain/data/breeds.js';

const PUPPY_MONTHS = 12;
const SENIOR_SHARE_OF_LIFE = 0.7;
const TYPICAL_LIFESPAN = 12;

// In a question these are more often ordinary words than breeds.
const NOT_A_BREED = new Set(['rescue', 'staff', 'mops', 'hairless', 'doodle', 'pointer']);

const namesOf = (breed) =>
  [breed.name, ...breed.aliases]
    .filter((name) => !NOT_A_BREED.has(name))
    .map((name) => splitWords(name).join('_'))
    .join('|');

const breedNames = createCueFinder(
  breeds.filter(({ id }) => !id.startsWith('mixed-')).map((breed) => [breed, namesOf(breed)]),
);

const stageWords = createCueFinder([
  ['puppy', 'puppy|week_old|wk_old|month_old|weeks_old|months_old'],
  ['senior', 'senior|elderly|geriatric|old_dog|older_dog|old_boy|old_girl|getting_old|old_age'],
]);

/** Every word of a breed's name, for the speller. */
export const breedVocabulary = breedNames.vocabulary;

/** The breeds that `words` name, each by its longest name: a "golden doodle" is no Golden. */
function findBreeds(words) {
  const matches = breedNames.find(words);
  const length = ({ start, end }) => end - start;
  const isWithinAnother = (match) =>
    matches.some(
      (other) =>
        length(other) > length(match) && other.start < match.end && match.start < other.end,
    );
  return [...new Set(matches.filter((match) => !isWithinAnother(match)).map(({ label }) => label))];
}

function stageAt(birthDate, today, breed) {
  const months = monthsBetween(birthDate, today);
  if (months < PUPPY_MONTHS) return 'puppy';
  const lifespan = breed ? (breed.lifespanLow + breed.lifespanHigh) / 2 : TYPICAL_LIFESPAN;
  return months / 12 >= lifespan * SENIOR_SHARE_OF_LIFE ? 'senior' : 'adult';
}

/**
 * Whom a question is about. A breed or an age in its words comes before the record's, since owners
 * also ask about the dog they might get next.
 */
export function readSubject({ words, profile, record, today }) {
  const namedBreeds = findBreeds(words);
  const ownBreed = breedById(record?.breedId);
  const breed = namedBreeds[0] ?? ownBreed;
  const ownStage =
    record?.birthDate && breed === ownBreed ? stageAt(record.birthDate, today, breed) : undefined;
  const stage = stageWords.find(words)[0]?.label ?? ownStage;
  return { words, profile, record, today, name: record?.name, breed, namedBreeds, stage };
}
