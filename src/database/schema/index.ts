import type { BackupTables } from './backup-tables';
import type { BudgetTables } from './budget-tables';
import type { ImportTables } from './import-tables';
import type { RecurrenceTables } from './recurrence-tables';
import type { TransactionTables } from './transaction-tables';

export interface DatabaseSchema
  extends TransactionTables, BudgetTables, RecurrenceTables, ImportTables, BackupTables {}
