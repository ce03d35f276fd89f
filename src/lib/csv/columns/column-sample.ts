import { parseAmountCell } from '../cells/amount-cell';
import { isWrittenDate } from '../cells/date-cell';
import type { ColumnMapping, CsvTable } from '../csv-types';

const SAMPLE_ROW_COUNT = 200;

export interface ColumnSample {
  index: number;
  header: string;
  /** The column's cell in each sampled row. */
  cells: string[];
  /** The cells that are not empty. */
  values: string[];
}

export function sampleColumns({ headers, rows }: CsvTable): ColumnSample[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return headers.map((header, index) => {
    const cells = sampleRows.map((row) => row.cells[index] ?? '');
    return { index, header, cells, values: cells.filter(Boolean) };
  });
}

/** True when there are values and at least half of them satisfy predicate. */
export function matchesMost(
  values: readonly string[],
  predicate: (value: string) => unknown,
): boolean {
  return values.length > 0 && values.filter(predicate).length * 2 >= values.length;
}

export function listUnassignedColumns(
  columns: readonly ColumnSample[],
  mapping: ColumnMapping,
): ColumnSample[] {
  const assignedIndexes = Object.values(mapping);
  return columns.filter(({ index }) => !assignedIndexes.includes(index));
}

/** True when no row has a nonzero number in both columns, as with a debit and a credit. */
export function areMutuallyExclusive(first: ColumnSample, second: ColumnSample): boolean {
  const isNonZero = (cell = ''): boolean => /[1-9]/.test(cell);
  return first.cells.every((cell, index) => !isNonZero(cell) || !isNonZero(second.cells[index]));
}

export function isText(value: string): boolean {
  return /\p{L}/u.test(value) && !isWrittenDate(value) && parseAmountCell(value) === null;
}
