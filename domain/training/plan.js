import { findStanding } from './ladder.js';

/** The mastered rung that has gone longest without practice, or null once all were practised today. */
export const rungToRefresh = (ladder, today) =>
  ladder.rungs
    .filter((rung) => rung.status === 'mastered' && rung.lastOn < today)
    .reduce((oldest, rung) => (oldest && oldest.lastOn <= rung.lastOn ? oldest : rung), null);

/**
 * What one tap logs: `{ skillId, minutes, result, repeats }`. It repeats the last session, but
 * never claims mastery: after a "mastered" it moves on to the current skill, as a try.
 * `repeats` says whether the skill is that of the last session.
 */
export function oneTapSession(sessions, ladder) {
  const last = sessions[sessions.length - 1];
  if (last && last.result !== 'mastered' && findStanding(ladder, last.skillId)) {
    return { skillId: last.skillId, minutes: last.minutes, result: last.result, repeats: true };
  }
  const { skill } = focusOf(ladder);
  return { skillId: skill.id, minutes: skill.minutes, result: 'tried', repeats: false };
}

/** What to practise today: the current rung, or free practice at the top of the ladder. */
export const focusOf = (ladder) => ladder.current ?? findStanding(ladder, 'free');

/** The rung that was locked in ladder `before` and is open in `after`, if there is one. */
export const newlyUnlocked = (before, after) =>
  after.rungs.find(
    (rung, index) => rung.status !== 'locked' && before.rungs[index].status === 'locked',
  );
