import { describeRanges } from '@dog-app/domain/matching/facts';
import { searchBreeds } from '@dog-app/domain/matching/search';
import { countOf } from '@dog-app/domain/text/words';
import { mdiClose, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BreedLink } from '../components/breed/BreedLink';
import { Button, IconButton } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { EntryList } from '../components/common/EntryList';
import { Column, Row } from '../components/common/Layout';
import { Screen } from '../components/common/Screen';
import { Heading, Text } from '../components/common/Text';
import { TextBox } from '../components/form/TextField';
import { space } from '../styles/theme';

export function LibraryScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const found = searchBreeds(query);
  const isSearching = query.trim() !== '';

  const renderRow = (breed, index) => (
    <Column gap="sm">
      {!isSearching && breed.isMix !== found[index - 1]?.isMix && (
        <Heading style={index > 0 && styles.laterHeading}>
          {breed.isMix ? 'Mixed breeds' : 'Pure breeds'}
        </Heading>
      )}
      <BreedLink
        breed={breed}
        detail={describeRanges(breed).exercise.text}
        onPress={() => navigation.navigate('Breed', { breedId: breed.id })}
      />
    </Column>
  );

  return (
    <Screen
      title="Library"
      scroll={false}
      action={
        <Text variant="small" muted aria-live="polite">
          {countOf(found.length, 'breed')}
        </Text>
      }
      pinned={
        <Row gap="xs">
          <TextBox
            label="Search breeds"
            placeholder="Search by name or nickname"
            autoCorrect={false}
            enterKeyHint="search"
            value={query}
            onChange={setQuery}
            style={styles.search}
          />
          {query !== '' && (
            <IconButton icon={mdiClose} label="Clear the search" onPress={() => setQuery('')} />
          )}
        </Row>
      }
    >
      <EntryList
        key={query.trim()}
        rows={found}
        renderRow={renderRow}
        windowSize={21}
        keyboardDismissMode="on-drag"
        empty={
          <EmptyState
            icon={mdiMagnify}
            message="No breed by that name is among these 42. A mixed breed of the same size is the nearest guide."
          >
            <Button variant="outline" title="Show all breeds" onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1, minWidth: 0 },
  laterHeading: { marginTop: space.lg },
});
