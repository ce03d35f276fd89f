import * as v from 'valibot';

import { MAX_BASE_AMOUNT_MINOR } from '@/lib/money/conversion';
import { rebaseAmount } from '@/lib/money/rebase-amount';

import type { BaseCurrencyRequest } from './change-base-currency';
import type { ConversionSummary } from './get-conversion-summary';

type ConversionFormValues = Pick<BaseCurrencyRequest, 'rate'>;

export function createConversionFormSchema(
  summary: ConversionSummary,
): v.GenericSchema<ConversionFormValues, ConversionFormValues> {
  return v.object({
    rate: v.pipe(
      v.nullable(v.string()),
      v.check((rate) => rate !== null || !summary.isRateRequired, 'Enter a rate above zero'),
      v.check(
        (rate) => rate === null || isRateInRange(rate, summary),
        'This rate makes your amounts too large. Check the rate.',
      ),
    ),
  });
}

export function isRateInRange(rate: string, summary: ConversionSummary): boolean {
  return summary.boundingAmounts.every(
    (amount) => rebaseAmount(amount, { ...summary, rate }).baseAmountMinor <= MAX_BASE_AMOUNT_MINOR,
  );
}
