import { formatMoney } from '@dog-app/domain/money/currencies';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../styles/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Heading, Text } from '../common/Text';

const WORDS = {
  yearly: { title: 'Yearly', period: 'a year', tag: 'Best value' },
  monthly: { title: 'Monthly', period: 'a month' },
};

export function PlanCard({
  plan: { id, months, price, currency, trialDays },
  isCurrent,
  busy,
  onChoose,
}) {
  const { title, period, tag } = WORDS[id];
  const terms = [
    months > 1 && `That is ${formatMoney(price / months, currency)} a month.`,
    trialDays > 0 && `The first ${trialDays} days are free.`,
  ];
  const action = trialDays > 0 ? 'Start free trial' : 'Subscribe';

  return (
    <Card style={[styles.card, isCurrent && styles.current]}>
      {tag && (
        <View style={styles.tag}>
          <Text variant="captionStrong" color={colors.onOlive}>
            {tag}
          </Text>
        </View>
      )}
      <Row spread wrap>
        <Heading variant="title">{title}</Heading>
        <Text muted>
          <Text variant="headline" color={colors.olive}>
            {formatMoney(price, currency)}
          </Text>{' '}
          {period}
        </Text>
      </Row>
      {terms.some(Boolean) && (
        <Text variant="small" muted>
          {terms.filter(Boolean).join(' ')}
        </Text>
      )}
      {isCurrent ? (
        <Button disabled title="Your plan" />
      ) : (
        <Button
          variant={tag ? 'solid' : 'outline'}
          title={action}
          label={`${action}: ${title}`}
          busy={busy}
          onPress={onChoose}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 280, justifyContent: 'space-between' },
  current: { borderWidth: 2, borderColor: colors.olive },
  tag: {
    position: 'absolute',
    top: -12,
    right: space.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.olive,
    borderRadius: radius.round,
  },
});
