import { describePractice, describeSince } from '@dog-app/domain/training/describe';
import { sessionsBetween, sumMinutes } from '@dog-app/domain/training/history';
import { focusOf, rungToRefresh } from '@dog-app/domain/training/plan';
import { mdiChevronRight, mdiLightbulbOnOutline, mdiLockOpenVariant, mdiRestore } from '@mdi/js';
import { StyleSheet } from 'react-native';

import { useTimer } from '../../store/training';
import { colors, space } from '../../styles/theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Heading, Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { OneTapButton } from './OneTapButton';
import { PracticeButtons, RunningTimer } from './PracticeControls';
import { SkillEmblem, skillGround } from './SkillEmblem';

function Tip({ icon, words, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.tip}>
      <Icon path={icon} size={20} />
      <Text variant="small" style={styles.fill}>
        {words}
      </Text>
      <Icon path={mdiChevronRight} size={20} />
    </Touchable>
  );
}

function Focus({ skill, onPress }) {
  return (
    <Touchable
      label={`How to teach ${skill.name}. ${skill.goal}`}
      onPress={onPress}
      style={styles.focus}
    >
      <SkillEmblem skill={skill} />
      <Column fill gap="none">
        <Text variant="headline" color={colors.oliveDark}>
          {skill.name}
        </Text>
        <Text variant="small">{skill.goal}</Text>
        <Row gap="none">
          <Text variant="smallStrong" color={colors.good}>
            How to teach it
          </Text>
          <Icon path={mdiChevronRight} size={18} color={colors.good} />
        </Row>
      </Column>
    </Touchable>
  );
}

export function TodayCard({ dog, training, editor, onOpenSkill, style }) {
  const { sessions, ladder, today } = training;
  const timer = useTimer(dog.id);
  const { skill, stalled, sessionCount, unlockedBy } = focusOf(ladder);
  const refresh = rungToRefresh(ladder, today);
  const done = sessionsBetween(sessions, today, today);
  const place = ladder.current ? `Step ${skill.order} of ${ladder.rungs.length}` : 'All mastered';

  return (
    <Card style={[styles.card, style]}>
      <Row spread wrap>
        <Heading variant="smallStrong" color={colors.good}>
          Today · {place}
        </Heading>
        <Text variant="small" muted>
          {done.length > 0
            ? describePractice(done.length, sumMinutes(done))
            : `About ${skill.minutes} min`}
        </Text>
      </Row>
      <Focus skill={skill} onPress={() => onOpenSkill(skill)} />
      {timer ? (
        <RunningTimer timer={timer} editor={editor} />
      ) : (
        <Column gap="sm">
          <OneTapButton dog={dog} training={training} />
          <PracticeButtons dog={dog} skill={skill} editor={editor} />
        </Column>
      )}
      <Column gap="none">
        {unlockedBy && sessionCount === 0 && (
          <Tip
            icon={mdiLockOpenVariant}
            words={`“${unlockedBy.name}” is mastered, so “${skill.name}” is unlocked.`}
            onPress={() => onOpenSkill(skill)}
          />
        )}
        {stalled && (
          <Tip
            icon={mdiLightbulbOnOutline}
            words={`Stuck on “${skill.name}”? There is an easier step.`}
            onPress={() => onOpenSkill(skill)}
          />
        )}
        {refresh && (
          <Tip
            icon={mdiRestore}
            words={`Refresh “${refresh.skill.name}”: last practised ${describeSince(refresh.lastOn, today)}`}
            onPress={() => onOpenSkill(refresh.skill)}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: space.md,
    paddingBottom: space.xs,
    ...skillGround,
  },
  focus: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.oliveSoft,
  },
  fill: { flex: 1, paddingVertical: space.xs },
});
