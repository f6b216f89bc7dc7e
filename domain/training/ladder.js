import { everydaySkills, skills } from '../data/skills.js';

// After this many sessions in a row with no progress, a skill offers help.
const STALL_SESSIONS = 5;

const NO_PRACTICE = {
  sessionCount: 0,
  totalMinutes: 0,
  firstOn: null,
  progressingOn: null,
  masteredOn: null,
  lastOn: null,
  triesInARow: 0,
};

function tallyBySkill(sessions) {
  const tallies = new Map();
  for (const { skillId, date, minutes, result } of sessions) {
    let tally = tallies.get(skillId);
    if (!tally) {
      tally = { ...NO_PRACTICE, firstOn: date };
      tallies.set(skillId, tally);
    }
    tally.sessionCount += 1;
    tally.totalMinutes += minutes;
    tally.lastOn = date;
    tally.triesInARow = result === 'tried' ? tally.triesInARow + 1 : 0;
    if (result === 'progressing' && !tally.masteredOn) tally.progressingOn ??= date;
    if (result === 'mastered') tally.masteredOn ??= date;
  }
  return tallies;
}

/**
 * Where a dog stands, from its sessions (oldest first): `{ rungs, everyday, current, masteredCount }`.
 * Each rung or everyday item has its `skill`, its tallies, `stalled`, and a `status` of `mastered`,
 * `current`, `open` or `locked`. A rung's `unlockedBy` is the skill before it. `current` is the
 * first rung not mastered, or null at the top.
 */
export function buildLadder(sessions) {
  const tallies = tallyBySkill(sessions);
  const isMastered = (skill) => Boolean(tallies.get(skill.id)?.masteredOn);
  const currentSkill = skills.find((skill) => !isMastered(skill));

  function statusOf(skill, unlockedBy) {
    if (isMastered(skill)) return 'mastered';
    if (skill === currentSkill) return 'current';
    // A skill with sessions of its own stays open, so deleting one session never strands others.
    return !unlockedBy || isMastered(unlockedBy) || tallies.has(skill.id) ? 'open' : 'locked';
  }

  function standingOf(skill, unlockedBy = null) {
    const { triesInARow, ...tally } = tallies.get(skill.id) ?? NO_PRACTICE;
    const stalled = triesInARow >= STALL_SESSIONS && !tally.masteredOn;
    return { skill, status: statusOf(skill, unlockedBy), unlockedBy, stalled, ...tally };
  }

  const rungs = skills.map((skill, index) => standingOf(skill, skills[index - 1]));
  return {
    rungs,
    everyday: everydaySkills.map((skill) => standingOf(skill)),
    current: rungs.find((rung) => rung.status === 'current') ?? null,
    masteredCount: rungs.filter((rung) => rung.status === 'mastered').length,
  };
}

/** Every rung, then every everyday item. */
export const everyStanding = (ladder) => [...ladder.rungs, ...ladder.everyday];

/** The rung or everyday item for `skillId`, or undefined when there is no such skill. */
export const findStanding = (ladder, skillId) =>
  everyStanding(ladder).find(({ skill }) => skill.id === skillId);

/** The rungs and everyday items for which a session may be logged. */
export const openStandings = (ladder) =>
  everyStanding(ladder).filter(({ status }) => status !== 'locked');
