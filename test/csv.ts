import { parseTransactionCsv } from '@/lib/csv/parse-transaction-csv';
import { convertToDecimal } from '@/lib/money/minor-units';

/** Encodes an indented template literal as a UTF-8 file. */
export function encodeCsv(text: string) {
  return Buffer.from(text.replace(/^\n/, '').replace(/^ +/gm, ''));
}

/** Parses on an Irish device with base EUR, on 18 March 2027, unless options differ. */
export function parseCsv(file: string | Uint8Array, options = {}) {
  return parseTransactionCsv(typeof file === 'string' ? encodeCsv(file) : file, {
    locale: 'en-IE',
    baseCurrency: 'EUR',
    today: '2027-03-18',
    ...options,
  });
}

/** Returns "2026-05-14 -4.50 EUR | Food | Coffee" for each transaction, then each skip reason. */
export async function summarizeCsv(file: string | Uint8Array, options = {}) {
  const { transactions, skippedRows } = await parseCsv(file, options);
  const lines = transactions.map(
    ({ occurredAt, type, amountMinor, currency, categoryName, note }) => {
      const amount = (type === 'expense' ? '-' : '+') + convertToDecimal(amountMinor, currency);
      return `${occurredAt.slice(0, 10)} ${amount} ${currency} | ${categoryName} | ${note}`;
    },
  );
  return [...lines, ...skippedRows.map(({ reason }) => reason)];
}
