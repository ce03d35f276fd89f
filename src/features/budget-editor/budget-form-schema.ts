import * as v from 'valibot';

import type { Budget } from '@/database/budget-queries';
import type { BudgetInput } from '@/database/budget-writes';
import type { ValidatedAmount } from '@/features/transaction-form/validate-amount';
import { BUDGET_PERIODS, type BudgetPeriod } from '@/lib/budgets/budget-period';
import { getLimitInForce } from '@/lib/budgets/budget-revisions';
import type { LocalDate } from '@/lib/dates/local-date';
import { MAX_BASE_AMOUNT_MINOR } from '@/lib/money/conversion';
import { getCurrency } from '@/lib/money/currencies';
import { formatMoney } from '@/lib/money/format-money';
import { convertToDecimal, convertToMinorUnits } from '@/lib/money/minor-units';
import { formatDecimalInput, parseDecimalInput } from '@/lib/money/parse-decimal-input';
import type { Region } from '@/lib/region/region';
import { createNameSchema } from '@/lib/text/name-schema';
import { countCodePoints } from '@/lib/text/normalize-text';

export const MIN_THRESHOLD_PCT = 50;
export const MAX_THRESHOLD_PCT = 99;
const DEFAULT_THRESHOLD_PCT = 80;
/** In code points. */
const MAX_NAME_LENGTH = 40;

export interface BudgetFormValues {
  name: string;
  period: BudgetPeriod;
  limitText: string;
  categoryIds: string[];
  thresholdText: string;
}

export interface MoneyFormat {
  baseCurrency: string;
  region: Region;
}

export function formatLimit(limitMinor: number, { baseCurrency, region }: MoneyFormat): string {
  return formatDecimalInput(convertToDecimal(limitMinor, baseCurrency), region);
}

export function validateLimit(
  limitText: string,
  { baseCurrency, region }: MoneyFormat,
): ValidatedAmount {
  const { minorDigits } = getCurrency(baseCurrency);
  const input = parseDecimalInput(limitText, region);
  if (input.status === 'invalid') return { errorMessage: 'Enter a limit above zero' };
  // Three digits after a separator can be a fraction only in a currency with three minor digits.
  if (input.status === 'ambiguous' && minorDigits >= 3) {
    const fractionalText = formatDecimalInput(input.fractionalValue, region);
    return {
      errorMessage: `Do you mean ${input.groupedValue} or ${fractionalText}? Type it that way.`,
    };
  }

  const decimal = input.status === 'valid' ? input.value : input.groupedValue;
  const amountMinor = convertToMinorUnits(decimal, baseCurrency);
  if (amountMinor === undefined) {
    return {
      errorMessage: `${baseCurrency} has ${minorDigits || 'no'} decimals. Correct the limit.`,
    };
  }
  if (amountMinor === 0) return { errorMessage: 'Enter a limit above zero' };
  if (amountMinor > MAX_BASE_AMOUNT_MINOR) {
    return {
      errorMessage: `Enter ${formatMoney(MAX_BASE_AMOUNT_MINOR, baseCurrency, region)} or less`,
    };
  }
  return { amountMinor };
}

/** Returns undefined unless thresholdText is an integer in the allowed range. */
export function parseThresholdPct(thresholdText: string, region: Region): number | undefined {
  const input = parseDecimalInput(thresholdText, region);
  if (input.status !== 'valid') return undefined;
  const thresholdPct = Number(input.value);
  const isInRange = thresholdPct >= MIN_THRESHOLD_PCT && thresholdPct <= MAX_THRESHOLD_PCT;
  return isInRange && Number.isInteger(thresholdPct) ? thresholdPct : undefined;
}

export function createBudgetFormSchema(
  moneyFormat: MoneyFormat,
): v.GenericSchema<BudgetFormValues, BudgetInput> {
  return v.pipe(
    v.object({
      name: createNameSchema(MAX_NAME_LENGTH),
      period: v.picklist(BUDGET_PERIODS),
      limitText: v.pipe(
        v.string(),
        v.rawTransform(({ dataset, addIssue, NEVER }) => {
          const { amountMinor, errorMessage } = validateLimit(dataset.value, moneyFormat);
          if (errorMessage) addIssue({ message: errorMessage });
          return amountMinor ?? NEVER;
        }),
      ),
      categoryIds: v.array(v.string()),
      thresholdText: v.pipe(
        v.string(),
        v.transform((text) => parseThresholdPct(text, moneyFormat.region)),
        v.number(`Enter a whole number from ${MIN_THRESHOLD_PCT} to ${MAX_THRESHOLD_PCT}`),
      ),
    }),
    v.transform(({ limitText: limitMinor, thresholdText: thresholdPct, ...fields }) => ({
      ...fields,
      limitMinor,
      thresholdPct,
    })),
  );
}

/** Returns the form's initial values; budget is null for a new one. */
export function createBudgetFormValues(
  budget: Budget | null,
  today: LocalDate,
  moneyFormat: MoneyFormat,
): BudgetFormValues {
  return {
    name: budget?.name ?? '',
    period: budget?.period ?? 'monthly',
    limitText: budget ? formatLimit(getLimitInForce(budget.revisions, today), moneyFormat) : '',
    categoryIds: [...(budget?.categoryIds ?? [])].sort(),
    thresholdText: String(budget?.thresholdPct ?? DEFAULT_THRESHOLD_PCT),
  };
}

/** "Food, Transport", or "Food +4" when that is too long for a budget name. Empty for no names. */
export function summarizeCategoryNames(categoryNames: readonly string[]): string {
  const joinedNames = categoryNames.join(', ');
  if (countCodePoints(joinedNames) <= MAX_NAME_LENGTH) return joinedNames;
  return `${categoryNames[0]} +${categoryNames.length - 1}`;
}
