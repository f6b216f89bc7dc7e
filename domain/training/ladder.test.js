import assert from 'node:assert/strict';
import { test } from 'node:test';

import { everydaySkills, skillName, skills } from '../data/skills.js';
import { buildLadder, findStanding, openStandings } from './ladder.js';
import { focusOf, newlyUnlocked, oneTapSession, rungToRefresh } from './plan.js';

/** One session a day from 1 January, each written as "skill result". */
const daily = (...entries) =>
  entries.map((entry, index) => {
    const [skillId, result] = entry.split(' ');
    return { date: `2027-01-${String(index + 1).padStart(2, '0')}`, skillId, result, minutes: 7 };
  });
const standing = (sessions, skillId) => findStanding(buildLadder(sessions), skillId);
const oneTap = (sessions) => oneTapSession(sessions, buildLadder(sessions));

test('the ladder has twelve skills, with the basics in teaching order', () => {
  const basics = ['name', 'sit', 'down', 'stay', 'recall', 'loose-leash'];
  assert.equal(skills.length, 12);
  assert.deepEqual(
    skills.map(({ id }) => id).filter((id) => basics.includes(id)),
    basics,
  );
});

test('every skill has its own id and a whole lesson', () => {
  for (const skill of [...skills, ...everydaySkills]) {
    assert.equal(skillName(skill.id), skill.name);
    assert.ok(skill.steps.length >= 3 && skill.steps.length <= 5, skill.id);
    assert.ok(skill.minutes >= 1 && skill.minutes <= 10, skill.id);
    for (const part of ['goal', 'why', 'test', 'snag', 'fix', 'easier']) {
      assert.match(skill[part], /^[A-Z].+[.”]$/, `${skill.id}.${part}`);
    }
  }
});

test('a new dog can log the first skill and the everyday ones', () => {
  assert.deepEqual(
    openStandings(buildLadder([])).map(({ skill }) => skill.id),
    ['name', 'toilet', 'biting', 'alone', 'handling', 'world', 'free'],
  );
});

test('mastering a skill unlocks the next, and keeps its first date', () => {
  const sessions = daily('name tried', 'name progressing', 'name mastered', 'name mastered');
  const ladder = buildLadder(sessions);
  const { firstOn, progressingOn, masteredOn, totalMinutes } = ladder.rungs[0];
  assert.deepEqual(
    [firstOn, progressingOn, masteredOn, totalMinutes],
    ['2027-01-01', '2027-01-02', '2027-01-03', 28],
  );
  assert.equal(newlyUnlocked(buildLadder(sessions.slice(0, 2)), ladder).skill.id, 'sit');
  assert.equal(newlyUnlocked(ladder, ladder), undefined);
});

test('a refresher after mastery is no step on the way to it', () => {
  assert.equal(standing(daily('name mastered', 'name progressing'), 'name').progressingOn, null);
});

test('deleting the mastered session leaves a later skill with sessions open', () => {
  const { rungs } = buildLadder(daily('sit tried'));
  assert.deepEqual(
    rungs.slice(0, 3).map(({ status }) => status),
    ['current', 'open', 'locked'],
  );
});

test('five tries in a row at one skill are a stall, until there is progress', () => {
  const four = Array(4).fill('name tried');
  assert.equal(standing(daily(...four), 'name').stalled, false);
  assert.equal(standing(daily(...four, 'free progressing', 'name tried'), 'name').stalled, true);
  assert.equal(standing(daily(...four, 'name tried', 'name progressing'), 'name').stalled, false);
  assert.equal(standing(daily('name mastered', ...four, 'name tried'), 'name').stalled, false);
});

test('one tap repeats the last session', () => {
  assert.deepEqual(oneTap(daily('name tried', 'toilet progressing')), {
    skillId: 'toilet',
    minutes: 7,
    result: 'progressing',
    repeats: true,
  });
});

test('one tap starts the current skill at first, after a mastery and after an unknown skill', () => {
  const firstTry = (skillId) => ({ skillId, minutes: 3, result: 'tried', repeats: false });
  assert.deepEqual(oneTap([]), firstTry('name'));
  assert.deepEqual(oneTap(daily('name mastered')), firstTry('sit'));
  assert.deepEqual(oneTap(daily('juggling tried')), firstTry('name'));
});

test('the top of the ladder leads to free practice', () => {
  const ladder = buildLadder(daily(...skills.map(({ id }) => `${id} mastered`)));
  assert.deepEqual([ladder.current, ladder.masteredCount], [null, 12]);
  assert.equal(focusOf(ladder).skill.id, 'free');
});

test('the skill to refresh is the mastered one that has waited longest', () => {
  const refresh = (sessions, today) => rungToRefresh(buildLadder(sessions), today)?.skill.id;
  assert.equal(refresh(daily('name mastered', 'sit mastered'), '2027-01-09'), 'name');
  assert.equal(refresh(daily('name mastered', 'sit mastered', 'name tried'), '2027-01-09'), 'sit');
  assert.equal(refresh(daily('name mastered'), '2027-01-01'), undefined);
});
