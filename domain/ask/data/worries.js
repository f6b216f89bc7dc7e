import { ATE, BELLY, DIARRHOEA, LISTLESS, NOT, VOMIT } from './synonyms.js';

// No list of sayings is complete. So troubles that are no emergency alone also earn points, and
// enough of them together raise the alarm.

/** The points at which worries raise the alarm. */
export const ALARMING_POINTS = 4;

/** The points at which a question that fits no topic is safer sent to a vet. */
export const WORRYING_POINTS = 2;

/** Each kind of trouble, counted once. */
export const WORRIES = [
  {
    points: 2,
    cues: `${LISTLESS}|dazed|glazed|glassy|vacant|staring_at_nothing|staring_into|spaced_out|
        rag_doll|ragdoll|jelly,
      not respond|responding|react, not know|recognise|recognize me|us|who|where`,
  },
  { points: 2, cues: 'wobbly|wobble|stumble|sway|unsteady|confused|balance|falling|pupils' },
  {
    points: 2,
    cues: `twitch|tremble|shaking|shook|shiver|jerk|spasm|rigid|episode|paddling|chattering|
      chomping`,
  },
  { points: 2, cues: 'drool|dribbling|salivate|slobbering, foam|froth & mouth|lips|jaw' },
  { points: 2, cues: 'gag|retch|heave|wheeze|raspy|rasp|gurgle|rattle, is|really struggling' },
  { points: 2, cues: `${VOMIT}, is|feel|seem sick` },
  { points: 2, cues: 'swollen|swell|puffy|bloated' },
  {
    points: 2,
    cues: `yelp|scream|groan|moan|squeal|cry_out|crying_in|hunched|praying_position|agony,
      in pain, ${BELLY} ~ hurt|painful|tender|sore`,
  },
  {
    points: 2,
    cues: `fell|fallen|dropped_his|dropped_the|injured|injury|crashed|slammed|wedged|trapped|
      stuck_in|bitten|bandage|slipped_off|bounced|smashed|ripped_his|torn_his|caught_his|stood_on|
      stepped_on|trod_on|concrete|barbed`,
  },
  { points: 2, cues: 'cold_to|feel_cold|ice_cold|freezing_cold|boiling|burning|fever' },
  {
    points: 2,
    cues: `urgent|urgently|asap|panicking|frantic|please_help|help_me|quick_help,
      something .. wrong`,
  },
  { points: 1, cues: `${DIARRHOEA}` },
  { points: 1, cues: 'pant|gulp' },
  { points: 1, cues: 'weird|strange|funny|horrible|awful|odd noise|sound' },
  {
    points: 1,
    cues: `pace|restless|distressed|whimper|crying, ${NOT} settle|lie_down|lay_down|comfortable`,
  },
  { points: 1, cues: `${NOT} eat|drink, off food` },
  { points: 1, cues: `${NOT} walk|move|put|jump|use, on_his_side|all_over` },
  { points: 1, cues: `${ATE}|got_into|licked|missing|vanished` },
  {
    points: -1,
    cues: `seem|is|act|otherwise|totally fine|ok|happy|bright|playing,
      normal|normally|once|always|sometimes`,
  },
  { points: 1, cues: 'act|acting|behave|seem|walk strange|weird|odd|funny|off, not right|himself' },
  {
    points: 1,
    cues: 'suddenly|sudden|out_of_nowhere|worse|and_now|right_now|minutes_ago|mins_ago',
  },
];

/** Everyday causes of the same troubles. */
export const EVERYDAY_CAUSES = `firework|thunder|thunderstorm|storm|groomer|alone|at_the_vet|
    asleep|his_sleep|dream|in_the_car|car_ride|car_sick|carsick|car_journey|travel|excited|
    nervous,
  shake|shaking head`;

/** First aid where nothing more is known. */
export const WORRY_ADVICE =
  'I can’t tell how serious this is, and a vet can by phone. Keep your dog quiet, note when it began and anything that they could have eaten, and give no medicines.';
