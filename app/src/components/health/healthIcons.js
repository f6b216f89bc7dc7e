import { mdiNeedle, mdiPill, mdiScaleBathroom, mdiStethoscope } from '@mdi/js';

export const HEALTH_ICONS = {
  vaccination: mdiNeedle,
  vetVisit: mdiStethoscope,
  medication: mdiPill,
  weight: mdiScaleBathroom,
};
