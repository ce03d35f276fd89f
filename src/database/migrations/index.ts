import { transactionsMigration } from './001-transactions';
import { budgetsMigration } from './002-budgets';
import { recurrenceRulesMigration } from './003-recurrence-rules';
import { importsMigration } from './004-imports';
import { backupStateMigration } from './005-backup-state';

/**
 * Each migration is a list of SQL statements, and its 1-based index is its schema version.
 * A released migration is never edited: append a new one.
 */
export const migrations: readonly (readonly string[])[] = [
  transactionsMigration,
  budgetsMigration,
  recurrenceRulesMigration,
  importsMigration,
  backupStateMigration,
];
