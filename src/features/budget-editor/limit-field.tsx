import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { TextLink } from '@/components/text-link';
import { getExpenseTotal } from '@/database/transaction-totals';
import { useSettings } from '@/features/data/settings-context';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import { BUDGET_PERIOD_UNITS, getBudgetRange } from '@/lib/budgets/budget-period';
import { getCurrency } from '@/lib/money/currencies';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import { formatLimit } from './budget-form-schema';
import type { BudgetFormState } from './use-budget-form';

export function LimitField({ form }: { form: BudgetFormState }): ReactNode {
  const region = useRegion();
  const { baseCurrency } = useSettings();
  const { symbol, minorDigits } = getCurrency(baseCurrency);
  const symbolText = <Text color="content-muted">{symbol}</Text>;

  return (
    <View>
      <TextField
        label="Limit"
        value={form.values.limitText}
        onChangeText={(text) => form.setField('limitText', text)}
        errorMessage={form.errors.limitText?.message}
        placeholder={formatLimit(0, { baseCurrency, region })}
        inputMode={minorDigits === 0 ? 'numeric' : 'decimal'}
        leading={region.isSymbolFirst && symbolText}
        trailing={!region.isSymbolFirst && symbolText}
      />
      <PreviousSpending
        form={form}
        onUse={(amountMinor) =>
          form.setField('limitText', formatLimit(amountMinor, { baseCurrency, region }))
        }
      />
    </View>
  );
}

interface PreviousSpendingProps {
  form: BudgetFormState;
  onUse: (amountMinor: number) => void;
}

/** What the selected categories cost in the last finished period. */
function PreviousSpending({ form, onUse }: PreviousSpendingProps): ReactNode {
  const formatBaseMoney = useMoneyFormatter();
  const { period, categoryIds } = form.values;
  const range = getBudgetRange(period, useToday(), useSettings().weekStart, -1);
  const { data: spentMinor } = useDatabaseQuery(
    ['previous-spending', range, categoryIds],
    (database) => getExpenseTotal(database, { range, categoryIds }),
  );
  if (!spentMinor) return null;
  const amountText = formatBaseMoney(spentMinor);
  const scopeText = categoryIds.length > 0 ? ' on this' : '';

  return (
    <View className="-mb-1 min-h-12 flex-row items-center gap-3">
      <Text variant="secondary" color="content-muted" className="flex-1">
        {`Last ${BUDGET_PERIOD_UNITS[period]} you spent ${amountText}${scopeText}.`}
      </Text>
      <TextLink
        label="Use that"
        accessibilityLabel={`Use ${amountText} as the limit`}
        onPress={() => onUse(spentMinor)}
      />
    </View>
  );
}
