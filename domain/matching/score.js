import { assessDimension } from './assess.js';
import { DIMENSIONS } from './dimensions.js';

/** How a breed fits a profile: seven scores with their reasons, and their weighted mean. */
export function scoreBreed(breed, profile) {
  const dims = {};
  const reasons = {};
  let weighted = 0;
  for (const { key, weight } of DIMENSIONS) {
    const { score, reason } = assessDimension(key, breed, profile);
    dims[key] = score;
    reasons[key] = reason;
    weighted += score * weight;
  }
  return { breedId: breed.id, total: Math.round(weighted / 100), dims, reasons };
}
