// Each table maps a stored value to the words that people see, in the order they are offered.

/** Profile `homeType`. */
export const HOME_TYPES = {
  apartment: 'Apartment',
  houseNoYard: 'House, no yard',
  houseWithYard: 'House with a yard',
};

/** Profile `experience`. */
export const EXPERIENCE_LEVELS = {
  none: 'First dog',
  some: 'Some experience',
  experienced: 'Experienced',
};

/** The profile's household flags. */
export const HOUSEHOLD_MEMBERS = {
  kidsUnder6: 'Children under 6, or expecting',
  kids6plus: 'Children 6 or older',
  otherDogs: 'Other dogs',
  cats: 'Cats',
  allergy: 'Someone with a dog allergy',
};

/** Breed `size`, and the profile's `sizes`. */
export const SIZES = {
  toy: 'Toy',
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
  giant: 'Giant',
};

/** LifeChange `kind`. */
export const LIFE_CHANGE_KINDS = {
  baby: 'Baby',
  move: 'Move',
  travel: 'More travel',
  retirement: 'Retirement',
  other: 'Other change',
};

/** Dog `sex`. */
export const SEXES = { female: 'Female', male: 'Male' };

/** TrainingSession `result`. */
export const SESSION_RESULTS = { tried: 'Tried', progressing: 'Progressing', mastered: 'Mastered' };

/** HealthEntry `type`. */
export const HEALTH_TYPES = {
  vaccination: 'Vaccination',
  vetVisit: 'Vet visit',
  medication: 'Medication',
  weight: 'Weight',
};

/** Expense `category`. */
export const EXPENSE_CATEGORIES = {
  food: 'Food',
  vet: 'Vet',
  grooming: 'Grooming',
  insurance: 'Insurance',
  training: 'Training',
  gear: 'Gear',
  boarding: 'Boarding',
  other: 'Other',
};

/** Reminder `kind`. */
export const REMINDER_KINDS = {
  vaccination: 'Vaccination',
  medication: 'Medication',
  appointment: 'Appointment',
  training: 'Training',
};

/** Reminder `repeat`. */
export const REPEATS = {
  none: 'Does not repeat',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

/** Units in which weight is typed and shown. It is always stored in kilograms. */
export const WEIGHT_UNITS = { kg: 'Kilograms', lb: 'Pounds' };
