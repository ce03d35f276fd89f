import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { RateField } from '@/features/currencies/rate-field';
import { useSettings } from '@/features/data/settings-context';
import { formatMoney } from '@/lib/money/format-money';
import { useRegion } from '@/services/region-provider';

import type { FormSheetProps } from './use-transaction-form';
import { validateAmount, validateBaseAmount } from './validate-amount';

export function RateSheet({ form, onClose }: FormSheetProps): ReactNode {
  const region = useRegion();
  const { baseCurrency } = useSettings();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { currency, rateToBase } = form.values;
  const { amountMinor } = validateAmount(form.values, region);
  const { amountMinor: baseAmountMinor, errorMessage } = validateBaseAmount(
    form.values,
    baseCurrency,
    region,
  );

  return (
    <Sheet title="Exchange rate" onClose={onClose}>
      <RateField
        sourceCurrency={currency}
        targetCurrency={baseCurrency}
        initialRate={rateToBase}
        onChange={(rate) => form.setValues({ rateToBase: rate })}
        errorMessage={wasSubmitted ? errorMessage : undefined}
      />
      {amountMinor !== undefined && baseAmountMinor !== undefined ? (
        <Text variant="emphasis">
          {formatMoney(amountMinor, currency, region, { showCode: true })} ={' '}
          {formatMoney(baseAmountMinor, baseCurrency, region)}
        </Text>
      ) : (
        <Text color="content-muted">Tallyslip remembers it for your next {currency} entry.</Text>
      )}
      <Button label="Done" onPress={errorMessage ? () => setWasSubmitted(true) : onClose} />
    </Sheet>
  );
}
