import { breedById } from '@dog-app/domain/data/breeds';
import { describeAge } from '@dog-app/domain/dogs/age';
import { mdiChevronRight, mdiFire, mdiPaw, mdiPencilOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../store/clock';
import { useTraining } from '../../store/training';
import { colors, space } from '../../styles/theme';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/Button';
import { cardFrame } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Emblem } from '../training/Emblem';
import { LadderBar } from '../training/LadderBar';

const LONG_NAME = 10;

function TrainingSummary({ training: { streak, ladder } }) {
  const next = ladder.current ? `Learning: ${ladder.current.skill.name}` : 'Ladder complete';
  return (
    <Column gap="sm" style={styles.training}>
      <Row>
        <Row fill wrap spread>
          <Badge
            icon={mdiFire}
            tone={streak.current > 0 ? 'warning' : 'neutral'}
            text={`${streak.current}-day streak${streak.trainedToday ? ' · done today' : ''}`}
          />
          <Text variant="small" muted>
            {next}
          </Text>
        </Row>
        <Icon path={mdiChevronRight} size={20} />
      </Row>
      <LadderBar ladder={ladder} />
    </Column>
  );
}

export function DogCard({ dog, onOpen, onEdit }) {
  const today = useToday();
  const training = useTraining(dog.id);
  const breed = breedById(dog.breedId)?.name ?? 'Breed not set';

  return (
    <View style={cardFrame}>
      <Touchable onPress={onOpen} style={styles.card}>
        <Row gap="lg" style={styles.identity}>
          <Emblem icon={mdiPaw} size={68} ground={colors.goodTint} />
          <Column fill gap="none">
            <Text
              variant={dog.name.length > LONG_NAME ? 'name' : 'headline'}
              color={colors.oliveDark}
            >
              {dog.name}
            </Text>
            <Text variant="small" muted>
              {describeAge(dog.birthDate, today)} · {breed}
            </Text>
          </Column>
        </Row>
        {training && <TrainingSummary training={training} />}
      </Touchable>
      <IconButton
        icon={mdiPencilOutline}
        label={`Edit ${dog.name}`}
        onPress={onEdit}
        style={styles.edit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
  identity: { paddingRight: space.xl + space.sm },
  training: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
  edit: { position: 'absolute', top: space.xs, right: space.xs },
});
