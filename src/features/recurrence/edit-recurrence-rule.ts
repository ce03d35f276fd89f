import { type Database, runAtomically } from '@/database/database';
import {
  findRecurrenceRule,
  hasOccurrenceOnDate,
  type RecurrenceOptions,
  type RecurrenceRule,
  setRecurrenceState,
  updateRecurrenceRule,
} from '@/database/recurrence-rules';
import type { TransactionInput } from '@/database/transactions';
import { type LocalDate, shiftDate } from '@/lib/dates/local-date';
import { getDatePart } from '@/lib/dates/offset-date-time';
import { getOccurrenceAfter, type RecurrenceSchedule } from '@/lib/recurrence/recurrence-schedule';

interface SaveRuleRequest {
  /** From findEditableRule, when the editor opened. */
  initialRule: RecurrenceRule;
  /** The rule's next occurrence. */
  input: TransactionInput;
  options: RecurrenceOptions;
}

/** Returns the rule with the nextDate that it has once it is resumed or extended. */
export async function findEditableRule(
  database: Database,
  ruleId: string,
  today: LocalDate,
): Promise<RecurrenceRule | null> {
  const rule = await findRecurrenceRule(database, ruleId);
  if (!rule) return null;
  // The occurrences that fell in a pause, or after endDate, are never created.
  const skipsOccurrences = (rule.paused || rule.hasEnded) && rule.nextDate < today;
  if (!skipsOccurrences) return rule;
  return { ...rule, nextDate: getOccurrenceAfter(rule, shiftDate(today, -1)) };
}

export function setRulePaused(
  database: Database,
  { id, paused }: Pick<RecurrenceRule, 'id' | 'paused'>,
  today: LocalDate,
): Promise<void> {
  return runAtomically(database, async (database) => {
    const { nextDate } = await getEditableRule(database, id, today);
    await setRecurrenceState(database, id, { nextDate, paused });
  });
}

/**
 * The schedule is re-anchored only when its date or frequency changed, so that a rule for the 31st
 * keeps its day when it is edited while the next date is 28 February.
 */
export function saveRecurrenceRule(
  database: Database,
  { initialRule, input, options }: SaveRuleRequest,
  today: LocalDate,
): Promise<void> {
  const { id } = initialRule;
  const { frequency, endDate } = options;
  const date = getDatePart(input.occurredAt);
  const isRescheduled = date !== initialRule.nextDate || frequency !== initialRule.frequency;

  return runAtomically(database, async (database) => {
    const { anchorDate, nextDate } = isRescheduled
      ? await getRescheduledDates(database, id, { frequency, anchorDate: date })
      : await getEditableRule(database, id, today);
    await updateRecurrenceRule(database, id, input, { frequency, endDate, anchorDate, nextDate });
  });
}

async function getEditableRule(
  database: Database,
  ruleId: string,
  today: LocalDate,
): Promise<RecurrenceRule> {
  const rule = await findEditableRule(database, ruleId, today);
  if (!rule) throw new Error(`no recurrence rule has id "${ruleId}"`);
  return rule;
}

/** The schedule starts on anchorDate, unless the rule already has a transaction on that date. */
async function getRescheduledDates(
  database: Database,
  ruleId: string,
  schedule: RecurrenceSchedule,
): Promise<Pick<RecurrenceRule, 'anchorDate' | 'nextDate'>> {
  const { anchorDate } = schedule;
  const isCreated = await hasOccurrenceOnDate(database, ruleId, anchorDate);
  return {
    anchorDate,
    nextDate: isCreated ? getOccurrenceAfter(schedule, anchorDate) : anchorDate,
  };
}
