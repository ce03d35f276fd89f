import { isBlankAmount, parseAmountCell } from '../cells/amount-cell';
import { isWrittenDate, parseDateCell } from '../cells/date-cell';
import type { ColumnMapping, CsvField, CsvTable } from '../csv-types';
import { type ColumnSample, matchesMost, sampleColumns } from './column-sample';
import { inferColumns } from './infer-columns';
import { getAmountColumn, hasRequiredColumns, matchHeaders, parseHeader } from './match-headers';
import {
  findCurrencyColumn,
  findNoteColumn,
  findPairedColumn,
  findTypeColumn,
} from './unnamed-columns';
import { getTermKey } from '../vocabulary/term-key';
import {
  CARD_TYPE_TERMS,
  CASH_TERMS,
  findTypeByTerm,
  TRANSFER_TERMS,
} from '../vocabulary/value-terms';

/** Returns the fields of mapping that a combination of columns changes. */
type MappingRule = (mapping: ColumnMapping, columns: readonly ColumnSample[]) => ColumnMapping;

const MAPPING_RULES: readonly MappingRule[] = [
  resolveAmountForm,
  resolveSecondAmount,
  resolveRate,
  resolveTypeAsCategory,
];

const UNNAMED_COLUMN_RULES: readonly MappingRule[] = [
  findPairedColumn,
  findTypeColumn,
  findCurrencyColumn,
  findNoteColumn,
];

const MISSING_COLUMN: ColumnSample = { index: -1, header: '', cells: [], values: [] };

/** Chooses each field's column by its header, or by content when the headers are not enough. */
export function mapColumns(table: CsvTable): { mapping: ColumnMapping; isInferred: boolean } {
  const columns = sampleColumns(table);
  const mapping = matchHeaders(table.headers, (field, index) =>
    isContentSuitable(field, getColumn(columns, index)),
  );
  for (const applyRule of MAPPING_RULES) Object.assign(mapping, applyRule(mapping, columns));
  if (hasRequiredColumns(mapping)) {
    for (const applyRule of UNNAMED_COLUMN_RULES)
      Object.assign(mapping, applyRule(mapping, columns));
    return { mapping, isInferred: false };
  }

  const inferredMapping = inferColumns(columns, mapping);
  // With its unreadable dates mapped, a row is reported as invalidDate and not as missingDate.
  inferredMapping.date ??= matchHeaders(table.headers).date;
  return { mapping: inferredMapping, isInferred: true };
}

function getColumn(columns: readonly ColumnSample[], index = -1): ColumnSample {
  return columns[index] ?? MISSING_COLUMN;
}

/** A header can have two meanings: "Valuta" is a currency or a date, "Income" a flag or a sum. */
function isContentSuitable(field: CsvField, { header, values }: ColumnSample): boolean {
  switch (field) {
    case 'amount':
      return values.some(parseAmountCell);
    case 'debit':
    case 'credit':
    case 'fee':
      return values.some(parseAmountCell) || values.every(isBlankAmount);
    case 'date':
      return values.some(parseDateCell);
    case 'currency':
    case 'baseCurrency':
      return !matchesMost(values, isWrittenDate);
    case 'type':
      return hasTypeTerms(values.map(getTermKey));
    case 'note':
      // On some statements, "Details" only repeats the sign.
      return (
        getTermKey(header) !== 'details' ||
        !matchesMost(values, (value) => /^(debit|credit)$/i.test(value))
      );
    default:
      return true;
  }
}

/** Beside "Cash", "Credit" and "Debit" are payment methods. */
function hasTypeTerms(keys: readonly string[]): boolean {
  const hasCash = keys.some((key) => CASH_TERMS.has(key));
  return keys.some((key) => findTypeByTerm(key) && !(hasCash && CARD_TYPE_TERMS.has(key)));
}

/** Keeps either the amount or the debit. "Total" beside a debit is a running total. */
function resolveAmountForm(
  mapping: ColumnMapping,
  columns: readonly ColumnSample[],
): ColumnMapping {
  if (mapping.amount === undefined || mapping.debit === undefined) return {};
  const hasValues = [mapping.debit, mapping.credit].some(
    (index) => getColumn(columns, index).values.length > 0,
  );
  const isAmountDerived =
    mapping.credit !== undefined ||
    parseHeader(getColumn(columns, mapping.amount).header).key === 'total';
  return hasValues && isAmountDerived ? { amount: undefined } : { debit: undefined };
}

/** Assigns a column such as "INR", or a second "Amount", which is in another currency. */
function resolveSecondAmount(
  mapping: ColumnMapping,
  columns: readonly ColumnSample[],
): ColumnMapping {
  const secondIndex = columns.find(({ index, header, values }) => {
    const { key, currencyMarker } = parseHeader(header);
    const isAmountHeader = key === 'amount' || (key === '' && currencyMarker !== undefined);
    return index !== mapping.amount && isAmountHeader && matchesMost(values, parseAmountCell);
  })?.index;
  if (getAmountColumn(mapping) === undefined) return { amount: secondIndex };
  if (mapping.amount === undefined) return {};

  const baseAmount = mapping.baseAmount ?? secondIndex;
  const { currencyMarker } = parseHeader(getColumn(columns, mapping.amount).header);
  if (baseAmount === undefined || !currencyMarker || mapping.baseCurrency !== undefined) {
    return { baseAmount };
  }
  // The first amount's header names its currency, so the currency column describes the second.
  return { baseAmount, baseCurrency: mapping.currency, currency: undefined };
}

/** Without both of its currencies, the direction of a rate is unknown. */
function resolveRate({ currency, baseCurrency }: ColumnMapping): ColumnMapping {
  return currency === undefined || baseCurrency === undefined ? { rate: undefined } : {};
}

/** "Type" is a payment method on a statement, but a category in a list of unsigned expenses. */
function resolveTypeAsCategory(
  mapping: ColumnMapping,
  columns: readonly ColumnSample[],
): ColumnMapping {
  if (mapping.category !== undefined || mapping.amount === undefined) return {};
  const typeIndex = mapping.type ?? mapping.subtype;
  const isSigned = getColumn(columns, mapping.amount).values.some(
    (value) => parseAmountCell(value)?.isNegative,
  );
  const holdsTypes = matchesMost(
    getColumn(columns, typeIndex).values.map(getTermKey),
    (key) => findTypeByTerm(key) ?? TRANSFER_TERMS.has(key),
  );
  return isSigned || holdsTypes ? {} : { category: typeIndex };
}
