import { sql } from 'kysely';

import type { Database } from './database';

export interface TableDefinition {
  name: string;
  /** Starts with "rowid" when the table has one, because queries order by it. */
  columnNames: string[];
  keyColumnNames: string[];
}

/** Reads every table from the schema itself, so that no table can be left out of a backup. */
export async function listTableDefinitions(database: Database): Promise<TableDefinition[]> {
  const { rows } = await sql<{ name: string; hasRowid: number; columns: string; keys: string }>`
    SELECT list.name, NOT list.wr AS hasRowid,
      json_group_array(info.name ORDER BY info.cid) AS columns,
      json_group_array(info.name ORDER BY info.pk) FILTER (WHERE info.pk > 0) AS keys
    FROM pragma_table_list AS list, pragma_table_info(list.name) AS info
    WHERE list.schema = 'main' AND list.type = 'table' AND list.name NOT GLOB 'sqlite_*'
    GROUP BY list.name
    ORDER BY list.name`.execute(database);

  return rows.map(({ name, hasRowid, columns, keys }) => ({
    name,
    columnNames: hasRowid ? ['rowid', ...JSON.parse(columns)] : JSON.parse(columns),
    keyColumnNames: hasRowid ? ['rowid'] : JSON.parse(keys),
  }));
}
