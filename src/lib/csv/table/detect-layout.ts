import Papa from 'papaparse';

import { parseAmountCell } from '../cells/amount-cell';
import { isWrittenDate } from '../cells/date-cell';
import { matchHeaders } from '../columns/match-headers';
import type { CsvRow } from '../csv-types';
import { getTableSignature } from './table-signature';

export interface CsvLayout {
  delimiter: string;
  /** With "\n", the carriage return of a Windows line end is trimmed from the last cell. */
  newline: '\n' | '\r';
  /** Spaces precede opening quotes, as in a, "b, c". */
  hasPaddedQuotes: boolean;
  /** The cells of the row above the header. */
  titles?: string[];
  headers: string[];
  firstDataRowNumber: number;
}

interface TableStart extends Pick<CsvLayout, 'titles' | 'headers' | 'firstDataRowNumber'> {
  /** Compares the results of different delimiters. */
  score: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 60;
const MAX_COLUMN_COUNT = 256;

/** Trims the cells and drops the empty rows. records[0] has the number firstRowNumber. */
export function createRows(records: readonly string[][], firstRowNumber: number): CsvRow[] {
  return records
    .map((record, index) => ({
      rowNumber: firstRowNumber + index,
      cells: record.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

/**
 * Finds the delimiter and the first row of the table, or returns null when text has no dates with
 * amounts. Papa Parse's own delimiter detection fails on titles and on decimal commas.
 */
export function detectLayout(text: string): CsvLayout | null {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const newline = Papa.parse(sample, { preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';

  const candidates = DELIMITERS.flatMap((delimiter) => {
    const records = Papa.parse<string[]>(sample, { delimiter, newline }).data;
    const rows = createRows(records, 1).slice(0, SAMPLE_ROW_COUNT);
    const start = findStartByHeader(rows) ?? findStartByContent(rows);
    const hasPaddedQuotes = records.some((record) => record.some((cell) => /^ +"/.test(cell)));
    return start ? [{ ...start, delimiter, newline, hasPaddedQuotes } as const] : [];
  });
  return candidates.sort((left, right) => right.score - left.score)[0] ?? null;
}

/**
 * Finds the row that names the most fields, among those that name a date and an amount. The table
 * starts earlier when one that it can be merged with is above it.
 */
function findStartByHeader(rows: readonly CsvRow[]): TableStart | undefined {
  const starts = rows.flatMap(({ cells, rowNumber }, index) => {
    const signature = getTableSignature(cells);
    if (signature === null || cells.some(isWrittenDate)) return [];
    return {
      signature,
      titles: rows[index - 1]?.cells,
      headers: cells,
      firstDataRowNumber: rowNumber + 1,
      score: SAMPLE_ROW_COUNT + Object.keys(matchHeaders(cells)).length,
    };
  });
  const [bestStart] = [...starts].sort((left, right) => right.score - left.score);
  return starts.find(({ signature }) => signature === bestStart?.signature);
}

/** Finds the first row with a date and an amount. A row of labels above it is the header. */
function findStartByContent(rows: readonly CsvRow[]): TableStart | undefined {
  const dataRows = rows.filter(
    ({ cells }) =>
      cells.some(isWrittenDate) &&
      cells.some((cell) => parseAmountCell(cell) !== null && !isWrittenDate(cell)),
  );
  // A narrower row above the table is a statement's opening balance.
  const typicalWidth = dataRows[Math.floor(dataRows.length / 2)]?.cells.length ?? 0;
  const firstRow = dataRows.find(({ cells }) => cells.length >= typicalWidth);
  if (!firstRow) return undefined;

  const labels = rows[rows.indexOf(firstRow) - 1]?.cells ?? [];
  const isHeader =
    labels.filter(Boolean).length > 1 &&
    !labels.some((cell) => isWrittenDate(cell) || parseAmountCell(cell));
  const columnCount = Math.max(...dataRows.map(({ cells }) => cells.length));
  return {
    headers: Array.from({ length: columnCount }, (_, index) => (isHeader && labels[index]) || ''),
    // Without a header, nothing marks the rows above as a title, so they are read and reported.
    firstDataRowNumber: isHeader ? firstRow.rowNumber : 1,
    score: dataRows.length,
  };
}
