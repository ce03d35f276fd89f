import Big from 'big.js';

import { forEachInChunks } from '@/lib/async/process-in-chunks';
import { calculateBaseAmount, MAX_BASE_AMOUNT_MINOR } from '@/lib/money/conversion';
import type { Region } from '@/lib/region/region';

import { type AmountCell, parseAmountCell, resolveDecimal } from '../cells/amount-cell';
import { parseCurrencyCell } from '../cells/currency-cell';
import type { ColumnMapping } from '../csv-types';
import { getCell, isNonZero, type ParsedRecord } from '../parse-row';
import type { DecimalReader } from './infer-mark-role';

/** Returns the record's rate to the owner's base currency, or null when the file has none. */
export type RateReader = (record: ParsedRecord, amountMinor: number) => string | null;

interface RateOptions {
  mapping: ColumnMapping;
  region: Region;
  baseCurrency: string;
  /** The currency in the header of the base amount column. */
  headerCurrency: string | undefined;
  readDecimal: DecimalReader;
}

const RATE_SIGNIFICANT_DIGITS = 15;

/** A rate or a base amount counts only when it converts to the owner's base currency. */
export async function inferRates(
  records: readonly ParsedRecord[],
  { mapping, region, baseCurrency, headerCurrency, readDecimal }: RateOptions,
): Promise<RateReader> {
  // Only the owner maps a rate without a base currency column, and means the base currency.
  const fileBaseCurrency =
    mapping.rate === undefined
      ? (headerCurrency ?? (await findUnconvertedCurrency(records)))
      : baseCurrency;

  function getTargetCurrency({ row }: ParsedRecord): string | undefined {
    if (mapping.baseCurrency === undefined) return fileBaseCurrency;
    return parseCurrencyCell(getCell(row, mapping.baseCurrency), baseCurrency);
  }

  function deriveRate({ amount, baseAmount, currency }: ParsedRecord): Big | null {
    if (!isNonZero(baseAmount) || !isNonZero(amount)) return null;
    return new Big(readDecimal(baseAmount, baseCurrency))
      .div(readDecimal(amount, currency))
      .prec(RATE_SIGNIFICANT_DIGITS);
  }

  function resolveRate(cell: AmountCell, derivedRate: Big | null): Big {
    // The two readings differ by a factor of 1,000, far more than the rounding of a base amount.
    const isGrouped =
      mapping.baseAmount === undefined
        ? cell.ambiguousMark === region.groupingSeparator
        : derivedRate?.div(cell.decimal).gt(30);
    return new Big(resolveDecimal(cell, isGrouped ? 'grouping' : 'decimal'));
  }

  return (record, amountMinor) => {
    const { currency } = record;
    if (currency === baseCurrency) return '1';
    if (getTargetCurrency(record) !== baseCurrency) return null;

    const rateCell = parseAmountCell(getCell(record.row, mapping.rate));
    const derivedRate = deriveRate(record);
    const rate = isNonZero(rateCell) ? resolveRate(rateCell, derivedRate) : derivedRate;
    if (!rate?.gt(0)) return null;
    const rateToBase = rate.toFixed();
    const baseAmountMinor = calculateBaseAmount({
      amountMinor,
      currency,
      rateToBase,
      baseCurrency,
    });
    return baseAmountMinor <= MAX_BASE_AMOUNT_MINOR ? rateToBase : null;
  };
}

/** Returns the one currency whose amounts equal their base amounts: the file's base currency. */
async function findUnconvertedCurrency(
  records: readonly ParsedRecord[],
): Promise<string | undefined> {
  const currencies = new Set<string>();
  await forEachInChunks(records, ({ amount, baseAmount, currency }) => {
    if (Number(amount.decimal) === Number(baseAmount?.decimal)) currencies.add(currency);
  });
  return currencies.size === 1 ? [...currencies][0] : undefined;
}
