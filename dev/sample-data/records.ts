// Inserts records that name their categories. Sample data, benchmarks and tests all use these.
import { type Category, listCategories } from '@/database/categories';
import type { Database } from '@/database/database';
import { getSettings } from '@/database/settings';
import { setTransactionArchived, type TransactionInput } from '@/database/transactions';
import {
  type SaveTransactionRequest,
  writeTransaction,
} from '@/features/transactions/save-transaction';
import { BUDGET_PERIOD_UNITS, type BudgetPeriod } from '@/lib/budgets/budget-period';
import type { BudgetRevision } from '@/lib/budgets/budget-revisions';
import { getToday, type LocalDate } from '@/lib/dates/local-date';
import { combineDateAndTime, formatOffsetDateTime } from '@/lib/dates/offset-date-time';
import { getPeriodStart } from '@/lib/dates/periods';

export interface TransactionRecord extends Partial<Omit<TransactionInput, 'type' | 'categoryId'>> {
  /** Also decides the type. The default is Food. */
  categoryName?: string;
  /** Short for an occurredAt at noon on this day. The default is now. */
  date?: LocalDate;
  archived?: boolean;
  recurrence?: SaveTransactionRequest['recurrence'];
}

export interface BudgetRecord {
  name?: string;
  period?: BudgetPeriod;
  thresholdPct?: number;
  /** The default is all expenses. */
  categoryNames?: string[];
  /** Short for one revision from the current period. */
  limitMinor?: number;
  revisions?: BudgetRevision[];
}

export async function getCategoryByName(database: Database, name: string): Promise<Category> {
  const category = (await listCategories(database)).find((candidate) => candidate.name === name);
  if (!category) throw new Error(`no category has name "${name}"`);
  return category;
}

export async function createTransactionInput(
  database: Database,
  record: TransactionRecord = {},
): Promise<TransactionInput> {
  const category = await getCategoryByName(database, record.categoryName ?? 'Food');
  const defaultOccurredAt = record.date
    ? combineDateAndTime(record.date, '12:00:00')
    : formatOffsetDateTime(new Date());
  return {
    type: category.type,
    categoryId: category.id,
    amountMinor: record.amountMinor ?? 450,
    currency: record.currency ?? (await getSettings(database)).baseCurrency,
    rateToBase: record.rateToBase ?? '1',
    occurredAt: record.occurredAt ?? defaultOccurredAt,
    note: record.note ?? null,
    tagNames: record.tagNames ?? [],
    receiptImagePath: record.receiptImagePath ?? null,
  };
}

/** Uses the app's save path, so budget alerts are logged, but sends nothing. Returns the id. */
export async function addTransaction(
  database: Database,
  record: TransactionRecord = {},
): Promise<string> {
  const input = await createTransactionInput(database, record);
  const { id } = await writeTransaction(database, { input, recurrence: record.recurrence });
  if (record.archived) await setTransactionArchived(database, id, true);
  return id;
}

/** Returns the id. */
export async function addBudget(database: Database, record: BudgetRecord = {}): Promise<string> {
  const { name = 'Food', period = 'monthly', thresholdPct = 80, limitMinor = 10_000 } = record;
  const { weekStart } = await getSettings(database);
  const effectiveFrom = getPeriodStart(BUDGET_PERIOD_UNITS[period], getToday(), weekStart);

  const { id: budgetId } = await database
    .insertInto('budgets')
    .values({ name, period, thresholdPct, createdAt: new Date().toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const revision of record.revisions ?? [{ limitMinor, effectiveFrom }]) {
    await database
      .insertInto('budgetRevisions')
      .values({ budgetId, ...revision })
      .execute();
  }
  for (const categoryName of record.categoryNames ?? []) {
    const { id: categoryId } = await getCategoryByName(database, categoryName);
    await database.insertInto('budgetCategories').values({ budgetId, categoryId }).execute();
  }
  return budgetId;
}
