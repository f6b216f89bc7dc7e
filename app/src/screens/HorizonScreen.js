import { breedById } from '@dog-app/domain/data/breeds';
import { suggestFix } from '@dog-app/domain/horizon/fix';
import { projectHorizon } from '@dog-app/domain/horizon/project';
import { scoreBreed } from '@dog-app/domain/matching/score';
import { useState } from 'react';

import { RatesNote } from '../components/breed/RatesNote';
import { Disclaimer } from '../components/common/Disclaimer';
import { Row } from '../components/common/Layout';
import { MissingScreen } from '../components/common/MissingScreen';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { CostBasisCard } from '../components/horizon/CostBasisCard';
import { HorizonBanner } from '../components/horizon/HorizonBanner';
import { HorizonChart } from '../components/horizon/HorizonChart';
import { LastingBreeds } from '../components/horizon/LastingBreeds';
import { LifeChanges } from '../components/horizon/LifeChanges';
import { DealBreakers } from '../components/matches/MatchBadges';
import { UpgradePrompt } from '../components/paywall/UpgradePrompt';
import { ProfilePrompt } from '../components/profile/ProfilePrompt';
import { useCostBasis } from '../hooks/useCostBasis';
import { useAccess } from '../store/billing';
import { useLifeChanges } from '../store/lifeChanges';
import { useProfile } from '../store/profile';

function Outlook({ breed, profile, dogId, onChooseDog }) {
  const lifeChanges = useLifeChanges();
  const { isPaid, rebasedCost, lastHorizonYear: lastYear } = useAccess();
  const { isLoading, bases, basis } = useCostBasis(breed.id, dogId);
  // A preview belongs to the life changes that it was made for, and ends when they do.
  const [previewed, setPreviewed] = useState(null);
  if (isLoading) return null;

  const { currency } = profile;
  const project = (changes) =>
    projectHorizon(breed, profile, changes, { yearlyCost: basis?.yearlyCost, lastYear });
  const projection = project(lifeChanges);
  const fix = suggestFix(projection);
  const preview = fix && previewed === lifeChanges ? project([...lifeChanges, fix]) : null;

  return (
    <>
      <Row wrap spread>
        <Text variant="headline">{breed.name}</Text>
        <DealBreakers match={scoreBreed(breed, profile)} />
      </Row>
      <HorizonBanner
        projection={projection}
        preview={preview}
        currency={currency}
        onTogglePreview={() => setPreviewed(preview ? null : lifeChanges)}
      />
      <HorizonChart
        projection={projection}
        preview={preview}
        lifeChanges={lifeChanges}
        currency={currency}
      />
      {!isPaid && (
        <UpgradePrompt
          title="See the whole twelve years"
          message="A subscription shows the rest of the dog’s life, and can base the cost on your real spending."
        />
      )}
      <LifeChanges lifeChanges={lifeChanges} profile={profile} lastYear={lastYear} />
      {isPaid && fix && (
        <LastingBreeds breedId={breed.id} profile={profile} lifeChanges={lifeChanges} />
      )}
      {rebasedCost && (
        <CostBasisCard bases={bases} basis={basis} currency={currency} onChoose={onChooseDog} />
      )}
      {!basis && <RatesNote currency={currency} />}
      <Disclaimer detail="Breed figures are typical ranges, and any one dog can fall outside them." />
    </>
  );
}

export function HorizonScreen({ navigation, route: { params } }) {
  const breed = breedById(params.breedId);
  const profile = useProfile();
  if (!breed) return <MissingScreen message="This breed is not in the library." />;

  return (
    <Screen back title="Horizon">
      {profile ? (
        <Outlook
          breed={breed}
          profile={profile}
          dogId={params.dogId}
          onChooseDog={(dogId) => navigation.setParams({ dogId })}
        />
      ) : (
        <ProfilePrompt message="The Horizon weighs a dog’s needs against your time and budget, so it needs your week first." />
      )}
    </Screen>
  );
}
