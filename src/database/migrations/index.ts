import { transactionsMigration } from './001-transactions';
import { budgetsMigration } from './002-budgets';
import { recurrenceRulesMigration } from './003-recurrence-rules';

/**
 * Each migration is a list of SQL statements, and its 1-based index is its schema version.
 * A released migration is never edited: append a new one.
 */
export const migrations: readonly (readonly string[])[] = [
  transactionsMigration,
  budgetsMigration,
  recurrenceRulesMigration,
];
