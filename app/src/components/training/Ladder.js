import { formatDay } from '@dog-app/domain/calendar/format';
import { describePractice } from '@dog-app/domain/training/describe';
import { mdiCheckBold, mdiChevronRight, mdiLockOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../styles/theme';
import { Card, cardFrame, SectionHeading } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Emblem } from './Emblem';
import { SKILL_ICONS } from './icons';
import { describeClimb } from './LadderBar';
import { Pop } from './Pop';

const NODE = 36;

function describeStanding({ status, masteredOn, unlockedBy, sessionCount, totalMinutes }) {
  if (status === 'mastered') return `Mastered ${formatDay(masteredOn)}`;
  if (status === 'locked') return `Master “${unlockedBy.name}” to unlock`;
  return sessionCount > 0 ? describePractice(sessionCount, totalMinutes) : 'Ready to start';
}

function Node({ status, order }) {
  if (status === 'mastered') {
    return <Emblem size={NODE} icon={mdiCheckBold} color={colors.onOlive} ground={colors.olive} />;
  }
  if (status === 'locked') {
    return <Emblem size={NODE} icon={mdiLockOutline} color={colors.controlOutline} />;
  }
  return (
    <Emblem size={NODE} ground={colors.card} ring={colors.olive}>
      <Text variant="bodyStrong" color={colors.oliveDark}>
        {order}
      </Text>
    </Emblem>
  );
}

/** Half of the path between two rungs: solid once the earlier one is mastered. */
function Trail({ from, to }) {
  const look = from?.status === 'mastered' ? styles.walked : styles.ahead;
  return <View style={[styles.trail, from && to && look]} />;
}

function Rung({ rung, previous, next, onPress }) {
  const { skill, status } = rung;
  const isCurrent = status === 'current';
  const detail = `${isCurrent ? 'Learning now · ' : ''}${describeStanding(rung)}`;
  return (
    <Touchable
      label={`Step ${skill.order}, ${skill.name}. ${status === 'locked' ? 'Locked. ' : ''}${detail}`}
      onPress={onPress}
      style={[styles.rung, isCurrent && styles.current]}
    >
      <View style={styles.path}>
        <Trail from={previous} to={rung} />
        <Pop value={status}>
          <Node status={status} order={skill.order} />
        </Pop>
        <Trail from={rung} to={next} />
      </View>
      <Column fill gap="none" style={isCurrent ? styles.currentWords : styles.words}>
        <Text variant={isCurrent ? 'name' : 'bodyStrong'} muted={status === 'locked'}>
          {skill.name}
        </Text>
        <Text variant="small" color={colors.good} muted={!isCurrent}>
          {detail}
        </Text>
      </Column>
      <Icon path={mdiChevronRight} size={20} color={colors.controlOutline} />
    </Touchable>
  );
}

function EverydayTile({ standing, onPress }) {
  const { skill } = standing;
  const detail = describeStanding(standing);
  return (
    <Touchable
      label={`${skill.name}. ${detail}`}
      onPress={onPress}
      style={[cardFrame, styles.tile]}
    >
      <Emblem icon={SKILL_ICONS[skill.id]} size={40} ground={colors.goodTint} />
      <Column gap="none">
        <Text variant="bodyStrong">{skill.name}</Text>
        <Text variant="small" muted>
          {detail}
        </Text>
      </Column>
    </Touchable>
  );
}

export function Ladder({ ladder, onOpenSkill }) {
  const { rungs, everyday } = ladder;
  return (
    <>
      <Card title={describeClimb(ladder)}>
        <View style={styles.rungs}>
          {rungs.map((rung, index) => (
            <Rung
              key={rung.skill.id}
              rung={rung}
              previous={rungs[index - 1]}
              next={rungs[index + 1]}
              onPress={() => onOpenSkill(rung.skill)}
            />
          ))}
        </View>
      </Card>
      <Column gap="none">
        <SectionHeading title="Everyday skills" />
        <Text variant="small" muted>
          Always open, and they count for the streak.
        </Text>
      </Column>
      <Row wrap style={styles.tiles}>
        {everyday.map((standing) => (
          <EverydayTile
            key={standing.skill.id}
            standing={standing}
            onPress={() => onOpenSkill(standing.skill)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  rungs: { marginHorizontal: -space.sm },
  rung: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
  },
  current: { backgroundColor: colors.goodTint },
  path: { alignSelf: 'stretch', alignItems: 'center' },
  trail: { flex: 1 },
  walked: { width: 4, backgroundColor: colors.olive },
  ahead: { width: 2, backgroundColor: colors.oliveSoft },
  words: { paddingVertical: 10 },
  currentWords: { paddingVertical: space.lg },
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '31%',
    minWidth: 136,
    alignItems: 'flex-start',
    justifyContent: 'flex-start',
    gap: space.sm,
    padding: space.md,
  },
});
