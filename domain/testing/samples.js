import { entitlementSlot } from '../billing/entitlement.js';
import { shiftDay } from '../calendar/days.js';
import { encodeStored } from '../storage/codecs.js';
import { FIRST_GENERATION, keyOf, splitOwnerData } from '../storage/layout.js';

// Valid records for tests and benchmarks. Each builder takes the fields to change.

const LONG_AGO = '2026-01-01T12:00:00.000Z';
let made = 0;

// As long as a real id, so that sizes and timings are true to life.
const nextId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;
const builder = (defaults) => (fields) => ({ id: nextId(), ...defaults, ...fields });
const ofSampleDog = { dogId: 'biscuit', date: '2027-01-05' };

/** A Profile. */
export const sampleProfile = builder({
  walkMin: 60,
  groomHrsMonth: 6,
  hoursOut: 4,
  homeType: 'houseWithYard',
  sizes: ['toy', 'small', 'medium', 'large', 'giant'],
  kidsUnder6: false,
  kids6plus: false,
  otherDogs: false,
  cats: false,
  allergy: false,
  budgetYear: 2500,
  currency: 'USD',
  experience: 'some',
  updatedAt: LONG_AGO,
});

/** A LifeChange that changes nothing until given deltas. */
export const sampleLifeChange = builder({
  kind: 'baby',
  year: 3,
  walkDelta: 0,
  hoursOutDelta: 0,
  groomDelta: 0,
  budgetDelta: 0,
  newHomeType: null,
});

/** A Dog, to which the sample entries belong. */
export const sampleDog = builder({
  id: 'biscuit',
  name: 'Biscuit',
  birthDate: '2025-03-10',
  breedId: 'beagle',
  sex: 'female',
  neutered: true,
  createdAt: LONG_AGO,
});

/** A TrainingSession. */
export const sampleSession = builder({
  ...ofSampleDog,
  skillId: 'name',
  minutes: 5,
  result: 'progressing',
});

/** A HealthEntry. */
export const sampleHealthEntry = builder({
  ...ofSampleDog,
  type: 'vaccination',
  title: 'Rabies',
  weightKg: null,
  dose: null,
  nextDue: null,
  notes: '',
});

/** An Expense. */
export const sampleExpense = builder({ ...ofSampleDog, category: 'food', amount: 40, note: '' });

/** A Reminder. */
export const sampleReminder = ({ dueAt = '2027-02-01T09:00', ...fields } = {}) => ({
  id: nextId(),
  dogId: ofSampleDog.dogId,
  kind: 'medication',
  title: 'Flea treatment',
  dueAt,
  firstDueAt: dueAt,
  repeat: 'none',
  done: false,
  ...fields,
});

/** `count` records from `build(date, index)`, oldest first, `perDay` a day up to `lastDay`. */
export const sampleHistory = (build, { count, lastDay, perDay = 1 }) =>
  Array.from({ length: count }, (_, index) =>
    build(shiftDay(lastDay, -Math.floor((count - 1 - index) / perDay)), index),
  );

/** The `[key, text]` pairs of a device that holds `ownerData`, with a subscription if `paid`. */
export function sampleDevice({ paid = false, ...ownerData }) {
  const subscription = { isPro: true, plan: 'yearly', expiresAt: '2099-01-01T00:00:00.000Z' };
  return [...splitOwnerData(ownerData), ...(paid ? [[entitlementSlot, subscription]] : [])].map(
    ([slot, value]) => [keyOf(slot, FIRST_GENERATION), encodeStored(slot.codec, value)],
  );
}
