import { type Database, runAtomically } from '@/database/database';
import { findRecurrenceRule, setRecurrenceState } from '@/database/recurrence-rules';
import { type LocalDate, shiftDate } from '@/lib/dates/local-date';
import { getOccurrenceAfter } from '@/lib/recurrence/recurrence-schedule';

/** Pauses or resumes a rule. Resuming skips the occurrences before today. */
export function toggleRulePaused(
  database: Database,
  ruleId: string,
  today: LocalDate,
): Promise<void> {
  return runAtomically(database, async (database) => {
    const rule = await findRecurrenceRule(database, ruleId);
    if (!rule) throw new Error(`no recurrence rule has id "${ruleId}"`);
    const skipsOccurrences = rule.paused && rule.nextDate < today;
    const nextDate = skipsOccurrences
      ? getOccurrenceAfter(rule, shiftDate(today, -1))
      : rule.nextDate;
    await setRecurrenceState(database, rule.id, { nextDate, paused: !rule.paused });
  });
}
