import { mdiLightbulbOnOutline } from '@mdi/js';

import { colors } from '../../styles/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { Emblem } from './Emblem';
import { RESULT_ICONS } from './icons';

function SnagHelp({ skill }) {
  return (
    <>
      <Column gap="xs">
        <Text variant="bodyStrong">{skill.snag}</Text>
        <Text>{skill.fix}</Text>
      </Column>
      <Column gap="xs">
        <Text variant="bodyStrong">An easier step</Text>
        <Text>{skill.easier}</Text>
      </Column>
    </>
  );
}

/** How to teach a skill. After a stall, the snag's fix and the easier step come first. */
export function Lesson({ standing: { skill, status, stalled }, onMastered }) {
  return (
    <>
      {stalled && (
        <Notice
          tone="warning"
          icon={mdiLightbulbOnOutline}
          title="Stuck? That happens to every dog."
          message="The last five sessions were all tries. This is the usual snag:"
        >
          <SnagHelp skill={skill} />
        </Notice>
      )}
      <Card title="How to teach it">
        {skill.steps.map((step, index) => (
          <Row key={step} top gap="md">
            <Emblem size={28} ground={colors.olive}>
              <Text variant="smallStrong" color={colors.onOlive}>
                {index + 1}
              </Text>
            </Emblem>
            <Column fill>
              <Text>{step}</Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Card title="The test for “mastered”">
        <Text>{skill.test}</Text>
        {(status === 'current' || status === 'open') && (
          <Button
            variant="outline"
            icon={RESULT_ICONS.mastered}
            title="Log as mastered"
            onPress={onMastered}
          />
        )}
      </Card>
      {!stalled && (
        <Card title="If you hit a snag">
          <SnagHelp skill={skill} />
        </Card>
      )}
    </>
  );
}
