import { assessDimension } from '../matching/assess.js';
import { dimensionByKey, FAILING_SCORE } from '../matching/dimensions.js';

const WATCHED_DIMENSIONS = ['timeAlone', 'space', 'household'];
const HOMES_LARGEST_FIRST = ['houseWithYard', 'houseNoYard', 'apartment'];
const YEARS_UNDER_SIX = 6;
const HOURS_IN_A_DAY = 24;

// Of two moves in one year the smaller home counts, whichever was entered first.
const byYearThenHome = (a, b) =>
  a.year - b.year ||
  HOMES_LARGEST_FIRST.indexOf(a.newHomeType) - HOMES_LARGEST_FIRST.indexOf(b.newHomeType);

function profileInYear(profile, lifeChanges, year) {
  const begun = lifeChanges.filter((change) => change.year <= year);
  const hoursOut = begun.reduce(
    (sum, change) => sum + (change.hoursOutDelta ?? 0),
    profile.hoursOut,
  );
  const lastMove = begun
    .filter((change) => change.newHomeType)
    .sort(byYearThenHome)
    .pop();
  const childAges = begun.filter(({ kind }) => kind === 'baby').map((baby) => year - baby.year);
  // The profile gives no age, so today's youngest counts as a newborn.
  if (profile.kidsUnder6) childAges.push(year);
  return {
    ...profile,
    hoursOut: Math.min(HOURS_IN_A_DAY, Math.max(0, hoursOut)),
    homeType: lastMove?.newHomeType ?? profile.homeType,
    kidsUnder6: childAges.some((age) => age < YEARS_UNDER_SIX),
    kids6plus: profile.kids6plus || childAges.some((age) => age >= YEARS_UNDER_SIX),
  };
}

/** The first year in which time alone, space or household falls from a pass to a deal-breaker. */
export function findWarnings(breed, profile, lifeChanges, lastYear) {
  const profiles = Array.from({ length: lastYear + 1 }, (_, year) =>
    profileInYear(profile, lifeChanges, year),
  );
  return WATCHED_DIMENSIONS.flatMap((key) => {
    const fits = profiles.map((then) => assessDimension(key, breed, then));
    const year = fits.findIndex(
      ({ score }, at) => at > 0 && score < FAILING_SCORE && fits[at - 1].score >= FAILING_SCORE,
    );
    return year < 0 ? [] : [{ key, label: dimensionByKey(key).label, year, ...fits[year] }];
  }).sort((a, b) => a.year - b.year);
}
