import { summarizeFit } from '@dog-app/domain/horizon/describe';
import { projectHorizon } from '@dog-app/domain/horizon/project';
import { DIMENSIONS } from '@dog-app/domain/matching/dimensions';
import { describeBuild, describeRanges } from '@dog-app/domain/matching/facts';
import { scoreBreed } from '@dog-app/domain/matching/score';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLifeChanges } from '../../store/lifeChanges';
import { useUnits } from '../../store/units';
import { colors } from '../../styles/theme';
import { RatesNote } from '../breed/RatesNote';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Table } from '../common/Table';
import { Text } from '../common/Text';
import { FitShape, SHAPE_LOOKS } from '../matches/FitShape';

function ShapeKey({ name, look: { color, dash, mark, words }, isFilled }) {
  return (
    <Row>
      <View accessible role="img" aria-label={words}>
        <Svg width={56} height={20}>
          <Path d="M0 11H56" stroke={color} strokeWidth={2} strokeDasharray={dash} />
          <Path
            d={`M28 11${mark}`}
            stroke={color}
            strokeWidth={1.5}
            fill={isFilled ? color : colors.card}
          />
        </Svg>
      </View>
      <Text style={styles.name}>{name}</Text>
    </Row>
  );
}

export function Comparison({ breeds, profile }) {
  const lifeChanges = useLifeChanges();
  const { currency, weightUnit } = useUnits();
  const matches = breeds.map((breed) => scoreBreed(breed, profile));
  const ranges = breeds.map((breed) => describeRanges(breed, currency));

  const rows = [
    ['Total score', ...matches.map(({ total }) => total)],
    [
      'Horizon',
      ...breeds.map((breed) => summarizeFit(projectHorizon(breed, profile, lifeChanges))),
    ],
    ...DIMENSIONS.map(({ key, label }) => [label, ...matches.map(({ dims }) => dims[key])]),
  ];
  const factRows = [
    ['Size', ...breeds.map((breed) => describeBuild(breed, weightUnit))],
    ...Object.entries(ranges[0]).map(([key, { label }]) => [
      label,
      ...ranges.map((range) => range[key].text),
    ]),
    ['Health', ...breeds.map(({ healthFlag }) => healthFlag ?? 'No flag')],
  ];
  const head = ['Breed', ...breeds.map(({ name }) => name)];

  return (
    <>
      <Card>
        <FitShape
          label="The breeds’ seven scores as overlaid shapes. The table below lists them."
          matches={matches}
        />
        <Column gap="xs">
          {breeds.map(({ id, name }, index) => (
            <ShapeKey key={id} name={name} look={SHAPE_LOOKS[index]} isFilled={index === 0} />
          ))}
        </Column>
      </Card>
      <Card title="Scores">
        <Table label="Scores" head={head} rows={rows} />
      </Card>
      <Card title="Typical ranges">
        <Table dense label="Typical ranges" head={head} rows={factRows} firstColumnShare={0.9} />
        <RatesNote currency={currency} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
