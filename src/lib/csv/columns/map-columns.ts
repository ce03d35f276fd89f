import { isBlankAmount, parseAmountCell } from '../cells/amount-cell';
import { isWrittenDate, parseDateCell } from '../cells/date-cell';
import type { ColumnMapping, CsvField, CsvTable } from '../csv-types';
import { getTermKey } from '../vocabulary/term-key';
import { findTypeByTerm } from '../vocabulary/value-terms';
import { type ColumnSample, matchesMost, sampleColumns } from './column-sample';
import { inferColumns } from './infer-columns';
import { getAmountColumn, hasRequiredColumns, matchHeaders, parseHeader } from './match-headers';

/** Chooses each field's column by its header, or by content when the headers are not enough. */
export function mapColumns(table: CsvTable): { mapping: ColumnMapping; isInferred: boolean } {
  const columns = sampleColumns(table);
  const getValues = (index = -1): string[] => columns[index]?.values ?? [];
  const mapping = matchHeaders(table.headers, (field, index) =>
    isContentSuitable(field, getValues(index)),
  );

  const currencyNamedIndex = columns.find(isCurrencyNamedColumn)?.index;
  if (getAmountColumn(mapping) === undefined) mapping.amount = currencyNamedIndex;
  else mapping.baseAmount ??= currencyNamedIndex;

  // An amount beside debit and credit columns repeats them.
  const hasPair = mapping.debit !== undefined && mapping.credit !== undefined;
  if (hasPair && getValues(mapping.debit).length + getValues(mapping.credit).length > 0) {
    mapping.amount = undefined;
  } else if (mapping.amount !== undefined) {
    mapping.debit = undefined;
  }

  // Without a stated target currency, the direction of a rate is unknown.
  if (mapping.baseCurrency === undefined || mapping.currency === undefined) {
    mapping.rate = undefined;
  }

  // "Type" is a payment method on a statement, and a category in a list of unsigned expenses.
  const amounts = getValues(mapping.amount).map(parseAmountCell);
  const isUnsigned = amounts.length > 0 && !amounts.some((amount) => amount?.isNegative);
  if (isUnsigned && mapping.type === undefined) mapping.category ??= mapping.subtype;

  if (hasRequiredColumns(mapping)) return { mapping, isInferred: false };
  return { mapping: inferColumns(columns, mapping), isInferred: true };
}

/** Resolves headers with several meanings: "Valuta" is a currency or a date, "Income" a flag or a sum. */
function isContentSuitable(field: CsvField, values: readonly string[]): boolean {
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
      return values.some((value) => findTypeByTerm(getTermKey(value)));
    default:
      return true;
  }
}

/** True for a column of amounts whose header is a currency, such as "INR". */
function isCurrencyNamedColumn({ header, values }: ColumnSample): boolean {
  const { key, currencyMarker } = parseHeader(header);
  return key === '' && currencyMarker !== undefined && matchesMost(values, parseAmountCell);
}
