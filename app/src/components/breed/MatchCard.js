import { describeTotal } from '@dog-app/domain/matching/verdict';

import { colors } from '../../styles/theme';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Heading, Text } from '../common/Text';
import { FitShape } from '../matches/FitShape';
import { Reasons } from '../matches/Reasons';

export function MatchCard({ match }) {
  return (
    <Card>
      <Row spread>
        <Column fill gap="none">
          <Heading>{describeTotal(match)}</Heading>
          <Text variant="small" muted>
            The fuller the shape, the better the fit.
          </Text>
        </Column>
        <Text muted variant="small">
          <Text variant="figure" color={colors.oliveDark}>
            {match.total}
          </Text>{' '}
          / 100
        </Text>
      </Row>
      <FitShape label="The seven scores as one shape. They are listed next." matches={[match]} />
      <Reasons match={match} />
    </Card>
  );
}
