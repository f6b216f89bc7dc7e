import { formatDay } from '@dog-app/domain/calendar/format';
import { mdiLockOutline } from '@mdi/js';

import { colors } from '../../styles/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { RESULT_ICONS } from './icons';
import { SkillEmblem, skillGround } from './SkillEmblem';

/** What the skill is for, and where it stands on the ladder. */
export function SkillIntro({ standing, ladder, onOpenSkill }) {
  const { skill, status, masteredOn, unlockedBy } = standing;
  const place = skill.order ? `Step ${skill.order} of ${ladder.rungs.length}` : 'Everyday skill';
  const toCurrent = skill.order && ladder.current && (
    <Button
      small
      variant="outline"
      title={`Learning now: ${ladder.current.skill.name}`}
      onPress={() => onOpenSkill(ladder.current.skill)}
    />
  );

  return (
    <>
      {status === 'locked' && (
        <Notice
          icon={mdiLockOutline}
          title={`Master “${unlockedBy.name}” to unlock this`}
          message="You can read ahead, and log it once it opens."
        >
          {toCurrent}
        </Notice>
      )}
      {status === 'mastered' && (
        <Notice
          tone="warning"
          icon={RESULT_ICONS.mastered}
          title={`Mastered ${formatDay(masteredOn)}`}
          message="A quick go now and then keeps it fresh."
        >
          {toCurrent}
        </Notice>
      )}
      <Card style={skillGround}>
        <Row gap="md">
          <SkillEmblem skill={skill} />
          <Column fill gap="none">
            <Text variant="smallStrong" color={colors.good}>
              {place} · About {skill.minutes} min
            </Text>
            <Text variant="name" color={colors.oliveDark}>
              {skill.goal}
            </Text>
          </Column>
        </Row>
        <Text>
          <Text variant="bodyStrong">Why it matters. </Text>
          {skill.why}
        </Text>
      </Card>
    </>
  );
}
