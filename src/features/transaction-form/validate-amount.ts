import Big from 'big.js';

import {
  evaluateAmountExpression,
  hasExcessDigits,
  hasOperator,
} from '@/lib/money/amount-expression';
import { calculateBaseAmount, MAX_BASE_AMOUNT_MINOR } from '@/lib/money/conversion';
import { getCurrency } from '@/lib/money/currencies';
import { formatDecimal } from '@/lib/money/format-money';
import { convertToDecimal, convertToMinorUnits, getMaxAmountMinor } from '@/lib/money/minor-units';
import type { Region } from '@/lib/region/region';

import type { TransactionFormValues } from './form-values';

type AmountFields = Pick<TransactionFormValues, 'amountExpression' | 'currency' | 'rateToBase'>;

/** An amount in minor units, or the message that explains why there is none. */
export type ValidatedAmount =
  | { amountMinor: number; errorMessage?: undefined }
  | { amountMinor?: undefined; errorMessage: string };

export function validateAmount(
  { amountExpression, currency }: AmountFields,
  region: Region,
): ValidatedAmount {
  const decimal = evaluateAmountExpression(amountExpression, currency);
  if (decimal === undefined) return { errorMessage: "You can't divide by zero" };
  if (new Big(decimal).lte(0)) {
    return {
      errorMessage: hasOperator(amountExpression)
        ? 'The result must be above zero'
        : 'Enter an amount above zero',
    };
  }

  const amountMinor = convertToMinorUnits(decimal, currency);
  if (amountMinor === undefined || hasExcessDigits(amountExpression, currency)) {
    const { minorDigits } = getCurrency(currency);
    return { errorMessage: `${currency} has ${minorDigits || 'no'} decimals. Correct the amount.` };
  }
  const maxAmountMinor = getMaxAmountMinor(currency);
  if (amountMinor > maxAmountMinor) {
    return {
      errorMessage: `Enter ${formatDecimal(convertToDecimal(maxAmountMinor, currency), region)} or less`,
    };
  }
  return { amountMinor };
}

/** Validates the rate and converts to baseCurrency. An invalid amount converts as zero. */
export function validateBaseAmount(
  fields: AmountFields,
  baseCurrency: string,
  region: Region,
): ValidatedAmount {
  const { currency, rateToBase } = fields;
  if (rateToBase === null) return { errorMessage: 'Enter a rate above zero' };
  const { amountMinor = 0 } = validateAmount(fields, region);
  const baseAmountMinor = calculateBaseAmount({ amountMinor, currency, rateToBase, baseCurrency });
  if (baseAmountMinor > MAX_BASE_AMOUNT_MINOR) {
    return { errorMessage: 'This rate makes the amount too large. Check the rate.' };
  }
  return { amountMinor: baseAmountMinor };
}
