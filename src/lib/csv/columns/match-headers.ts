import { isCurrencyMarker } from '../cells/currency-cell';
import type { ColumnMapping, CsvField } from '../csv-types';
import { HEADER_SYNONYMS } from '../vocabulary/header-synonyms';
import { getTermKey, parseTermKeys } from '../vocabulary/term-key';

interface ParsedHeader {
  /** The term key of the header without its qualifier. Empty when the header is only a currency. */
  key: string;
  currencyMarker?: string;
}

const MAX_HEADER_LENGTH = 80;

const SYNONYM_KEYS = Object.entries(HEADER_SYNONYMS).map(([field, termList]) => ({
  field: field as CsvField,
  keys: parseTermKeys(termList),
}));
const KNOWN_KEYS = new Set(SYNONYM_KEYS.flatMap(({ keys }) => keys));

// Each captures a name and a qualifier: "Date (UTC)", "Amount [EUR]"; "Amount in EUR", "Debit £".
const BRACKETED_QUALIFIER_PATTERN = /^(.+?)[([](.*)[)\]]$/;
const TRAILING_WORD_PATTERN = /^(.+?)(?:[\s_](?:in|en|em))?[\s_,]+(\S+)$/i;

export function parseHeader(header: string): ParsedHeader {
  if (header.length > MAX_HEADER_LENGTH) return { key: '' };
  const key = getTermKey(header);

  const [, name = '', qualifier = ''] =
    BRACKETED_QUALIFIER_PATTERN.exec(header) ?? TRAILING_WORD_PATTERN.exec(header) ?? [];
  if (isCurrencyMarker(qualifier)) return { key: getTermKey(name), currencyMarker: qualifier };
  if (KNOWN_KEYS.has(key)) return { key };
  if (isCurrencyMarker(header)) return { key: '', currencyMarker: header };
  return { key: BRACKETED_QUALIFIER_PATTERN.test(header) ? getTermKey(name) : key };
}

/**
 * Assigns columns to fields by HEADER_SYNONYMS. Of columns with the same header, a field takes the
 * one nearest to the amount. isSuitable can reject a column by its content.
 */
export function matchHeaders(
  headers: readonly string[],
  isSuitable: (field: CsvField, columnIndex: number) => boolean = () => true,
): ColumnMapping {
  const mapping: ColumnMapping = {};
  let columns = headers
    .map((header, index) => ({ index, key: parseHeader(header).key }))
    .filter(({ key }) => KNOWN_KEYS.has(key));

  for (const { field, keys } of SYNONYM_KEYS) {
    // The half makes the column after the amount nearer than the one before it.
    const originIndex = mapping.amount === undefined ? 0 : mapping.amount + 0.5;
    const [column] = columns
      .filter(({ key, index }) => keys.includes(key) && isSuitable(field, index))
      .sort(
        (left, right) =>
          keys.indexOf(left.key) - keys.indexOf(right.key) ||
          Math.abs(left.index - originIndex) - Math.abs(right.index - originIndex),
      );
    if (!column) continue;
    mapping[field] = column.index;
    columns = columns.filter((candidate) => candidate !== column);
  }
  return mapping;
}

/** Returns the index of the first column that holds amounts. */
export function getAmountColumn(mapping: ColumnMapping): number | undefined {
  return mapping.amount ?? mapping.debit ?? mapping.credit;
}

export function hasRequiredColumns(mapping: ColumnMapping): boolean {
  return mapping.date !== undefined && getAmountColumn(mapping) !== undefined;
}
