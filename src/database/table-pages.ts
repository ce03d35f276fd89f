// A page is the UTF-8 JSON text {"table": name, "columns": [...], "rows": [[...], ...]}. SQLite
// writes and parses it, so rows never become JavaScript objects.
import { type RawBuilder, sql } from 'kysely';

import type { Database } from './database';
import { listTableDefinitions, type TableDefinition } from './table-definitions';

const PAGE_ROW_COUNT = 500;

export type PageConsumer = (page: Uint8Array) => Promise<void> | void;

/** Passes every row of every table to consumePage. Other queries can run between two pages. */
export async function readTablePages(database: Database, consumePage: PageConsumer): Promise<void> {
  for (const table of await listTableDefinitions(database)) {
    const columns = joinIdentifiers(table.columnNames);
    const keys = joinIdentifiers(table.keyColumnNames);
    let lastKey: object | undefined;
    do {
      const condition = lastKey ? sql`(${keys}) > (${sql.join(Object.values(lastKey))})` : sql`1`;
      const remainingRows = sql`FROM ${sql.id(table.name)} WHERE ${condition} ORDER BY ${keys}`;
      const pageResult = await sql<{ page: Uint8Array }>`
        SELECT CAST(json_object(
          'table', ${table.name},
          'columns', json(${JSON.stringify(table.columnNames)}),
          'rows', json_group_array(json(rowJson))
        ) AS BLOB) AS page
        FROM (
          SELECT json_array(${columns}) AS rowJson ${remainingRows} LIMIT ${sql.lit(PAGE_ROW_COUNT)}
        )`.execute(database);
      for (const { page } of pageResult.rows) await consumePage(page);

      const keyResult = await sql<object>`
        SELECT ${keys} ${remainingRows}
        LIMIT 1 OFFSET ${sql.lit(PAGE_ROW_COUNT - 1)}`.execute(database);
      lastKey = keyResult.rows[0];
    } while (lastKey);
  }
}

/**
 * Replaces every row with the pages that producePages supplies. Pages are untrusted: they supply
 * values only, which must satisfy the schema's constraints. database must be an open transaction.
 */
export async function replaceAllRows(
  database: Database,
  producePages: (insertPage: PageConsumer) => Promise<void>,
): Promise<void> {
  const tables = await listTableDefinitions(database);
  const { rows: triggers } = await sql<{ name: string; definition: string }>`
    SELECT name, sql AS definition FROM sqlite_schema WHERE type = 'trigger'`.execute(database);

  await sql`PRAGMA defer_foreign_keys = ON`.execute(database);
  // The pages already contain the effects of the triggers.
  for (const { name } of triggers) await sql`DROP TRIGGER ${sql.id(name)}`.execute(database);
  for (const { name } of tables) await sql`DELETE FROM ${sql.id(name)}`.execute(database);
  await producePages((page) => insertPage(database, tables, page));
  for (const { definition } of triggers) await sql.raw(definition).execute(database);
}

async function insertPage(
  database: Database,
  tables: TableDefinition[],
  page: Uint8Array,
): Promise<void> {
  const pageText = sql`CAST(${page} AS TEXT)`;
  const { rows } = await sql<{ header: string }>`
    SELECT json_extract(${pageText}, '$.table', '$.columns') AS header`.execute(database);
  const header = rows[0]?.header;
  const table = tables.find(
    ({ name, columnNames }) => JSON.stringify([name, columnNames]) === header,
  );
  if (!table) throw new Error(`page table and columns must match the schema, received ${header}`);

  const values = table.columnNames.map((_name, index) => sql`value ->> ${sql.lit(index)}`);
  // Without MATERIALIZED, SQLite serializes and parses each row again for every column.
  await sql`INSERT INTO ${sql.id(table.name)} (${joinIdentifiers(table.columnNames)})
    WITH pageRows (value) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(${pageText}, '$.rows'))
    SELECT ${sql.join(values)} FROM pageRows`.execute(database);
}

function joinIdentifiers(names: string[]): RawBuilder<unknown> {
  return sql.join(names.map((name) => sql.id(name)));
}
