import * as v from 'valibot';

import { currencies } from '../money/currencies.js';
import * as choices from './choices.js';
import * as field from './fields.js';
import { LIMITS } from './limits.js';

// One schema per record. It checks the form, the stored value, a restored backup and a request.

const currency = field.oneOf(currencies, 'Choose a currency.');
const homeType = field.oneOf(choices.HOME_TYPES, 'Choose your type of home.');

/** Grooming hours a month assumed for a profile that names none. */
export const DEFAULT_GROOM_HOURS = 6;

/** The owner's week. */
export const profileSchema = v.object({
  id: field.id,
  walkMin: field.wholeBetween(0, 180),
  groomHrsMonth: v.optional(field.between(0, 30), DEFAULT_GROOM_HOURS),
  hoursOut: field.wholeBetween(0, 14),
  homeType,
  sizes: v.optional(
    v.pipe(v.array(field.oneOf(choices.SIZES)), v.nonEmpty('Choose at least one size.')),
    () => Object.keys(choices.SIZES),
  ),
  kidsUnder6: v.boolean(),
  kids6plus: v.boolean(),
  otherDogs: v.boolean(),
  cats: v.boolean(),
  allergy: v.boolean(),
  budgetYear: field.money,
  currency,
  experience: field.oneOf(choices.EXPERIENCE_LEVELS, 'Choose the closest answer.'),
  updatedAt: field.instant,
});

/** The units in which money and weight are typed and shown. */
export const unitsSchema = v.object({ currency, weightUnit: field.oneOf(choices.WEIGHT_UNITS) });

/** A saved or dismissed breed. */
export const breedMarkSchema = v.object({
  breedId: field.id,
  state: v.picklist(['saved', 'dismissed']),
  markedAt: field.instant,
});

/** An expected change to the owner's life, which applies from its year on. */
export const lifeChangeSchema = v.object({
  id: field.id,
  kind: field.oneOf(choices.LIFE_CHANGE_KINDS),
  year: field.wholeBetween(1, 12, 'Choose a year from 1 to 12.'),
  walkDelta: field.wholeBetween(-180, 180, 'Enter 180 minutes or fewer.'),
  hoursOutDelta: field.wholeBetween(-14, 14, 'Enter 14 hours or fewer.'),
  groomDelta: v.optional(field.between(-30, 30, 'Enter 30 hours or fewer.'), 0),
  budgetDelta: field.between(-LIMITS.amount, LIMITS.amount, 'That amount is too large.'),
  newHomeType: field.orNull(homeType),
});

/** One of the owner's dogs. */
export const dogSchema = v.object({
  id: field.id,
  name: field.name('Enter your dog’s name.'),
  birthDate: field.day,
  breedId: field.orNull(field.id),
  sex: field.oneOf(choices.SEXES, 'Choose female or male.'),
  neutered: v.boolean(),
  createdAt: field.instant,
});

/** One training session. */
export const sessionSchema = v.object({
  id: field.id,
  dogId: field.id,
  date: field.day,
  skillId: field.id,
  minutes: field.wholeBetween(
    1,
    LIMITS.sessionMinutes,
    `Enter 1 to ${LIMITS.sessionMinutes} minutes.`,
  ),
  result: field.oneOf(choices.SESSION_RESULTS, 'Choose how it went.'),
});

const WEIGHT_RANGE = 'Enter a weight from 0.5 to 120 kg (about 1 to 264 lb).';

/** A vaccination, vet visit, medication or weighing. */
export const healthEntrySchema = v.pipe(
  v.object({
    id: field.id,
    dogId: field.id,
    type: field.oneOf(choices.HEALTH_TYPES),
    date: field.day,
    title: field.name('Enter a title.'),
    weightKg: field.orNull(field.between(0.5, 120, WEIGHT_RANGE)),
    dose: field.orNull(field.text(LIMITS.nameLength)),
    nextDue: field.orNull(field.day),
    notes: field.note,
  }),
  v.forward(
    v.check((entry) => entry.type !== 'weight' || entry.weightKg !== null, WEIGHT_RANGE),
    ['weightKg'],
  ),
  v.forward(
    v.check(
      (entry) => entry.nextDue === null || entry.nextDue >= entry.date,
      'The next due date cannot be before the entry’s date.',
    ),
    ['nextDue'],
  ),
);

/** Money spent on a dog, in the owner's currency. */
export const expenseSchema = v.object({
  id: field.id,
  dogId: field.id,
  date: field.day,
  category: field.oneOf(choices.EXPENSE_CATEGORIES, 'Choose a category.'),
  amount: field.money,
  note: field.note,
});

/** A reminder. `firstDueAt` anchors its repeats, so "monthly on the 31st" survives February. */
export const reminderSchema = v.object({
  id: field.id,
  dogId: field.id,
  kind: field.oneOf(choices.REMINDER_KINDS),
  title: field.name('Enter a title.'),
  dueAt: field.wallTime,
  firstDueAt: field.wallTime,
  repeat: field.oneOf(choices.REPEATS),
  done: v.boolean(),
});

/** The dated records that a dog collects over the years, by kind. */
export const entrySchemas = {
  sessions: sessionSchema,
  healthEntries: healthEntrySchema,
  expenses: expenseSchema,
};

/** Everything that the owner has entered: what a backup holds and a restore replaces. */
export const ownerDataSchema = v.object({
  profile: field.orNull(profileSchema),
  units: field.orNull(unitsSchema),
  marks: v.array(breedMarkSchema),
  lifeChanges: v.array(lifeChangeSchema),
  dogs: v.array(dogSchema),
  reminders: v.array(reminderSchema),
  sessions: v.array(sessionSchema),
  healthEntries: v.array(healthEntrySchema),
  expenses: v.array(expenseSchema),
});
