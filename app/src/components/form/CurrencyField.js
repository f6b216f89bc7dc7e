import { currencies } from '@dog-app/domain/money/currencies';

import { SelectField } from './SelectField';

const OPTIONS = Object.fromEntries(
  Object.entries(currencies).map(([code, { name }]) => [code, `${code} · ${name}`]),
);

export function CurrencyField(props) {
  return <SelectField label="Currency" options={OPTIONS} {...props} />;
}
