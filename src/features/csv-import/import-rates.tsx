import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { CurrencyTile } from '@/features/currencies/currency-tile';
import { RateField } from '@/features/currencies/rate-field';
import { useSettings } from '@/features/data/settings-context';
import { validateBaseAmount } from '@/features/transaction-form/validate-amount';
import { getCurrency } from '@/lib/money/currencies';
import { formatDecimal, formatMoney } from '@/lib/money/format-money';
import { convertToDecimal } from '@/lib/money/minor-units';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';

import type { ImportRates } from './plan-import';
import type { RateRequirement } from './summarize-import';

interface RateSectionProps {
  requirements: readonly RateRequirement[];
  rates: ImportRates;
  onEdit: (requirement: RateRequirement) => void;
}

interface ImportRateSheetProps {
  requirement: RateRequirement;
  initialRate: string | null;
  onSubmit: (rateToBase: string) => void;
  onClose: () => void;
}

export function RateSection({ requirements, rates, onEdit }: RateSectionProps): ReactNode {
  const region = useRegion();
  const { baseCurrency } = useSettings();
  if (requirements.length === 0) return null;

  return (
    <Section title="Exchange rates">
      <RowGroup inset="tile">
        {requirements.map((requirement) => {
          const { currency, transactionCount } = requirement;
          const rate = rates[currency];
          return (
            <ListRow
              key={currency}
              leading={<CurrencyTile currency={currency} />}
              title={getCurrency(currency).name}
              subtitle={formatCount(transactionCount, 'entry', region)}
              trailing={
                <Text variant="label" color={rate ? 'content' : 'success-content'}>
                  {rate ? `${formatDecimal(rate, region)} ${baseCurrency}` : 'Add rate'}
                </Text>
              }
              onPress={() => onEdit(requirement)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function ImportRateSheet({
  requirement: { currency, transactionCount, maxAmountMinor },
  initialRate,
  onSubmit,
  onClose,
}: ImportRateSheetProps): ReactNode {
  const region = useRegion();
  const { baseCurrency } = useSettings();
  const [rateToBase, setRateToBase] = useState(initialRate);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { amountMinor: maxBaseAmountMinor, errorMessage } = validateBaseAmount(
    { amountExpression: convertToDecimal(maxAmountMinor, currency), currency, rateToBase },
    baseCurrency,
    region,
  );

  function submitRate(): void {
    setWasSubmitted(true);
    if (rateToBase === null || errorMessage) return;
    onSubmit(rateToBase);
    onClose();
  }

  return (
    <Sheet title={`${currency} rate`} onClose={onClose}>
      <Text color="content-muted">
        The file has no rate for {formatCount(transactionCount, `${currency} entry`, region)}.
      </Text>
      <RateField
        sourceCurrency={currency}
        targetCurrency={baseCurrency}
        initialRate={initialRate}
        onChange={setRateToBase}
        errorMessage={wasSubmitted ? errorMessage : undefined}
      />
      {maxBaseAmountMinor !== undefined && (
        <Text variant="emphasis">
          {`${formatMoney(maxAmountMinor, currency, region, { showCode: true })} = ${formatMoney(maxBaseAmountMinor, baseCurrency, region)}`}
        </Text>
      )}
      <Button label="Use this rate" onPress={submitRate} />
    </Sheet>
  );
}
