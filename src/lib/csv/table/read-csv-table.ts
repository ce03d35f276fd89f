import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa, { type Parser, type ParseResult } from 'papaparse';

import type { ProgressListener } from '@/lib/async/process-in-chunks';
import { startTimeSlice } from '@/lib/async/time-slice';

import { assertFileSize, CsvFileError } from '../csv-file-error';
import { MAX_ROW_COUNT } from '../csv-limits';
import type { CsvRow, CsvTable } from '../csv-types';
import { createRows, type CsvLayout, detectLayout } from './detect-layout';
import { mergeTables } from './merge-tables';

const CHUNK_LENGTH = 64 * 1024;
const MAX_ROW_LENGTH = 4 * CHUNK_LENGTH;
// Counts empty rows too. A spreadsheet can save all of its 1,048,576 rows.
const MAX_RECORD_COUNT = 1_100_000;
const BINARY_START_PATTERN = /^[^\r\n]{0,256}\0/;

/** Splits a file into its header and rows. Rejects with CsvFileError. */
export async function readCsvTable(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<CsvTable> {
  assertFileSize(bytes.byteLength);
  const text = legacyHookDecode(bytes);
  if (!/\S/.test(text)) throw new CsvFileError('empty', 'file must contain text');

  const layout = BINARY_START_PATTERN.test(text) ? null : detectLayout(text);
  if (!layout) {
    throw new CsvFileError('notCsv', 'file must be CSV text with a date and an amount column');
  }
  // In a file that declares its encoding, such as an export, U+FFFD is part of the text.
  if (text.includes('\ufffd') && getBOMEncoding(bytes) === null) {
    throw new CsvFileError('undecodable', 'file must be UTF-8, or UTF-16 with a byte order mark');
  }

  const csv = layout.hasPaddedQuotes ? removeQuotePadding(text, layout.delimiter) : text;
  const rows = await readRows(csv, layout, onProgress);
  if (rows.length === 0) throw new CsvFileError('empty', 'file must have a row below its header');
  return mergeTables({ headers: layout.headers, rows }, layout.titles ?? []);
}

/** Papa Parse recognizes a quoted field only when the quote directly follows the delimiter. */
function removeQuotePadding(text: string, delimiter: string): string {
  const quotedFieldPattern = new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm');
  return text.replace(quotedFieldPattern, '$1$2');
}

function readRows(
  text: string,
  { delimiter, newline, firstDataRowNumber }: CsvLayout,
  onProgress?: ProgressListener,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  const yieldIfDue = startTimeSlice();
  let nextRowNumber = 1;
  let readLength = 0;

  async function appendChunk(chunk: ParseResult<string[]>): Promise<void> {
    assertQuotesClosed(chunk, nextRowNumber);
    for (const row of createRows(chunk.data, nextRowNumber)) {
      if (row.rowNumber >= firstDataRowNumber) rows.push(row);
    }
    nextRowNumber += chunk.data.length;
    readLength += CHUNK_LENGTH;

    if (rows.length > MAX_ROW_COUNT || nextRowNumber > MAX_RECORD_COUNT) {
      throw new CsvFileError('tooManyRows', `row count must be at most ${MAX_ROW_COUNT}`);
    }
    // Papa Parse reads an unfinished row again with every chunk, which takes quadratic time.
    if (readLength - chunk.meta.cursor > MAX_ROW_LENGTH) throw createQuoteError(nextRowNumber);
    onProgress?.(chunk.meta.cursor / text.length);
    await yieldIfDue();
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk(chunk: ParseResult<string[]>, parser: Parser) {
        parser.pause();
        appendChunk(chunk)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

/** A stray quote within one line is harmless. One that spans lines has swallowed other rows. */
function assertQuotesClosed({ data, errors }: ParseResult<string[]>, firstRowNumber: number): void {
  for (const rowIndex of new Set(errors.map(({ row = 0 }) => row))) {
    if (data[rowIndex]?.some((cell) => /[\r\n]/.test(cell.trim()))) {
      throw createQuoteError(firstRowNumber + rowIndex);
    }
  }
}

function createQuoteError(rowNumber: number): CsvFileError {
  return new CsvFileError('unclosedQuote', `row ${rowNumber} has an unclosed quote`, rowNumber);
}
