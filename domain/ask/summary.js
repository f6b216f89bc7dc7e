import { shiftDay } from '../calendar/days.js';
import { totalsBy } from '../expenses/totals.js';
import { outstandingDueDates } from '../health/dueDates.js';
import { byDate } from '../records/lists.js';
import { orderReminders } from '../reminders/agenda.js';
import { buildLadder } from '../training/ladder.js';
import { summarizeStreak } from '../training/streak.js';
import { SUMMARY_LIST_LENGTH } from './schemas.js';

const newestFirst = (entries) => [...entries].sort(byDate).reverse();

/** The latest entry of each title. The newest, and then those still due, are the last to be cut. */
function summarizeTreatments(entries, stillDue) {
  const latest = new Map();
  for (const entry of newestFirst(entries)) {
    const key = entry.title.toLowerCase();
    if (!latest.has(key) || stillDue.includes(entry)) latest.set(key, entry);
  }
  const all = [...latest.values()];
  const byImportance = new Set([
    ...all.slice(0, 1),
    ...stillDue.filter((entry) => all.includes(entry)),
    ...all,
  ]);
  return newestFirst([...byImportance].slice(0, SUMMARY_LIST_LENGTH)).map((entry) => ({
    title: entry.title,
    date: entry.date,
    nextDue: stillDue.includes(entry) ? entry.nextDue : null,
  }));
}

function summarizeSpending(expenses, today) {
  const month = today.slice(0, 7);
  const datePrefixes = {
    thisMonth: month,
    lastMonth: shiftDay(`${month}-01`, -1).slice(0, 7),
    thisYear: today.slice(0, 4),
    lastYear: String(today.slice(0, 4) - 1),
    allTime: '',
  };
  return Object.fromEntries(
    Object.entries(datePrefixes).map(([period, prefix]) => {
      const within = expenses.filter(({ date }) => date.startsWith(prefix));
      return [period, Object.fromEntries(totalsBy(within, ({ category }) => category))];
    }),
  );
}

function summarizeTraining(sessions, today) {
  const inOrder = [...sessions].sort(byDate);
  const days = inOrder.map(({ date }) => date);
  const streak = summarizeStreak(days, today);
  const { rungs, current } = buildLadder(inOrder);
  return {
    streak: streak.current,
    bestStreak: streak.best,
    sessionCount: sessions.length,
    lastSessionDate: days.filter((day) => day <= today).at(-1) ?? null,
    masteredSkillIds: rungs.filter((rung) => rung.masteredOn).map(({ skill }) => skill.id),
    nextSkillId: current?.skill.id ?? null,
  };
}

/**
 * The bounded summary of one dog's records that goes with a question (see `dogRecordSchema`).
 * Doses and notes stay on the device.
 */
export function summarizeDog({ dog, healthEntries, sessions, expenses, reminders, units }, today) {
  const { name, birthDate, breedId, sex, neutered } = dog;
  const stillDue = outstandingDueDates(healthEntries);
  const ofType = (type) => healthEntries.filter((entry) => entry.type === type);

  return {
    name,
    birthDate,
    breedId,
    sex,
    neutered,
    currency: units.currency,
    weightUnit: units.weightUnit,
    vaccinations: summarizeTreatments(ofType('vaccination'), stillDue),
    medications: summarizeTreatments(ofType('medication'), stillDue),
    vetVisits: summarizeTreatments(ofType('vetVisit'), stillDue),
    weights: newestFirst(ofType('weight'))
      .slice(0, SUMMARY_LIST_LENGTH)
      .map(({ date, weightKg }) => ({ date, weightKg })),
    reminders: orderReminders(reminders.filter(({ done }) => !done))
      .slice(0, SUMMARY_LIST_LENGTH)
      .map(({ kind, title, dueAt, repeat }) => ({ kind, title, dueAt, repeat })),
    spending: summarizeSpending(expenses, today),
    ...summarizeTraining(sessions, today),
  };
}
