import Papa from 'papaparse';

import { getDatePart, getTimePart, type OffsetDateTime } from '@/lib/dates/offset-date-time';
import { convertToDecimal } from '@/lib/money/minor-units';
import { formatDecimalInput } from '@/lib/money/parse-decimal-input';
import type { Region } from '@/lib/region/region';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import { formatTagsCell, FORMULA_PATTERN } from './cells/text-cell';

export interface ExportedTransaction {
  occurredAt: OffsetDateTime;
  type: TransactionType;
  amountMinor: number;
  currency: string;
  rateToBase: string;
  baseAmountMinor: number;
  categoryName: string;
  note: string | null;
  tagNames: readonly string[];
  archived: boolean;
}

export const EXPORT_HEADERS = [
  'Date',
  'Time',
  'UTC offset',
  'Type',
  'Amount',
  'Currency',
  'Rate',
  'Base amount',
  'Base currency',
  'Category',
  'Note',
  'Tags',
  'Archived',
];

const UTC_OFFSET_LENGTH = '+00:00'.length;

/** Returns the first line of an export. Excel reads UTF-8 only after a byte order mark. */
export function formatCsvHeader(region: Region): string {
  return Papa.BYTE_ORDER_MARK + formatLines([EXPORT_HEADERS], region);
}

/** Returns one line for each transaction. Results can be appended to each other. */
export function formatCsvRows(
  transactions: readonly ExportedTransaction[],
  baseCurrency: string,
  region: Region,
): string {
  const rows = transactions.map((transaction) => [
    getDatePart(transaction.occurredAt),
    getTimePart(transaction.occurredAt),
    // Without the prefix, a spreadsheet evaluates "+01:00".
    `UTC${transaction.occurredAt.slice(-UTC_OFFSET_LENGTH)}`,
    transaction.type === 'expense' ? 'Expense' : 'Income',
    formatDecimalInput(convertToDecimal(transaction.amountMinor, transaction.currency), region),
    transaction.currency,
    formatDecimalInput(transaction.rateToBase, region),
    formatDecimalInput(convertToDecimal(transaction.baseAmountMinor, baseCurrency), region),
    baseCurrency,
    transaction.categoryName,
    transaction.note ?? '',
    formatTagsCell(transaction.tagNames),
    transaction.archived ? 'Yes' : 'No',
  ]);
  return formatLines(rows, region);
}

function formatLines(rows: string[][], region: Region): string {
  if (rows.length === 0) return '';
  const csv = Papa.unparse(rows, {
    delimiter: getListSeparator(region),
    escapeFormulae: FORMULA_PATTERN,
    // LibreOffice also splits on the other separators, which could start a cell with a formula.
    quotes: (cell: string) => /[,;\t](?!\d+$)/.test(cell),
  });
  return `${csv}\r\n`;
}

/** Spreadsheets expect semicolons where the comma is the decimal mark, and in Switzerland. */
function getListSeparator({ decimalSeparator, groupingSeparator }: Region): string {
  return decimalSeparator === ',' || /['’]/.test(groupingSeparator) ? ';' : ',';
}
