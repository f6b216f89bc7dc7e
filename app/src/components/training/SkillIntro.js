import { formatDay } from '@dog-app/domain/calendar/format';
import { mdiLockOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';

import { colors } from '../../styles/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { Emblem } from './Emblem';
import { RESULT_ICONS, SKILL_ICONS } from './icons';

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
          title={`Master ${unlockedBy.name} to unlock this`}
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
      <Card style={styles.card}>
        <Row gap="md">
          <Emblem
            icon={SKILL_ICONS[skill.id]}
            size={56}
            ground={colors.card}
            ring={colors.oliveSoft}
          />
          <Column fill gap="none">
            <Text variant="smallStrong" color={colors.good}>
              {place} · About {skill.minutes} min
            </Text>
            <Text variant="name" color={colors.oliveDark}>
              {skill.goal}
            </Text>
          </Column>
        </Row>
        <Text>{skill.why}</Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.goodTint, borderColor: colors.oliveSoft },
});
