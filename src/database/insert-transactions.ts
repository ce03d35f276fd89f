import { sql } from 'kysely';

import { normalizeTagName } from '@/lib/tags/tag-name';

import type { Database } from './database';
import { upsertTags } from './tags';
import { createTransactionColumns, type TransactionInput } from './transactions';

export interface BatchTransactionInput extends TransactionInput {
  archived?: boolean;
  importId?: string;
  importKey?: string;
}

/**
 * Inserts a batch of transactions and their tags with a constant number of statements, and returns
 * their ids in the order of inputs. It updates neither lastRates nor the alert log. Rows are bound
 * as one JSON parameter, which costs far less than one parameter for each value.
 */
export async function insertTransactions(
  database: Database,
  inputs: readonly BatchTransactionInput[],
  baseCurrency: string,
): Promise<string[]> {
  const timestamp = new Date().toISOString();
  const rows = inputs.map((input) =>
    Object.assign(createTransactionColumns(input, baseCurrency), {
      archived: Number(input.archived ?? false),
      importId: input.importId ?? null,
      importKey: input.importKey ?? null,
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
  );
  if (!rows[0]) return [];

  const columnNames = Object.keys(rows[0]);
  const { rows: insertedRows } = await sql<{ rowid: number; id: string }>`
    INSERT INTO transactions (${sql.join(columnNames.map((name) => sql.id(name)))})
    SELECT ${sql.join(columnNames.map((_name, index) => sql`value ->> ${sql.lit(index)}`))}
    FROM json_each(${JSON.stringify(rows.map(Object.values))})
    RETURNING rowid, id
  `.execute(database);

  // The order of RETURNING is unspecified, but rowid follows the insertion order.
  const ids = insertedRows.sort((left, right) => left.rowid - right.rowid).map(({ id }) => id);
  await insertTagLinks(database, ids, inputs);
  return ids;
}

async function insertTagLinks(
  database: Database,
  ids: readonly string[],
  inputs: readonly TransactionInput[],
): Promise<void> {
  const links = inputs.flatMap(({ tagNames }, index) =>
    tagNames.map((name) => [ids[index], normalizeTagName(name)]),
  );
  if (links.length === 0) return;
  await upsertTags(
    database,
    inputs.flatMap(({ tagNames }) => tagNames),
  );
  await sql`
    INSERT OR IGNORE INTO transactionTags (transactionId, tagId)
    SELECT link.value ->> 0, tags.id
    FROM json_each(${JSON.stringify(links)}) AS link JOIN tags ON tags.name = link.value ->> 1
  `.execute(database);
}
