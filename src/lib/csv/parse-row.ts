import type { TransactionType } from '@/lib/transactions/transaction-type';

import { type AmountCell, isBlankAmount, parseAmountCell } from './cells/amount-cell';
import { parseCurrencyCell } from './cells/currency-cell';
import { createDateCellParser, type DateCell } from './cells/date-cell';
import type { ColumnMapping, CsvRow, SkipReason } from './csv-types';
import { memoize } from './memoize';
import { getTermKey } from './vocabulary/term-key';
import {
  BALANCE_PATTERN,
  FALSE_TERMS,
  findTypeByTerm,
  INCOME_CATEGORY_TERMS,
  NOT_COMPLETED_TERMS,
  TOTAL_PATTERN,
  TRANSFER_PATTERN,
  TRANSFER_TERMS,
} from './vocabulary/value-terms';

/** One amount of a row, parsed as far as is possible without the file's conventions. */
export interface ParsedRecord {
  row: CsvRow;
  date: DateCell;
  amount: AmountCell;
  /** null when the row has no fee, or a fee of zero. */
  fee: AmountCell | null;
  baseAmount: AmountCell | null;
  currency: string;
  /** From a type column, a debit or credit column, or a mark beside the amount. */
  statedType: TransactionType | undefined;
  hasIncomeCategory: boolean;
  isTransfer: boolean;
}

interface RowParserOptions {
  mapping: ColumnMapping;
  columnCount: number;
  defaultCurrency: string;
  /** In an export of this app, words such as "Transfer" are the owner's text and mark nothing. */
  isOwnExport: boolean;
}

/** Returns an empty string for a field that has no column. */
export function getCell(row: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

/** Returns the category, the payee, the note and the description. */
export function getTextCells(row: CsvRow, mapping: ColumnMapping): string[] {
  const { category, payee, note, description } = mapping;
  return [category, payee, note, description].map((index) => getCell(row, index));
}

export function isNonZero(amount: AmountCell | null): amount is AmountCell {
  return amount !== null && /[1-9]/.test(amount.decimal);
}

/** The parser returns two records for a row that has both a debit and a credit. */
export function createRowParser(
  options: RowParserOptions,
): (row: CsvRow) => ParsedRecord[] | SkipReason {
  const { mapping, columnCount, defaultCurrency, isOwnExport } = options;
  const parseDate = createDateCellParser();
  const getKey = memoize(getTermKey);
  const parseCurrency = memoize((text) =>
    text === '' ? defaultCurrency : parseCurrencyCell(text, defaultCurrency),
  );
  const amountColumns: { index: number | undefined; type?: TransactionType }[] = [
    { index: mapping.amount },
    { index: mapping.debit, type: 'expense' },
    { index: mapping.credit, type: 'income' },
  ];
  const labelColumns = [mapping.type, mapping.subtype, mapping.category];

  function isTransfer(row: CsvRow): boolean {
    const flagKey = getKey(getCell(row, mapping.transfer));
    return (
      (/[^0]/.test(flagKey) && !FALSE_TERMS.has(flagKey)) ||
      labelColumns.some((index) => TRANSFER_TERMS.has(getKey(getCell(row, index)))) ||
      getTextCells(row, mapping).some((text) => TRANSFER_PATTERN.test(text))
    );
  }

  return (row) => {
    // An unquoted delimiter has moved the later cells to other columns.
    if (row.cells.slice(columnCount).some(Boolean)) return 'extraCells';
    if (!isOwnExport && row.cells.some((cell) => BALANCE_PATTERN.test(cell))) return 'summary';
    if (NOT_COMPLETED_TERMS.has(getKey(getCell(row, mapping.status)))) return 'notCompleted';

    const dateText = getCell(row, mapping.date);
    const date = parseDate(dateText);
    if (!date) {
      if (row.cells.some((cell) => TOTAL_PATTERN.test(cell))) return 'summary';
      return dateText === '' ? 'missingDate' : 'invalidDate';
    }

    const records: ParsedRecord[] = [];
    const feeCell = parseAmountCell(getCell(row, mapping.fee));
    for (const { index, type } of amountColumns) {
      const amountText = getCell(row, index);
      if (isBlankAmount(amountText)) continue;
      const amount = parseAmountCell(amountText);
      if (!amount) return 'invalidAmount';
      const currency = parseCurrency(getCell(row, mapping.currency) || amount.currencyMarker);
      if (!currency) return 'unknownCurrency';
      const statedType =
        type ?? amount.markedType ?? findTypeByTerm(getKey(getCell(row, mapping.type)));
      const fee = records.length === 0 && isNonZero(feeCell) ? feeCell : null;
      const record = {
        row,
        date,
        amount,
        fee,
        baseAmount: parseAmountCell(getCell(row, mapping.baseAmount)),
        currency,
        statedType,
        hasIncomeCategory: INCOME_CATEGORY_TERMS.has(getKey(getCell(row, mapping.category))),
        isTransfer: !isOwnExport && isTransfer(row),
      };
      if (fee || isNonZero(amount)) records.push(record);
    }
    if (records.length > 0) return records;
    // Some apps keep the amount of a transfer in another column.
    return isTransfer(row) ? 'transfer' : 'missingAmount';
  };
}
