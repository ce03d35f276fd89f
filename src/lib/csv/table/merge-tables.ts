// A spreadsheet can hold several tables, such as "Expenses" beside or above "Income".
import { forEachInChunks } from '@/lib/async/process-in-chunks';

import { matchHeaders } from '../columns/match-headers';
import type { CsvRow, CsvTable } from '../csv-types';
import { getCell } from '../parse-row';
import { getTableSignature } from './table-signature';
import { getTermKey } from '../vocabulary/term-key';
import { findTypeByTerm } from '../vocabulary/value-terms';

type ColumnRange = [startIndex: number, endIndex: number];

interface TableHeader {
  /** A column's key is its field, or its offset in the table when it has no field. */
  columnsByKey: Map<string, { index: number; header: string }>;
  /** The transaction type that the table's title names, or an empty string. */
  type: string;
}

/** A header row with the rows below it. */
interface Section {
  tables: TableHeader[];
  columnCount: number;
  rows: CsvRow[];
}

const TYPE_HEADER = 'Income or expense';

/**
 * Merges the tables of sheet into one. When their titles name both types, it adds a type column.
 * titles are the cells of the row above sheet.headers.
 */
export async function mergeTables(sheet: CsvTable, titles: readonly string[]): Promise<CsvTable> {
  if (getTableSignature(sheet.headers) === null) return sheet;
  const sections = await splitSections(sheet, titles);
  const allTables = sections.flatMap(({ tables }) => tables);
  if (allTables.length === 1) return sheet;

  const columns = [...new Map(allTables.flatMap(({ columnsByKey }) => [...columnsByKey]))];
  const hasBothTypes = new Set(allTables.map(({ type }) => type).filter(Boolean)).size === 2;
  const headers = columns.map(([, { header }]) => header);
  if (hasBothTypes) headers.push(TYPE_HEADER);

  const mergedRows: CsvRow[] = [];
  for (const { tables, columnCount, rows } of sections) {
    await forEachInChunks(rows, (row) => {
      for (const { columnsByKey, type } of tables) {
        const cells = columns.map(([key]) => getCell(row, columnsByKey.get(key)?.index));
        if (!cells.some(Boolean)) continue;
        if (hasBothTypes) cells.push(type);
        mergedRows.push({ ...row, cells: [...cells, ...row.cells.slice(columnCount)] });
      }
    });
  }
  return { headers, rows: mergedRows };
}

async function splitSections(sheet: CsvTable, titles: readonly string[]): Promise<Section[]> {
  const signature = getTableSignature(sheet.headers);
  let section = createSection(sheet.headers, titles);
  const sections = [section];
  await forEachInChunks(sheet.rows, (row) => {
    if (hasDigits(row) || getTableSignature(row.cells) !== signature) {
      section.rows.push(row);
      return;
    }
    const lastRow = section.rows.at(-1);
    const titleRow = lastRow && !hasDigits(lastRow) ? section.rows.pop() : undefined;
    section = createSection(row.cells, titleRow?.cells ?? []);
    sections.push(section);
  });
  return sections;
}

function hasDigits({ cells }: CsvRow): boolean {
  return cells.some((cell) => /\p{N}/u.test(cell));
}

function createSection(headers: readonly string[], titles: readonly string[]): Section {
  const tables = findTableRanges(headers).map(([startIndex, endIndex]) => {
    const tableHeaders = headers.slice(startIndex, endIndex);
    const fields = Object.entries(matchHeaders(tableHeaders));
    const columns = tableHeaders.map((header, offset) => {
      const key = fields.find(([, index]) => index === offset)?.[0] ?? String(offset);
      return [key, { index: startIndex + offset, header }] as const;
    });
    const title = titles.slice(startIndex, endIndex).join('');
    return { columnsByKey: new Map(columns), type: findTypeByTerm(getTermKey(title)) ?? '' };
  });
  return { tables, columnCount: headers.length, rows: [] };
}

/** A table starts after an empty column or where the first header repeats. */
function findTableRanges(headers: readonly string[]): ColumnRange[] {
  const firstHeader = headers.find(Boolean);
  const startIndexes = headers.flatMap((header, index) =>
    header && (!headers[index - 1] || header === firstHeader) ? [index] : [],
  );
  const ranges = startIndexes.map((startIndex, index): ColumnRange => [
    startIndex,
    startIndexes[index + 1] ?? headers.length,
  ]);
  const signatures = ranges.map((range) => getTableSignature(headers.slice(...range)));
  const firstSignature = signatures.find(Boolean);
  const tableRanges = ranges.filter((_range, index) => signatures[index] === firstSignature);
  return tableRanges.length > 1 ? tableRanges : [[0, headers.length]];
}
