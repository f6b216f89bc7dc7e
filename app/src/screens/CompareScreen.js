import { breedById } from '@dog-app/domain/data/breeds';
import { mdiCompareHorizontal } from '@mdi/js';
import { useState } from 'react';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Row } from '../components/common/Layout';
import { Screen } from '../components/common/Screen';
import { Comparison } from '../components/compare/Comparison';
import { Chip } from '../components/form/Choices';
import { Field } from '../components/form/Field';
import { UpgradePrompt } from '../components/paywall/UpgradePrompt';
import { ProfilePrompt } from '../components/profile/ProfilePrompt';
import { useAccess } from '../store/billing';
import { addToComparison, removeFromComparison, useComparedBreeds } from '../store/comparison';
import { useMarks } from '../store/marks';
import { useProfile } from '../store/profile';

const toBreeds = (breedIds) => breedIds.map(breedById).filter(Boolean);

function BreedChooser({ saved, comparedIds }) {
  const [refusal, setRefusal] = useState(null);

  function toggle(id) {
    setRefusal(null);
    (comparedIds.includes(id) ? removeFromComparison : addToComparison)(id).catch(setRefusal);
  }

  return (
    <Field label="Your saved breeds" error={refusal?.message}>
      <Row wrap role="group" aria-label="Your saved breeds">
        {saved.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            title={name}
            checked={comparedIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Row>
    </Field>
  );
}

function SavedBreedsCompared({ profile, onFindMore }) {
  const comparedIds = useComparedBreeds();
  const savedIds = useMarks()
    .filter(({ state }) => state === 'saved')
    .map(({ breedId }) => breedId);
  if (!comparedIds) return null;

  const saved = toBreeds(savedIds.sort());
  const compared = toBreeds(comparedIds);
  return (
    <>
      {saved.length > 0 && <BreedChooser saved={saved} comparedIds={comparedIds} />}
      {compared.length > 1 ? (
        <Comparison breeds={compared} profile={profile} />
      ) : (
        <EmptyState
          icon={mdiCompareHorizontal}
          message="Choose two or three saved breeds to see them side by side."
        >
          <Button variant="outline" title="Find more to save" onPress={onFindMore} />
        </EmptyState>
      )}
    </>
  );
}

export function CompareScreen({ navigation }) {
  const { compare } = useAccess();
  const profile = useProfile();
  return (
    <Screen back title="Compare">
      {!compare && (
        <UpgradePrompt
          title="Compare breeds side by side"
          message="A subscription overlays up to three saved breeds, with their scores, ranges and break years."
        />
      )}
      {compare && !profile && (
        <ProfilePrompt message="Describe your week to compare how breeds fit it." />
      )}
      {compare && profile && (
        <SavedBreedsCompared
          profile={profile}
          onFindMore={() => navigation.popTo('Tabs', { screen: 'Matches' })}
        />
      )}
    </Screen>
  );
}
