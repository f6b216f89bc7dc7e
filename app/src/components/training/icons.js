import {
  mdiBone,
  mdiCheck,
  mdiDogSide,
  mdiDoorOpen,
  mdiEarHearing,
  mdiEarth,
  mdiFoodDrumstickOffOutline,
  mdiGrass,
  mdiHandBackRightOutline,
  mdiHandHeartOutline,
  mdiHandWaveOutline,
  mdiHomeHeart,
  mdiPartyPopper,
  mdiRug,
  mdiStar,
  mdiTennisBall,
  mdiTimerSand,
  mdiTrendingUp,
  mdiWhistleOutline,
} from '@mdi/js';

// The icon set has only a standing dog. These two are drawn on its 24-point grid to match.
const DOG_SITTING =
  'M17.5 2L13.5 6L16.5 9L17.5 8L18.5 9L20.5 7L17.5 4ZM12.5 7L15.5 10V19H17V21H13.5V15.5L11 19H12.3V21H5L2 18L3 17L5.5 19V15Z';
const DOG_LYING =
  'M19 5.5L15 9.5L18 12.5L19 11.5L20 12.5L22 10.5L19 7.5ZM14 10.5L17 13.5V16H22V18H4V15.5L1 12.5L2 11.5L4.5 14L7 12H12.5Z';

export const SKILL_ICONS = {
  name: mdiEarHearing,
  sit: DOG_SITTING,
  touch: mdiHandBackRightOutline,
  down: DOG_LYING,
  'drop-it': mdiTennisBall,
  stay: mdiTimerSand,
  recall: mdiWhistleOutline,
  'leave-it': mdiFoodDrumstickOffOutline,
  'loose-leash': mdiDogSide,
  'door-wait': mdiDoorOpen,
  greetings: mdiHandWaveOutline,
  mat: mdiRug,
  toilet: mdiGrass,
  biting: mdiBone,
  alone: mdiHomeHeart,
  handling: mdiHandHeartOutline,
  world: mdiEarth,
  free: mdiPartyPopper,
};

export const RESULT_ICONS = { tried: mdiCheck, progressing: mdiTrendingUp, mastered: mdiStar };
