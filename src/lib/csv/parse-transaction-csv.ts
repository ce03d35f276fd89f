import {
  forEachInChunks,
  type ProgressListener,
  scaleProgress,
} from '@/lib/async/process-in-chunks';
import { getToday, type LocalDate } from '@/lib/dates/local-date';
import { createRegion, type DevicePreferences } from '@/lib/region/region';
import { getAllowedDateRange } from '@/lib/transactions/transaction-limits';

import { parseCurrencyCell } from './cells/currency-cell';
import { mapColumns } from './columns/map-columns';
import { getAmountColumn, parseHeader } from './columns/match-headers';
import { type ConversionRules, createTransaction } from './create-transaction';
import type {
  ColumnMapping,
  CsvAmbiguity,
  CsvOverrides,
  CsvParseResult,
  CsvTable,
  CsvTransaction,
  SkippedRow,
} from './csv-types';
import { EXPORT_HEADERS } from './format-transaction-csv';
import { inferDateOrder } from './inference/infer-date-order';
import { inferMarkRole } from './inference/infer-mark-role';
import { inferRates } from './inference/infer-rates';
import { inferSigns } from './inference/infer-signs';
import { markAccountTransfers } from './inference/infer-transfers';
import { createRowParser, type ParsedRecord } from './parse-row';
import { readCsvTable } from './table/read-csv-table';

export interface CsvParseOptions extends Pick<DevicePreferences, 'locale' | 'decimalSeparator'> {
  baseCurrency: string;
  /** Limits future dates. The default is the device's date. */
  today?: LocalDate;
  overrides?: CsvOverrides;
  onProgress?: ProgressListener;
}

/**
 * Reads the transactions of a CSV file from another app, a bank or a spreadsheet, yielding to the
 * event loop as it works. Rejects with CsvFileError when the whole file is refused.
 */
export async function parseTransactionCsv(
  bytes: Uint8Array,
  options: Omit<CsvParseOptions, 'onProgress'>,
): Promise<CsvParseResult> {
  return parseTransactionTable(await readCsvTable(bytes), options);
}

/** The second half of parseTransactionCsv, which a preview repeats after each correction. */
export async function parseTransactionTable(
  table: CsvTable,
  options: CsvParseOptions,
): Promise<CsvParseResult> {
  const { baseCurrency, overrides = {}, onProgress } = options;
  const { mapping, isInferred } = overrides.mapping
    ? { mapping: overrides.mapping, isInferred: false }
    : mapColumns(table);
  const defaultCurrency =
    overrides.defaultCurrency ??
    findHeaderCurrency(table, getAmountColumn(mapping), baseCurrency) ??
    baseCurrency;

  const records: ParsedRecord[] = [];
  const skippedRows: SkippedRow[] = [];
  const parseRow = createRowParser({
    mapping,
    defaultCurrency,
    columnCount: table.headers.length,
    isOwnExport: EXPORT_HEADERS.every((header) => table.headers.includes(header)),
  });
  await forEachInChunks(
    table.rows,
    (row) => {
      const result = parseRow(row);
      if (typeof result === 'string') skippedRows.push({ ...row, reason: result });
      else records.push(...result);
    },
    scaleProgress(onProgress, 0, 0.5),
  );

  const { rules, ambiguities } = await inferRules(table, records, mapping, options);
  const transactions: CsvTransaction[] = [];
  await forEachInChunks(
    records,
    (record) => {
      const isExcluded = record.isTransfer && !overrides.includesTransfers;
      const result = isExcluded ? 'transfer' : createTransaction(record, rules);
      if (typeof result === 'string') skippedRows.push({ ...record.row, reason: result });
      else transactions.push(result);
    },
    scaleProgress(onProgress, 0.5, 1),
  );

  return {
    transactions,
    skippedRows: skippedRows.sort((left, right) => left.rowNumber - right.rowNumber),
    ambiguities,
    mapping,
    isMappingInferred: isInferred,
    defaultCurrency,
  };
}

async function inferRules(
  table: CsvTable,
  records: readonly ParsedRecord[],
  mapping: ColumnMapping,
  options: CsvParseOptions,
): Promise<{ rules: ConversionRules; ambiguities: CsvAmbiguity[] }> {
  const { baseCurrency, today = getToday(), overrides = {} } = options;
  const region = createRegion(options);

  await markAccountTransfers(records, mapping);
  const dates = await inferDateOrder(records, region, overrides.dateOrder);
  const marks = await inferMarkRole(records, region, overrides.markRole);
  const signs = await inferSigns(records, mapping, overrides);
  const readRate = await inferRates(records, {
    mapping,
    region,
    baseCurrency,
    headerCurrency: findHeaderCurrency(table, mapping.baseAmount, baseCurrency),
    readDecimal: marks.readDecimal,
  });

  return {
    rules: {
      mapping,
      allowedRange: getAllowedDateRange(today),
      dateOrder: dates.dateOrder,
      readDecimal: marks.readDecimal,
      getType: signs.getType,
      getFeeType: signs.getFeeType,
      readRate,
    },
    ambiguities: [...dates.ambiguities, ...marks.ambiguities, ...signs.ambiguities],
  };
}

/** Returns the currency that a header such as "Amount (EUR)" names. */
function findHeaderCurrency(
  table: CsvTable,
  columnIndex: number | undefined,
  baseCurrency: string,
): string | undefined {
  if (columnIndex === undefined) return undefined;
  const { currencyMarker } = parseHeader(table.headers[columnIndex] ?? '');
  return currencyMarker && parseCurrencyCell(currencyMarker, baseCurrency);
}
