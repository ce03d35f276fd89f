import type { ReactNode } from 'react';
import { Text as NativeText, Pressable, View } from 'react-native';

import { FieldError } from '@/components/field-error';
import { FittedText } from '@/components/fitted-text';
import { Text } from '@/components/text';
import { useSettings } from '@/features/data/settings-context';
import { formatAmountExpression, hasOperator } from '@/lib/money/amount-expression';
import { formatMoney, getCurrencyAffixes } from '@/lib/money/format-money';
import { useRegion } from '@/services/region-provider';

import type { TransactionFormState } from './use-transaction-form';
import { validateBaseAmount } from './validate-amount';

// A longer calculation shows only its end, so that the digits stay legible.
const MAX_VISIBLE_LENGTH = 24;

interface AmountFieldProps {
  form: TransactionFormState;
  onPress: () => void;
}

export function AmountField({ form: { values, errors }, onPress }: AmountFieldProps): ReactNode {
  const region = useRegion();
  const { baseCurrency } = useSettings();
  const isForeign = values.currency !== baseCurrency;
  const { prefix, suffix } = hasOperator(values.amountExpression)
    ? { prefix: '', suffix: '' }
    : getCurrencyAffixes(values.currency, region, { showCode: isForeign });
  const fullText = formatAmountExpression(values.amountExpression, region);
  const visibleText =
    fullText.length > MAX_VISIBLE_LENGTH ? `…${fullText.slice(-MAX_VISIBLE_LENGTH)}` : fullText;
  const { amountMinor: baseAmountMinor = 0 } = validateBaseAmount(values, baseCurrency, region);

  return (
    <View>
      <Pressable
        role="button"
        aria-label={`Amount, ${prefix}${fullText}${suffix}`}
        aria-live="polite"
        accessibilityHint="Shows the keypad"
        onPress={() => onPress()}
        className="min-h-[60px] justify-center active:opacity-60"
      >
        <FittedText
          variant="display"
          color={values.type === 'income' ? 'success-content' : 'content'}
          className="text-center"
          text={prefix + visibleText + suffix}
        >
          <NativeText className="text-content-muted">{prefix}</NativeText>
          {visibleText}
          <NativeText className="text-content-muted">{suffix}</NativeText>
        </FittedText>
      </Pressable>
      {isForeign && baseAmountMinor > 0 && (
        <Text variant="secondary" color="content-muted" className="text-center">
          ≈ {formatMoney(baseAmountMinor, baseCurrency, region)}
        </Text>
      )}
      <FieldError message={errors.amountExpression?.message} className="text-center" />
    </View>
  );
}
