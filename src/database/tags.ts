import { sql } from 'kysely';

import { normalizeTagName } from '@/lib/tags/tag-name';

import type { Database } from './database';

export interface Tag {
  id: string;
  name: string;
  transactionCount: number;
}

/** Returns every tag, the most used first. */
export function listTags(database: Database): Promise<Tag[]> {
  const transactionCount = sql<number>`(SELECT count(*) FROM transactionTags WHERE tagId = tags.id)`;
  return database
    .selectFrom('tags')
    .select(['id', 'name', transactionCount.as('transactionCount')])
    .orderBy('transactionCount', 'desc')
    .orderBy('name')
    .execute();
}

/** Creates the tags that do not exist yet and returns one row for each distinct normalized name. */
export async function upsertTags(
  database: Database,
  tagNames: readonly string[],
): Promise<Pick<Tag, 'id' | 'name'>[]> {
  const names = [...new Set(tagNames.map(normalizeTagName))];
  if (names.length === 0) return [];
  await database
    .insertInto('tags')
    .values(names.map((name) => ({ name })))
    .onConflict((conflict) => conflict.column('name').doNothing())
    .execute();
  return database.selectFrom('tags').select(['id', 'name']).where('name', 'in', names).execute();
}

export async function setTransactionTags(
  database: Database,
  transactionId: string,
  tagNames: readonly string[],
): Promise<void> {
  await database.deleteFrom('transactionTags').where('transactionId', '=', transactionId).execute();
  for (const tag of await upsertTags(database, tagNames)) {
    await database.insertInto('transactionTags').values({ transactionId, tagId: tag.id }).execute();
  }
  await deleteUnusedTags(database);
}

/** Deletes the tags that no transaction and no recurrence rule uses. */
export async function deleteUnusedTags(database: Database): Promise<void> {
  await sql`
    DELETE FROM tags
    WHERE NOT EXISTS (SELECT 1 FROM transactionTags WHERE tagId = tags.id)
      AND NOT EXISTS (SELECT 1 FROM recurrenceRuleTags WHERE tagId = tags.id)
  `.execute(database);
}
