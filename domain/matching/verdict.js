import { capitalize, joinWords } from '../text/words.js';
import { DIMENSIONS, failingDimensions } from './dimensions.js';

const GOOD_TOTAL = 70;
const STRONG_TOTAL = 85;

const WHAT_HELPS = {
  exercise: 'More walking time, or a dog walker, would help.',
  timeAlone: 'A midday walker, day care or days at home would cut the hours alone.',
  space: 'A smaller dog, or a home with a yard, would help.',
  household: 'An adult dog that has lived in a household like yours may do better than its breed.',
  cost: 'A larger yearly budget would help, so it may be worth saving first.',
  grooming: 'More time for brushing, or a regular groomer, would help.',
  experience: 'Reward-based classes, or fostering first, would build your experience.',
};

const fitsWell = (match) => match.total >= GOOD_TOTAL && failingDimensions(match).length === 0;

/** A two-word verdict. A deal-breaker rules out praise, however high the total. */
export function describeTotal(match) {
  if (fitsWell(match)) return match.total >= STRONG_TOTAL ? 'Strong match' : 'Good match';
  return match.total >= GOOD_TOTAL ? 'Risky match' : 'Poor match';
}

// A match's deal-breakers or, where it has none, its lowest dimensions.
function drawbacksOf(match) {
  const failing = failingDimensions(match);
  const lowest = Math.min(...Object.values(match.dims));
  return failing.length > 0 ? failing : DIMENSIONS.filter(({ key }) => match.dims[key] === lowest);
}

// The commonest drawback, then the commonest among the matches that it leaves, and so on.
function coveringDrawbacks(drawbackLists) {
  if (drawbackLists.length === 0) return [];
  const count = (dimension) => drawbackLists.filter((list) => list.includes(dimension)).length;
  const [commonest] = [...DIMENSIONS].sort((a, b) => count(b) - count(a));
  const rest = drawbackLists.filter((list) => !list.includes(commonest));
  return [commonest, ...coveringDrawbacks(rest)];
}

/** Null when some match fits well; else what holds them all back. Names no breed and no score. */
export function explainPoorFit(matches) {
  if (matches.length === 0 || matches.some(fitsWell)) return null;
  const drawbackLists = matches.map(drawbacksOf);
  const universal = DIMENSIONS.filter((dimension) =>
    drawbackLists.every((list) => list.includes(dimension)),
  );
  const causes = universal.length > 0 ? universal : coveringDrawbacks(drawbackLists);
  const names = causes.map(({ label }) => label.toLowerCase());
  const cause =
    universal.length > 0
      ? `${capitalize(joinWords(names))} ${names.length > 1 ? 'hold' : 'holds'} every breed back.`
      : `Every breed falls short on ${joinWords(names, 'or')}.`;
  return {
    title: 'No breed fits your week well yet',
    detail: [cause, ...causes.map(({ key }) => WHAT_HELPS[key])].join(' '),
  };
}
