import { type Database, runAtomically } from '@/database/database';
import { getLastRates } from '@/database/last-rates';
import {
  findRecurrenceRule,
  listRecurrenceRules,
  type RecurrenceRule,
  setRecurrenceState,
} from '@/database/recurrence-rules';
import { getSettings } from '@/database/settings';
import { sendBudgetAlerts } from '@/features/budget-alerts/send-budget-alerts';
import type { OperationContext } from '@/features/data/operation-context';
import { type SavedTransaction, writeTransaction } from '@/features/transactions/save-transaction';
import type { LocalDate } from '@/lib/dates/local-date';
import { combineDateAndTime } from '@/lib/dates/offset-date-time';
import { getOccurrenceAfter } from '@/lib/recurrence/recurrence-schedule';

type RecurrenceContext = Pick<OperationContext, 'database' | 'notifications'>;

export async function listDueRules(
  database: Database,
  today: LocalDate,
): Promise<RecurrenceRule[]> {
  return (await listRecurrenceRules(database)).filter((rule) => isRuleDue(rule, today));
}

/** Creates every occurrence up to today. A rule that fails does not hold back the other rules. */
export async function createDueTransactions(
  context: RecurrenceContext,
  today: LocalDate,
): Promise<void> {
  const dueRules = await listDueRules(context.database, today);
  const results = await Promise.allSettled(
    dueRules.map((rule) => createDueOccurrences(context, rule.id, today)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

function isRuleDue(rule: RecurrenceRule, today: LocalDate): boolean {
  return !rule.paused && !rule.hasEnded && rule.nextDate <= today;
}

async function createDueOccurrences(
  { database, notifications }: RecurrenceContext,
  ruleId: string,
  today: LocalDate,
): Promise<void> {
  while (true) {
    const saved = await runAtomically(database, (database) =>
      writeNextOccurrence(database, ruleId, today),
    );
    if (!saved) return;
    await sendBudgetAlerts(notifications, saved.pendingAlerts);
  }
}

/** Reads and advances nextDate in the caller's database transaction, so no occurrence repeats. */
async function writeNextOccurrence(
  database: Database,
  ruleId: string,
  today: LocalDate,
): Promise<SavedTransaction | null> {
  const rule = await findRecurrenceRule(database, ruleId);
  if (!rule || !isRuleDue(rule, today)) return null;
  await setRecurrenceState(database, rule.id, {
    nextDate: getOccurrenceAfter(rule, rule.nextDate),
    paused: false,
  });
  return writeTransaction(database, {
    sourceRuleId: rule.id,
    input: {
      ...rule,
      rateToBase: await getCurrentRate(database, rule.currency),
      occurredAt: combineDateAndTime(rule.nextDate, rule.localTime),
      receiptImagePath: null,
    },
  });
}

async function getCurrentRate(database: Database, currency: string): Promise<string> {
  if (currency === (await getSettings(database)).baseCurrency) return '1';
  const rate = (await getLastRates(database))[currency];
  if (!rate) throw new Error(`lastRates has no rate for currency "${currency}"`);
  return rate;
}
