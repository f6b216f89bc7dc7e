import { breedById } from '@dog-app/domain/data/breeds';
import { describeBuild } from '@dog-app/domain/matching/facts';
import { isUnlocked } from '@dog-app/domain/matching/listing';
import { scoreBreed } from '@dog-app/domain/matching/score';
import { mdiChartTimelineVariant, mdiCompareHorizontal, mdiLockOutline } from '@mdi/js';

import { BreedFacts } from '../components/breed/BreedFacts';
import { MatchCard } from '../components/breed/MatchCard';
import { RiskCheck } from '../components/breed/RiskCheck';
import { SizePicture } from '../components/breed/SizePicture';
import { Badge } from '../components/common/Badge';
import { Button } from '../components/common/Button';
import { Disclaimer } from '../components/common/Disclaimer';
import { Column, Row } from '../components/common/Layout';
import { MissingScreen } from '../components/common/MissingScreen';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { MarkButtons } from '../components/matches/MarkButtons';
import { DealBreakers, HealthFlag } from '../components/matches/MatchBadges';
import { UpgradePrompt } from '../components/paywall/UpgradePrompt';
import { ProfilePrompt } from '../components/profile/ProfilePrompt';
import { useAction } from '../hooks/useAction';
import { useRanking } from '../hooks/useRanking';
import { useAccess } from '../store/billing';
import { addToComparison } from '../store/comparison';
import { useMark } from '../store/marks';
import { useProfile } from '../store/profile';
import { useUnits } from '../store/units';

export function BreedScreen({ navigation, route }) {
  const { breedId } = route.params;
  const breed = breedById(breedId);
  const profile = useProfile();
  const ranked = useRanking(profile);
  const access = useAccess();
  const mark = useMark(breedId);
  const { currency, weightUnit } = useUnits();

  const [compare] = useAction(async () => {
    if (access.compare) await addToComparison(breedId);
    navigation.navigate(access.compare ? 'Compare' : 'Paywall');
  });

  if (!breed) return <MissingScreen message="This breed is not in the library." />;
  const match = profile && scoreBreed(breed, profile);

  return (
    <Screen
      back
      title={breed.name}
      action={match && <MarkButtons iconsOnly breed={breed} mark={mark} />}
    >
      <Column gap="sm">
        <Row gap="md">
          <SizePicture size={breed.size} large />
          <Column fill>
            <Text>{breed.summary}</Text>
          </Column>
        </Row>
        <Row wrap gap="xs">
          <Badge text={describeBuild(breed, weightUnit)} />
          {match && <DealBreakers match={match} />}
          <HealthFlag breed={breed} />
        </Row>
      </Column>
      {match ? (
        <>
          <Row wrap gap="md">
            <Button
              fill
              icon={mdiChartTimelineVariant}
              title="Horizon"
              onPress={() => navigation.navigate('Horizon', { breedId })}
            />
            <Button
              fill
              variant="outline"
              icon={access.compare ? mdiCompareHorizontal : mdiLockOutline}
              title="Compare"
              onPress={compare}
            />
          </Row>
          {isUnlocked(breedId, ranked, access) ? (
            <MatchCard match={match} />
          ) : (
            <UpgradePrompt
              title="See this breed’s score"
              message="The total and all seven reasons are free for your top three. A subscription opens the rest."
            />
          )}
          <RiskCheck breed={breed} match={match} />
        </>
      ) : (
        <ProfilePrompt message="Describe your week to see how this breed fits it, and its risk check." />
      )}
      <BreedFacts breed={breed} currency={currency} />
      <Disclaimer aboutBreeds />
    </Screen>
  );
}
