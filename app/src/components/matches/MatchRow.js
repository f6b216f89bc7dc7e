import { projectHorizon } from '@dog-app/domain/horizon/project';
import { describeBuild } from '@dog-app/domain/matching/facts';
import { scoreBreed } from '@dog-app/domain/matching/score';
import { describeTotal } from '@dog-app/domain/matching/verdict';
import { mdiChartTimelineVariant, mdiLockOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAccess } from '../../store/billing';
import { useLifeChanges } from '../../store/lifeChanges';
import { useProfile } from '../../store/profile';
import { useUnits } from '../../store/units';
import { colors, space } from '../../styles/theme';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { cardFrame } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ShapeThumbnail } from './FitShape';
import { MarkButtons } from './MarkButtons';
import { markWithUndo } from './markWithUndo';
import { DealBreakers, FitOverTime, HealthFlag } from './MatchBadges';
import { Reasons } from './Reasons';
import { SwipeToMark } from './SwipeToMark';

const RANKS_WITH_REASONS = 3;

// Apart from the row, so that a life change redraws only these. They are free on a locked row too.
function RowBadges({ breed }) {
  const profile = useProfile();
  const lifeChanges = useLifeChanges();
  const { lastHorizonYear: lastYear } = useAccess();
  const match = scoreBreed(breed, profile);
  return (
    <Row wrap gap="xs">
      <DealBreakers match={match} />
      <FitOverTime
        match={match}
        projection={projectHorizon(breed, profile, lifeChanges, { lastYear })}
      />
      <HealthFlag breed={breed} />
    </Row>
  );
}

function Summary({ breed, rank, match, onPress }) {
  const { weightUnit } = useUnits();
  const standing = [rank && `No. ${rank}`, match && describeTotal(match)].filter(Boolean);
  const score = match ? [`score ${match.total} out of 100`] : [];
  return (
    <Touchable label={[breed.name, ...standing, ...score].join(', ')} onPress={onPress}>
      <Row gap="md">
        <Column fill gap="none">
          {match && (
            <Text variant="captionStrong" muted>
              {standing.join(' · ')}
            </Text>
          )}
          <Text variant="name">{breed.name}</Text>
          <Text variant="small" muted>
            {describeBuild(breed, weightUnit)}
          </Text>
        </Column>
        {match ? (
          <Row>
            <ShapeThumbnail dims={match.dims} />
            <Text variant="headline" color={colors.oliveDark}>
              {match.total}
            </Text>
          </Row>
        ) : (
          <Badge icon={mdiLockOutline} text="Score locked" />
        )}
      </Row>
    </Touchable>
  );
}

export const MatchRow = memo(function MatchRow({ breed, rank, match, mark }) {
  const navigation = useNavigation();
  const open = (screen) => () => navigation.navigate(screen, { breedId: breed.id });

  return (
    <SwipeToMark onMark={(after) => after !== mark && markWithUndo(breed, mark, after)}>
      <View role="article" aria-label={breed.name} style={cardFrame}>
        {/* The whole card takes a tap; screen readers and the keyboard use the summary. */}
        <Pressable accessible={false} tabIndex={-1} onPress={open('Breed')} style={styles.body}>
          <Summary breed={breed} rank={rank} match={match} onPress={open('Breed')} />
          <RowBadges breed={breed} />
          {rank !== null && rank <= RANKS_WITH_REASONS && <Reasons match={match} />}
        </Pressable>
        <Row spread wrap gap="none" style={styles.actions}>
          <MarkButtons breed={breed} mark={mark} />
          <Button
            small
            variant="plain"
            icon={mdiChartTimelineVariant}
            title="Horizon"
            label={`Horizon for ${breed.name}`}
            onPress={open('Horizon')}
          />
        </Row>
      </View>
    </SwipeToMark>
  );
});

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.lg },
  actions: { paddingHorizontal: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
});
