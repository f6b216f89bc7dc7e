import { summarizeFit } from '@dog-app/domain/horizon/describe';
import { failingDimensions } from '@dog-app/domain/matching/dimensions';
import { joinWords } from '@dog-app/domain/text/words';
import {
  mdiAlertOutline,
  mdiCalendarAlertOutline,
  mdiCalendarCheckOutline,
  mdiMedicalBag,
} from '@mdi/js';

import { Badge } from '../common/Badge';

export function HealthFlag({ breed: { healthFlag } }) {
  return healthFlag ? <Badge tone="warning" icon={mdiMedicalBag} text={healthFlag} /> : null;
}

export function DealBreakers({ match }) {
  const names = failingDimensions(match).map(({ label }) => label.toLowerCase());
  if (names.length === 0) return null;
  const text = `Deal-breaker${names.length > 1 ? 's' : ''}: ${joinWords(names)}`;
  return <Badge tone="error" icon={mdiAlertOutline} text={text} />;
}

/** A fit over the years is no cause for green while there is a deal-breaker today. */
export function FitOverTime({ projection, match }) {
  const fits = projection.breakYear === null;
  const toneOfFit = failingDimensions(match).length === 0 ? 'good' : 'neutral';
  return (
    <Badge
      tone={fits ? toneOfFit : 'warning'}
      icon={fits ? mdiCalendarCheckOutline : mdiCalendarAlertOutline}
      text={summarizeFit(projection)}
    />
  );
}
