import { everydayLessons } from './skillsEveryday.js';
import { ladderLessons } from './skillsLadder.js';

// A skill has an `id`, a `name` and its lesson: the `goal`, `why` it matters, suggested `minutes`,
// the `steps`, the `test` for "mastered", the common `snag`, its `fix`, and an `easier` step.

/** The ladder in teaching order, with `order` counting from 1. */
export const skills = ladderLessons.map((lesson, index) => ({ ...lesson, order: index + 1 }));

/** The skills beside the ladder, which are always open. */
export const everydaySkills = everydayLessons;

const skillsById = new Map([...skills, ...everydaySkills].map((skill) => [skill.id, skill]));

/** The name of the skill with this id. A backup from a later release may hold ids unknown here. */
export const skillName = (skillId) => skillsById.get(skillId)?.name ?? 'Other skill';
