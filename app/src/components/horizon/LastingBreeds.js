import { breedById } from '@dog-app/domain/data/breeds';
import { findLastingBreeds } from '@dog-app/domain/horizon/alternatives';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { BreedLink } from '../breed/BreedLink';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { Heading, Text } from '../common/Text';

export function LastingBreeds({ breedId, profile, lifeChanges }) {
  const navigation = useNavigation();
  const matches = useMemo(
    () => findLastingBreeds(profile, lifeChanges, breedId),
    [profile, lifeChanges, breedId],
  );
  return (
    <Column gap="sm">
      <Heading>Breeds that fit all 12 years</Heading>
      <Text variant="small" muted>
        With your life changes, at each breed’s typical cost.
      </Text>
      {matches.length === 0 && (
        <EmptyState message="No other breed lasts all twelve years without a deal-breaker, so the fix matters more than the breed." />
      )}
      {matches.map((match) => (
        <BreedLink
          key={match.breedId}
          breed={breedById(match.breedId)}
          detail={`scores ${match.total}`}
          onPress={() => navigation.push('Breed', { breedId: match.breedId })}
        />
      ))}
    </Column>
  );
}
