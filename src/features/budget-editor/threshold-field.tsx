import type { ReactNode } from 'react';

import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useAreNotificationsOff } from '@/features/budget-alerts/use-are-notifications-off';
import { useMoneyFormatter } from '@/features/data/use-money-formatter';
import { calculateThresholdAmount } from '@/lib/budgets/budget-usage';
import { useRegion } from '@/services/region-provider';

import { MAX_THRESHOLD_PCT, MIN_THRESHOLD_PCT, parseThresholdPct } from './budget-form-schema';
import { FieldGroup } from './field-group';
import type { BudgetFormState } from './use-budget-form';

export function ThresholdField({ form }: { form: BudgetFormState }): ReactNode {
  const { thresholdText } = form.values;
  const thresholdPct = parseThresholdPct(thresholdText, useRegion());
  return (
    <FieldGroup>
      <TextField
        label="Alert me at"
        value={thresholdText}
        onChangeText={(text) => form.setField('thresholdText', text)}
        errorMessage={form.errors.thresholdText?.message}
        placeholder={`${MIN_THRESHOLD_PCT} to ${MAX_THRESHOLD_PCT}`}
        inputMode="numeric"
        selectTextOnFocus
        trailing={
          <Text color="content-muted" maxFontSizeMultiplier={1.5}>
            % of the limit
          </Text>
        }
      />
      {thresholdPct !== undefined && (
        <AlertHint thresholdPct={thresholdPct} limitMinor={form.limitMinor} />
      )}
    </FieldGroup>
  );
}

interface AlertHintProps {
  thresholdPct: number;
  limitMinor: number | undefined;
}

function AlertHint({ thresholdPct, limitMinor }: AlertHintProps): ReactNode {
  const formatBaseMoney = useMoneyFormatter();
  const areNotificationsOff = useAreNotificationsOff();
  const levelText =
    limitMinor === undefined
      ? `${thresholdPct}%`
      : formatBaseMoney(calculateThresholdAmount(limitMinor, thresholdPct));

  return (
    <Text variant="secondary" color="content-muted">
      {areNotificationsOff
        ? `Alerts are off. The Dashboard tells you at ${levelText}.`
        : `One alert at ${levelText}, and one at the limit.`}
    </Text>
  );
}
