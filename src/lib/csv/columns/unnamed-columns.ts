// Each function finds a column whose header is unknown, in a file whose date and amount are mapped.
import { isCurrencyCode } from '@/lib/money/currencies';

import { parseAmountCell } from '../cells/amount-cell';
import type { ColumnMapping } from '../csv-types';
import {
  areMutuallyExclusive,
  type ColumnSample,
  isText,
  listUnassignedColumns,
  matchesMost,
} from './column-sample';
import { parseHeader } from './match-headers';
import { getTermKey } from '../vocabulary/term-key';
import {
  CARD_TYPE_TERMS,
  FALSE_TERMS,
  findTypeByTerm,
  TRANSFER_TERMS,
} from '../vocabulary/value-terms';

/** Finds the other half of a debit and credit pair, such as "Payment" beside "Deposit". */
export function findPairedColumn(
  mapping: ColumnMapping,
  columns: readonly ColumnSample[],
): ColumnMapping {
  const { amount, debit, credit } = mapping;
  const namedColumn = columns[debit ?? credit ?? -1];
  const hasPair = debit !== undefined && credit !== undefined;
  if (!namedColumn?.values.length || hasPair || amount !== undefined) return {};
  const pairedIndex = listUnassignedColumns(columns, mapping).find(
    (column) =>
      Math.abs(column.index - namedColumn.index) === 1 &&
      matchesMost(column.values, parseAmountCell) &&
      areMutuallyExclusive(namedColumn, column),
  )?.index;
  return debit === undefined ? { debit: pairedIndex } : { credit: pairedIndex };
}

/** Finds a column that holds both types and nothing else. */
export function findTypeColumn(
  mapping: ColumnMapping,
  columns: readonly ColumnSample[],
): ColumnMapping {
  if (mapping.type !== undefined || mapping.amount === undefined) return {};
  const typeColumn = listUnassignedColumns(columns, mapping).find(({ values }) => {
    const keys = values.map(getTermKey).filter((key) => !TRANSFER_TERMS.has(key));
    // Under an unknown header, these are more often a payment method or a flag such as "Cleared".
    if (keys.some((key) => CARD_TYPE_TERMS.has(key) || FALSE_TERMS.has(key))) return false;
    const types = new Set(keys.map(findTypeByTerm));
    return types.size === 2 && !types.has(undefined);
  });
  return { type: typeColumn?.index };
}

/** Finds currency codes beside an amount whose header names no currency. */
export function findCurrencyColumn(
  mapping: ColumnMapping,
  columns: readonly ColumnSample[],
): ColumnMapping {
  const amountColumn = columns[mapping.amount ?? -1];
  if (!amountColumn || mapping.currency !== undefined) return {};
  if (parseHeader(amountColumn.header).currencyMarker) return {};
  const currencyColumns = listUnassignedColumns(columns, mapping).filter(
    ({ index, values }) =>
      Math.abs(index - amountColumn.index) === 1 && matchesMost(values, isCurrencyCode),
  );
  // With one on each side, the first belongs to the preceding amount.
  return { currency: currencyColumns.at(-1)?.index };
}

/** Finds the descriptions of a file that names no payee. */
export function findNoteColumn(
  mapping: ColumnMapping,
  columns: readonly ColumnSample[],
): ColumnMapping {
  if (mapping.payee !== undefined) return {};
  const tagsColumn = columns[mapping.tags ?? -1];
  // On a statement, "Label" is the description and not a tag.
  if (tagsColumn && getTermKey(tagsColumn.header) === 'label' && holdsDescriptions(tagsColumn)) {
    return { payee: tagsColumn.index, tags: undefined };
  }
  return {
    note: mapping.note ?? listUnassignedColumns(columns, mapping).find(holdsDescriptions)?.index,
  };
}

/** Rejects an account or a payment method, which repeats, a flag, and one-word ids with digits. */
function holdsDescriptions({ values }: ColumnSample): boolean {
  return (
    new Set(values).size > Math.max(1, values.length / 2) &&
    !values.some((value) => /^(true|false|yes|no)$/i.test(value)) &&
    matchesMost(values, (value) => isText(value) && (/\s/.test(value) || !/\d/.test(value)))
  );
}
