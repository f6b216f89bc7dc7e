import { BASE_CURRENCY, RATES_DATE } from '@dog-app/domain/money/currencies';

import { Text } from '../common/Text';

export function RatesNote({ currency }) {
  if (currency === BASE_CURRENCY) return null;
  return (
    <Text variant="caption" muted>
      Breed costs are approximate: US prices, converted at the rates of {RATES_DATE}.
    </Text>
  );
}
