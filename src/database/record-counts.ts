import { sql } from 'kysely';

import type { Database } from './database';
import { IS_TAG_USED } from './tags';

export interface RecordCounts {
  categoryCount: number;
  tagCount: number;
  recurrenceRuleCount: number;
}

export function getRecordCounts(database: Database): Promise<RecordCounts> {
  return database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM categories WHERE deletedAt IS NULL)`.as('categoryCount'),
      sql<number>`(SELECT count(*) FROM tags WHERE ${IS_TAG_USED})`.as('tagCount'),
      sql<number>`(SELECT count(*) FROM recurrenceRules)`.as('recurrenceRuleCount'),
    ])
    .executeTakeFirstOrThrow();
}
