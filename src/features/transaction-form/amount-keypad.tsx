import { type ReactNode, useCallback, useRef } from 'react';

import { Keypad } from '@/components/keypad';
import {
  type AmountKey,
  applyAmountKey,
  getMaxFractionDigits,
  isOperator,
} from '@/lib/money/amount-expression';
import { useRegion } from '@/services/region-provider';

import type { TransactionFormState } from './use-transaction-form';

interface AmountKeypadProps {
  form: TransactionFormState;
  isCompact: boolean;
}

/** As on a calculator, the first digit replaces a prefilled amount; other keys edit it. */
export function AmountKeypad({ form, isCompact }: AmountKeypadProps): ReactNode {
  const { values, getValues, setValues } = form;
  const { decimalSeparator } = useRegion();
  const isFirstKeyRef = useRef(true);
  const allowsFraction = getMaxFractionDigits(values.amountExpression, values.currency) > 0;

  const handleKeyPress = useCallback(
    (key: AmountKey) => {
      const { amountExpression, currency } = getValues();
      const replacesAmount = isFirstKeyRef.current && key !== 'backspace' && !isOperator(key);
      isFirstKeyRef.current = false;
      setValues({
        amountExpression: applyAmountKey(replacesAmount ? '' : amountExpression, key, currency),
      });
    },
    [getValues, setValues],
  );

  return (
    <Keypad
      decimalSeparator={allowsFraction ? decimalSeparator : null}
      isCompact={isCompact}
      onKeyPress={handleKeyPress}
    />
  );
}
