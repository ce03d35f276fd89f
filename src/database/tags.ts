import { type SelectQueryBuilder, sql } from 'kysely';

import { normalizeTagName } from '@/lib/tags/tag-name';

import { type Database, runAtomically } from './database';
import type { DatabaseSchema } from './schema';

export interface Tag {
  id: string;
  name: string;
  transactionCount: number;
}

export interface UsedTag extends Tag {
  recurrenceRuleCount: number;
}

/** A condition on the tags table: a transaction or a recurrence rule has the tag. */
export const IS_TAG_USED = sql<boolean>`(
  EXISTS (SELECT 1 FROM transactionTags WHERE tagId = tags.id)
  OR EXISTS (SELECT 1 FROM recurrenceRuleTags WHERE tagId = tags.id)
)`;

function selectTags(database: Database): SelectQueryBuilder<DatabaseSchema, 'tags', Tag> {
  const transactionCount = sql<number>`(SELECT count(*) FROM transactionTags WHERE tagId = tags.id)`;
  return database
    .selectFrom('tags')
    .select(['id', 'name', transactionCount.as('transactionCount')])
    .orderBy('transactionCount', 'desc')
    .orderBy('name');
}

/** Returns every tag, the most used first. */
export function listTags(database: Database): Promise<Tag[]> {
  return selectTags(database).execute();
}

/** Returns the tags that deleteUnusedTags would keep, the most used first. */
export function listUsedTags(database: Database): Promise<UsedTag[]> {
  const ruleCount = sql<number>`(SELECT count(*) FROM recurrenceRuleTags WHERE tagId = tags.id)`;
  return selectTags(database)
    .select(ruleCount.as('recurrenceRuleCount'))
    .where(IS_TAG_USED)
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

/** When another tag already has the name, the tag with this id is merged into it. */
export function renameTag(database: Database, id: string, tagName: string): Promise<void> {
  const name = normalizeTagName(tagName);
  return runAtomically(database, async (database) => {
    const mergeTarget = await database
      .selectFrom('tags')
      .select('id')
      .where('name', '=', name)
      .where('id', '!=', id)
      .executeTakeFirst();
    if (mergeTarget) await mergeTag(database, id, mergeTarget.id);
    else await database.updateTable('tags').set({ name }).where('id', '=', id).execute();
    await deleteUnusedTags(database);
  });
}

async function mergeTag(database: Database, sourceId: string, targetId: string): Promise<void> {
  // OR IGNORE skips a record that has both tags; deleting the source tag cascades to that link.
  for (const tableName of ['transactionTags', 'recurrenceRuleTags']) {
    await sql`
      UPDATE OR IGNORE ${sql.table(tableName)} SET tagId = ${targetId} WHERE tagId = ${sourceId}
    `.execute(database);
  }
  await deleteTag(database, sourceId);
}

/** The transactions and recurrence rules that have the tag are kept. */
export function deleteTag(database: Database, id: string): Promise<void> {
  return runAtomically(database, async (database) => {
    await database.deleteFrom('tags').where('id', '=', id).execute();
    await deleteUnusedTags(database);
  });
}

/** Deletes the tags that no transaction and no recurrence rule uses. */
export async function deleteUnusedTags(database: Database): Promise<void> {
  await sql`DELETE FROM tags WHERE NOT ${IS_TAG_USED}`.execute(database);
}
