import { dimensionByKey, FAILING_SCORE } from './dimensions.js';

const ADVICE = {
  exercise: 'Try the full daily walk for two weeks before you commit, or price a dog walker.',
  timeAlone: 'Line up a midday walker, a neighbour or day care before the dog comes home.',
  space: 'Check your lease, and find a safe place nearby where the dog can run every day.',
  household: 'Have everyone spend time with the dog first, and ask what it has lived with before.',
  cost: 'Price food, insurance and routine vet care near you, and save for an emergency.',
  grooming: 'Ask a groomer what regular visits cost, and plan short brushing sessions in between.',
  experience: 'Book reward-based classes from the first week, or look for a settled adult dog.',
};

/** The reasons why dogs are given up that apply to this pairing, in the breed's own order. */
export const checkRisks = (breed, match) =>
  breed.surrenderFactors
    .filter((key) => match.dims[key] < FAILING_SCORE)
    .map((key) => ({
      key,
      label: dimensionByKey(key).label,
      score: match.dims[key],
      reason: match.reasons[key],
      advice: ADVICE[key],
    }));
