import { isCurrencyCode } from '@/lib/money/currencies';

import { parseAmountCell } from '../cells/amount-cell';
import { isWrittenDate } from '../cells/date-cell';
import type { ColumnMapping } from '../csv-types';
import { type ColumnSample, matchesMost } from './column-sample';
import { getAmountColumn } from './match-headers';
import { getTermKey } from '../vocabulary/term-key';
import { findTypeByTerm } from '../vocabulary/value-terms';

/** Completes namedMapping from the columns' content, for a file with unknown headers or none. */
export function inferColumns(
  columns: readonly ColumnSample[],
  namedMapping: ColumnMapping,
): ColumnMapping {
  const mapping = { ...namedMapping };

  function findUnassigned(predicate: (value: string) => unknown): ColumnSample[] {
    const assignedIndexes = Object.values(mapping);
    return columns.filter(
      ({ index, values }) => !assignedIndexes.includes(index) && matchesMost(values, predicate),
    );
  }

  mapping.date ??= findUnassigned(isWrittenDate)[0]?.index;
  if (getAmountColumn(mapping) === undefined) {
    Object.assign(mapping, selectAmountColumns(findUnassigned(isAmount)));
  }
  mapping.currency ??= findUnassigned(isCurrencyCode)[0]?.index;
  mapping.type ??= findUnassigned((value) => findTypeByTerm(getTermKey(value)))[0]?.index;

  // Notes vary more and are longer than categories.
  const textColumns = findUnassigned(isText).sort(
    (left, right) => measureDistinctText(right) - measureDistinctText(left),
  );
  if (mapping.payee === undefined) mapping.note ??= textColumns.shift()?.index;
  mapping.category ??= textColumns[0]?.index;
  return mapping;
}

function isAmount(value: string): boolean {
  return parseAmountCell(value) !== null && !isWrittenDate(value);
}

function isText(value: string): boolean {
  return /\p{L}/u.test(value) && !isWrittenDate(value) && parseAmountCell(value) === null;
}

function measureDistinctText({ values }: ColumnSample): number {
  return [...new Set(values)].join('').length;
}

/** Statements put the amount, or the debit and then the credit, before the running balance. */
function selectAmountColumns(numericColumns: readonly ColumnSample[]): ColumnMapping {
  // Columns of bare digits are usually row or account numbers, which come first.
  const formattedColumns = numericColumns.filter(({ values }) => /\D/.test(values.join('')));
  const [first, second] = formattedColumns.length > 0 ? formattedColumns : numericColumns.slice(-1);
  if (!first) return {};
  const isPair =
    second?.index === first.index + 1 &&
    first.cells.every((cell, rowIndex) => !isNonZero(cell) || !isNonZero(second.cells[rowIndex]));
  return isPair ? { debit: first.index, credit: second.index } : { amount: first.index };
}

function isNonZero(cell = ''): boolean {
  return /[1-9]/.test(cell);
}
