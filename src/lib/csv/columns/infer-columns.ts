import { isCurrencyCode } from '@/lib/money/currencies';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import { parseAmountCell } from '../cells/amount-cell';
import { isWrittenDate } from '../cells/date-cell';
import type { ColumnMapping } from '../csv-types';
import {
  areMutuallyExclusive,
  type ColumnSample,
  isText,
  listUnassignedColumns,
  matchesMost,
} from './column-sample';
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
    return listUnassignedColumns(columns, mapping).filter(({ values }) =>
      matchesMost(values, predicate),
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

function measureDistinctText({ values }: ColumnSample): number {
  return [...new Set(values)].join('').length;
}

/** Statements put the amount, or the debit and then the credit, before the running balance. */
function selectAmountColumns(numericColumns: readonly ColumnSample[]): ColumnMapping {
  // Columns of bare digits are usually row or account numbers, which come first.
  const candidates = numericColumns.filter(
    ({ header, values }) => /\D/.test(values.join('')) || findHeaderType(header),
  );
  const [first, second] = candidates.length > 0 ? candidates : numericColumns.slice(-1);
  if (!first) return {};
  if (second?.index !== first.index + 1 || !areMutuallyExclusive(first, second)) {
    return { amount: first.index };
  }
  const isCreditFirst =
    findHeaderType(first.header) === 'income' || findHeaderType(second.header) === 'expense';
  return isCreditFirst
    ? { credit: first.index, debit: second.index }
    : { debit: first.index, credit: second.index };
}

function findHeaderType(header: string): TransactionType | undefined {
  return header.split(' ').map(getTermKey).map(findTypeByTerm).find(Boolean);
}
