import { findCurrency, removeConversionRows } from './currency/find-currency';
import { getExpectedDateOrder } from './date/date-order';
import { findDate } from './date/find-date';
import { buildRows } from './layout/rows';
import { findMerchant } from './merchant/find-merchant';
import type { ParsedReceipt, ReceiptContext, RecognizedLine } from './receipt-types';
import { findTotals } from './total/find-totals';

export type { ParsedReceipt, ReceiptContext, RecognizedLine };

/** Reads the total, date, merchant and currency from recognized lines, given in any order. */
export function parseReceipt(
  lines: readonly RecognizedLine[],
  context: ReceiptContext,
): ParsedReceipt {
  const rows = removeConversionRows(buildRows(lines), context.currency);
  const currency = findCurrency(rows);
  return {
    ...findTotals(rows, currency ?? context.currency),
    date: findDate(rows, context.capturedOn, getExpectedDateOrder(context.locale, currency)),
    merchant: findMerchant(rows),
    currency,
  };
}
