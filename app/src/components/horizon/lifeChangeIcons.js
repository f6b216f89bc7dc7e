import {
  mdiAirplane,
  mdiBabyCarriage,
  mdiBeach,
  mdiHomeSwitchOutline,
  mdiStarOutline,
} from '@mdi/js';

export const LIFE_CHANGE_ICONS = {
  baby: mdiBabyCarriage,
  move: mdiHomeSwitchOutline,
  travel: mdiAirplane,
  retirement: mdiBeach,
  other: mdiStarOutline,
};
