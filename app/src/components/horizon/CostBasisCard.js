import { describeCostBasis } from '@dog-app/domain/horizon/costBasis';

import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { ChoiceField } from '../form/Choices';

// No dog has this id, so choosing it leaves the breed's figure.
const TYPICAL = 'typical';

export function CostBasisCard({ bases, basis, currency, onChoose }) {
  const options = {
    ...Object.fromEntries(bases.map(({ dog }) => [dog.id, dog.name])),
    [TYPICAL]: 'Breed figure',
  };
  return (
    <Card title="Cost figure">
      <Text variant="small">
        {describeCostBasis(basis, { couldRebase: bases.length > 0, currency })}
      </Text>
      {bases.length > 0 && (
        <ChoiceField
          label="Base the cost on"
          options={options}
          value={basis?.dog.id ?? TYPICAL}
          onChange={onChoose}
        />
      )}
    </Card>
  );
}
