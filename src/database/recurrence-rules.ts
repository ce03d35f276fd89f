import { type Insertable, sql } from 'kysely';

import type { LocalDate } from '@/lib/dates/local-date';
import { getDatePart, getTimePart, type LocalTime } from '@/lib/dates/offset-date-time';
import { getOccurrenceAfter, type RecurrenceFrequency } from '@/lib/recurrence/recurrence-schedule';
import { normalizeText } from '@/lib/text/normalize-text';

import type { Database } from './database';
import type { RecurrenceRulesTable } from './schema/recurrence-tables';
import { deleteUnusedTags, upsertTags } from './tags';
import type { TransactionInput } from './transactions';

export interface RecurrenceOptions {
  frequency: RecurrenceFrequency;
  /** The last day that an occurrence may fall on. */
  endDate: LocalDate | null;
}

export interface RecurrenceRule
  extends
    RecurrenceOptions,
    Pick<
      TransactionInput,
      'type' | 'amountMinor' | 'currency' | 'categoryId' | 'note' | 'tagNames'
    > {
  id: string;
  anchorDate: LocalDate;
  localTime: LocalTime;
  /** The first occurrence that has not been created. */
  nextDate: LocalDate;
  paused: boolean;
  /** True when nextDate is after endDate. */
  hasEnded: boolean;
  categoryName: string;
  categoryColorHex: string;
  categoryIcon: string;
}

type EditableColumns = Omit<
  Insertable<RecurrenceRulesTable>,
  'anchorDate' | 'nextDate' | 'createdAt'
>;

const TAG_NAMES_JSON = sql<string>`(
  SELECT json_group_array(tags.name) FROM recurrenceRuleTags
  JOIN tags ON tags.id = recurrenceRuleTags.tagId
  WHERE recurrenceRuleTags.recurrenceRuleId = recurrenceRules.id
)`;

/** Returns every rule, the next due first. */
export async function listRecurrenceRules(database: Database): Promise<RecurrenceRule[]> {
  const rows = await database
    .selectFrom('recurrenceRules')
    .innerJoin('categories', 'categories.id', 'recurrenceRules.categoryId')
    .selectAll('recurrenceRules')
    .select(['name as categoryName', 'colorHex as categoryColorHex', 'icon as categoryIcon'])
    .select(TAG_NAMES_JSON.as('tagNames'))
    .orderBy('nextDate')
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => ({
    ...row,
    paused: Boolean(row.paused),
    hasEnded: row.endDate !== null && row.nextDate > row.endDate,
    tagNames: (JSON.parse(row.tagNames) as string[]).sort(),
  }));
}

export async function findRecurrenceRule(
  database: Database,
  id: string,
): Promise<RecurrenceRule | null> {
  return (await listRecurrenceRules(database)).find((rule) => rule.id === id) ?? null;
}

/** Creates a rule whose first occurrence is firstTransaction, which the caller saves. */
export async function insertRecurrenceRule(
  database: Database,
  firstTransaction: TransactionInput,
  options: RecurrenceOptions,
): Promise<string> {
  const anchorDate = getDatePart(firstTransaction.occurredAt);
  const { id } = await database
    .insertInto('recurrenceRules')
    .values({
      ...createRuleColumns(firstTransaction, options),
      anchorDate,
      nextDate: getOccurrenceAfter({ frequency: options.frequency, anchorDate }, anchorDate),
      createdAt: new Date().toISOString(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await setRuleTags(database, id, firstTransaction.tagNames);
  return id;
}

/** Changes no existing transaction. database must be an open database transaction. */
export async function updateRecurrenceRule(
  database: Database,
  id: string,
  nextTransaction: TransactionInput,
  schedule: RecurrenceOptions & Pick<RecurrenceRule, 'anchorDate' | 'nextDate'>,
): Promise<void> {
  const { anchorDate, nextDate } = schedule;
  await database
    .updateTable('recurrenceRules')
    .set({ ...createRuleColumns(nextTransaction, schedule), anchorDate, nextDate })
    .where('id', '=', id)
    .execute();
  await setRuleTags(database, id, nextTransaction.tagNames);
}

export async function hasOccurrenceOnDate(
  database: Database,
  ruleId: string,
  date: LocalDate,
): Promise<boolean> {
  const row = await database
    .selectFrom('transactions')
    .select('id')
    .where('recurrenceRuleId', '=', ruleId)
    .where('localDate', '=', date)
    .executeTakeFirst();
  return row !== undefined;
}

export async function setRecurrenceState(
  database: Database,
  id: string,
  { nextDate, paused }: Pick<RecurrenceRule, 'nextDate' | 'paused'>,
): Promise<void> {
  await database
    .updateTable('recurrenceRules')
    .set({ nextDate, paused: Number(paused) })
    .where('id', '=', id)
    .execute();
}

/** The transactions that the rule created are kept. */
export async function deleteRecurrenceRule(database: Database, id: string): Promise<void> {
  await database.deleteFrom('recurrenceRules').where('id', '=', id).execute();
}

function createRuleColumns(
  transaction: TransactionInput,
  options: RecurrenceOptions,
): EditableColumns {
  const { type, amountMinor, currency, categoryId } = transaction;
  return {
    type,
    amountMinor,
    currency,
    categoryId,
    note: normalizeText(transaction.note ?? '') || null,
    localTime: getTimePart(transaction.occurredAt),
    frequency: options.frequency,
    endDate: options.endDate,
  };
}

async function setRuleTags(
  database: Database,
  recurrenceRuleId: string,
  tagNames: readonly string[],
): Promise<void> {
  await database
    .deleteFrom('recurrenceRuleTags')
    .where('recurrenceRuleId', '=', recurrenceRuleId)
    .execute();
  for (const tag of await upsertTags(database, tagNames)) {
    await database
      .insertInto('recurrenceRuleTags')
      .values({ recurrenceRuleId, tagId: tag.id })
      .execute();
  }
  await deleteUnusedTags(database);
}
