import type { Database } from '@/database/database';
import { getLastRates } from '@/database/last-rates';
import { listCategoryIdsForNote } from '@/database/note-history';
import { getSettings } from '@/database/settings';
import type { ReceiptScan } from '@/features/scan/receipt-scan';
import { getToday } from '@/lib/dates/local-date';
import { convertToDecimal, convertToMinorUnits } from '@/lib/money/minor-units';
import type { ParsedReceipt } from '@/lib/receipts/parse-receipt';

import {
  getDefaultRate,
  replaceDatePart,
  type ScannableValues,
  type TransactionFormValues,
} from './form-values';

/**
 * Returns the changes that attach scan to a form: its image, and what was read for each field that
 * the owner has not set. A value that an earlier scan supplied is replaced or cleared.
 */
export async function getScanChanges(
  database: Database,
  values: TransactionFormValues,
  { fileName, receipt }: ReceiptScan,
): Promise<Partial<TransactionFormValues>> {
  const scannedEntries = Object.entries(await getScannedValues(database, values, receipt));
  const filledValues: Partial<ScannableValues> = Object.fromEntries(
    scannedEntries.filter(([name]) => canFillField(values, name as keyof ScannableValues)),
  );
  return {
    ...filledValues,
    ...(filledValues.categoryId && { isCategorySuggested: true }),
    prefilledValues: { ...values.prefilledValues, ...filledValues },
    scannedReceipt: receipt,
    receiptImagePath: fileName,
  };
}

/** Writes total with the currency's digits. Excess digits stay, so that validation reports them. */
export function createAmountExpression(total: string, currency: string): string {
  const amountMinor = convertToMinorUnits(total, currency);
  return amountMinor === undefined ? total : convertToDecimal(amountMinor, currency);
}

function canFillField(values: TransactionFormValues, name: keyof ScannableValues): boolean {
  if (name !== 'currency' && name !== 'rateToBase') return isUnsetByOwner(values, name);
  // Another currency would change the meaning of an amount or a rate that the owner typed.
  const dependentNames = ['amountExpression', 'currency', 'rateToBase'] as const;
  return dependentNames.every((dependentName) => isUnsetByOwner(values, dependentName));
}

function isUnsetByOwner(values: TransactionFormValues, name: keyof ScannableValues): boolean {
  if (!(name in values.prefilledValues)) return false;
  if (!values[name]) return true;
  if (name === 'categoryId' && !values.isCategorySuggested) return false;
  return values[name] === values.prefilledValues[name];
}

async function getScannedValues(
  database: Database,
  values: TransactionFormValues,
  { total, date, merchant, currency: statedCurrency }: ParsedReceipt,
): Promise<ScannableValues> {
  const { baseCurrency } = await getSettings(database);
  const currency = canFillField(values, 'currency')
    ? (statedCurrency ?? baseCurrency)
    : values.currency;
  const categoryIds = merchant ? await listCategoryIdsForNote(database, merchant, values.type) : [];
  const nextDate = date ?? (values.scannedReceipt?.date && getToday());

  return {
    amountExpression: total ? createAmountExpression(total, currency) : '',
    currency,
    rateToBase: getDefaultRate(currency, baseCurrency, await getLastRates(database)),
    categoryId: categoryIds[0] ?? null,
    occurredAt: nextDate ? replaceDatePart(values.occurredAt, nextDate) : values.occurredAt,
    note: merchant ?? '',
  };
}
