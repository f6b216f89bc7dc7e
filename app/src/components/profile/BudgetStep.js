import { formatMoney } from '@dog-app/domain/money/currencies';
import { suggestBudgets } from '@dog-app/domain/profile/answers';

import { useDogs } from '../../store/dogs';
import { useProfile } from '../../store/profile';
import { RatesNote } from '../breed/RatesNote';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { CurrencyField } from '../form/CurrencyField';
import { TextField } from '../form/TextField';

export function BudgetStep({ answers: { budgetYear, currency }, answer, errors, onSubmit }) {
  const profile = useProfile();
  const dogs = useDogs();
  // Once amounts may be stored, Settings changes the currency, since it asks about converting them.
  const mayHoldAmounts = profile !== null || dogs.length > 0;

  return (
    <>
      <TextField
        label={`Yearly budget (${currency})`}
        inputMode="decimal"
        value={budgetYear}
        error={errors.budgetYear}
        onChange={(text) => answer({ budgetYear: text })}
        onSubmitEditing={onSubmit}
      />
      <Column gap="sm">
        <Text variant="small" muted>
          Not sure? These cover most small dogs, most medium ones, and the largest.
        </Text>
        <Row wrap>
          {suggestBudgets(currency).map((amount) => (
            <Button
              key={amount}
              small
              variant="outline"
              title={formatMoney(amount, currency)}
              onPress={() => answer({ budgetYear: String(amount) })}
            />
          ))}
        </Row>
      </Column>
      {mayHoldAmounts ? (
        <Text variant="small" muted>
          You can change the currency in Settings.
        </Text>
      ) : (
        <CurrencyField value={currency} onChange={(code) => answer({ currency: code })} />
      )}
      <RatesNote currency={currency} />
    </>
  );
}
