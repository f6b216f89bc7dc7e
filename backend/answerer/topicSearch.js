import MiniSearch from 'minisearch';

import { createCueFinder } from '../../domain/ask/cues.js';
import { splitWords, STOP, wordSet } from '../../domain/ask/words.js';

// A topic has a `title` and its `text`, and may have:
//   cues, loose     ways of asking about it (see domain/ask/cues.js); loose ones only hint at it
//   weight          above 1 where its words, when they come up, are usually the point
//   facts           functions that give sentences from the record, the profile or the breed
//   breedNotes      health notes that follow the text where the breed has them
//   puppy, senior   a sentence for a dog of that age
//   needsDog        whether choosing a dog would give a better answer
//   list            the list of the dog's record that it reads

const POINTS = { phrase: 4.5, word: 3, loose: 1.5 };
const IN_THE_QUESTION = 1.25;
const DENIED = 0.7;
const FURTHER_MATCH = 0.2;
const RUNNER_UP_SHARE = 0.62;
const LEAST_IN_COMMON = { words: 2, share: 0.35 };

const QUESTION_WORDS = wordSet('how what when why which should can could where any');

const COMMON_WORDS =
  wordSet(`about after again all also and any are because been before but can cannot
  could day did does dog dogs for from get gets getting going good got had has have his how into just keep
  keeps know like long make many more most much need needs new not now off often one only other our out
  over please puppy really should since some still take than that the their them then there they thing
  think this time too two use very want was way week well were what when where which while who why will with
  would year you your best help buy`);

const isTelling = (word) => word.length > 2 && !COMMON_WORDS.has(word);
const stem = (word) => word.replace(/(?<=...)(ing|ed|es|e|s)$/, '');

/** Marks the words that stand between a question word and the end of its sentence. */
function markQuestions(words) {
  let asking = false;
  return words.map((word) => (asking = word !== STOP && (asking || QUESTION_WORDS.has(word))));
}

function pointsFor({ label, cue, start, end, denied }, inQuestion) {
  const isPhrase = end - start > 1 || cue.includes('&');
  const points = label.loose ? POINTS.loose : isPhrase ? POINTS.phrase : POINTS.word;
  return (
    points *
    (label.topic.weight ?? 1) *
    (inQuestion[end - 1] ? IN_THE_QUESTION : 1) *
    (denied ? DENIED : 1)
  );
}

const overlap = (a, b) => a.start < b.end && b.start < a.end;

/** Finds the topics that answer a question: by their cues, or failing that by a search of the cues’ words in any order. */
export function createTopicSearch(topics) {
  const cues = createCueFinder(
    topics.flatMap((topic) => [
      [{ topic }, topic.cues],
      [{ topic, loose: true }, topic.loose ?? ''],
    ]),
  );
  const looseWords = new MiniSearch({
    fields: ['title', 'cues', 'loose'],
    tokenize: splitWords,
    processTerm: (word) => isTelling(word) && stem(word),
    searchOptions: { boost: { title: 2, loose: 2 } },
  });
  looseWords.addAll(topics.map((topic, id) => ({ ...topic, id })));

  /** The best topic, and a second where the question asks two things. */
  function findByCues(words) {
    const inQuestion = markQuestions(words);
    const matches = cues
      .find(words)
      .map((match) => ({ match, points: pointsFor(match, inQuestion) }))
      .sort((a, b) => b.points - a.points);

    const byTopic = new Map();
    for (const { match, points } of matches) {
      const { topic, loose } = match.label;
      const found = byTopic.get(topic);
      if (!found) {
        byTopic.set(topic, { topic, loose, score: points, matches: [match] });
      } else if (!found.matches.some((counted) => overlap(counted, match))) {
        found.score += points * FURTHER_MATCH;
        found.matches.push(match);
      }
    }

    const [best, ...others] = [...byTopic.values()].sort((a, b) => b.score - a.score);
    const second = others.find(
      (other) =>
        !other.loose &&
        other.score >= best.score * RUNNER_UP_SHARE &&
        !best.matches.some((match) => overlap(match, other.matches[0])),
    );
    return [best, second].filter(Boolean);
  }

  function findByWords(words) {
    const telling = [...new Set(words)].filter(isTelling);
    const [best] = looseWords.search(telling.join(' '));
    const needed = Math.max(LEAST_IN_COMMON.words, telling.length * LEAST_IN_COMMON.share);
    return best?.queryTerms.length >= needed ? topics[best.id] : undefined;
  }

  return { findByCues, findByWords, vocabulary: cues.vocabulary };
}
