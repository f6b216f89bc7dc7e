import { describeHorizon } from '@dog-app/domain/horizon/describe';
import { mdiAutoFix } from '@mdi/js';

import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

/** The verdict with its fix, or what the fix would change while it is being previewed. */
export function HorizonBanner({ projection, preview, spentOn, currency, onTogglePreview }) {
  const { fits, title, detail, fix, later } = describeHorizon(projection, currency);

  return (
    <Column gap="sm" role="status">
      <Notice
        tone={preview ? 'info' : fits ? 'good' : 'warning'}
        title={preview ? `With this fix: ${describeHorizon(preview, currency).title}` : title}
        message={preview ? 'This is only a preview. Your profile has not changed.' : detail}
      >
        {spentOn && (
          <Text variant="small">
            The cost is what you spend on {spentOn.name}, not the breed’s figure.
          </Text>
        )}
        {fix && <Text variant="smallStrong">{fix}.</Text>}
        {!preview &&
          later.map((sentence) => (
            <Text key={sentence} variant="small">
              {sentence}
            </Text>
          ))}
        {fix && (
          <Button
            small
            variant="outline"
            icon={preview ? undefined : mdiAutoFix}
            title={preview ? 'Stop preview' : 'Try this fix'}
            onPress={onTogglePreview}
          />
        )}
      </Notice>
      {projection.warnings.map(({ key, label, year, score, reason }) => (
        <Notice
          key={key}
          tone="warning"
          title={`${label} falls to ${score} in year ${year}`}
          message={`${reason}.`}
        />
      ))}
    </Column>
  );
}
