import type { ColumnMapping, CsvField } from '../csv-types';

// Reading both forms of the amount would count every row twice.
const REPLACED_FIELDS: Partial<Record<CsvField, string[]>> = {
  amount: ['debit', 'credit'],
  debit: ['amount'],
  credit: ['amount'],
};

/** Returns mapping with field at columnIndex, which no other field keeps. undefined removes field. */
export function assignColumn(
  mapping: ColumnMapping,
  field: CsvField,
  columnIndex: number | undefined,
): ColumnMapping {
  if (columnIndex === undefined) return { ...mapping, [field]: undefined };
  const keptEntries = Object.entries(mapping).filter(
    ([otherField, index]) => index !== columnIndex && !REPLACED_FIELDS[field]?.includes(otherField),
  );
  return { ...Object.fromEntries(keptEntries), [field]: columnIndex };
}
