import { z } from 'zod';

import { MAX_BASE_AMOUNT_MINOR } from '@/lib/money/conversion';
import { rebaseAmount } from '@/lib/money/rebase-amount';

import { type BaseCurrencyRequest, isRateRequired } from './change-base-currency';
import type { ConversionSummary } from './get-conversion-summary';

type ConversionFormValues = Pick<BaseCurrencyRequest, 'rate'>;

export function createConversionFormSchema(
  summary: ConversionSummary,
): z.ZodType<ConversionFormValues, ConversionFormValues> {
  return z.object({
    rate: z
      .string()
      .nullable()
      .refine((rate) => rate !== null || !isRateRequired(summary.counts), 'Enter a rate above zero')
      .refine(
        (rate) => rate === null || isRateInRange(rate, summary),
        'This rate makes your amounts too large. Check the rate.',
      ),
  });
}

export function isRateInRange(rate: string, summary: ConversionSummary): boolean {
  return summary.boundingAmounts.every(
    (amount) => rebaseAmount(amount, { ...summary, rate }).baseAmountMinor <= MAX_BASE_AMOUNT_MINOR,
  );
}
