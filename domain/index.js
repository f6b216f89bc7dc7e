// The rules' public face, for use from plain Node. The app imports each file by itself.

export { breeds } from './data/breeds.js';
export { skills } from './data/skills.js';
export { yearlyCostFromExpenses } from './expenses/yearlyCost.js';
export { projectHorizon } from './horizon/project.js';
export { rankBreeds } from './matching/rank.js';
export { scoreBreed } from './matching/score.js';
export { parseAmount } from './money/parseAmount.js';
export { summarizeStreak } from './training/streak.js';
