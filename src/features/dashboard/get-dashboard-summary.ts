import type { Database } from '@/database/database';
import {
  hasTransactions,
  listRecentTransactions,
  type Transaction,
} from '@/database/transaction-queries';
import { getTotals, type Totals } from '@/database/transaction-totals';
import type { LocalDate } from '@/lib/dates/local-date';
import { getMonthRange } from '@/lib/dates/periods';

const RECENT_TRANSACTION_COUNT = 5;

export interface DashboardSummary {
  isEmpty: boolean;
  todayTotals: Totals;
  monthToDateTotals: Totals;
  recentTransactions: Transaction[];
}

export async function getDashboardSummary(
  database: Database,
  today: LocalDate,
): Promise<DashboardSummary> {
  const monthStart = getMonthRange(today).start;
  return {
    isEmpty: !(await hasTransactions(database)),
    todayTotals: await getTotals(database, { range: { start: today, end: today } }),
    monthToDateTotals: await getTotals(database, { range: { start: monthStart, end: today } }),
    recentTransactions: await listRecentTransactions(database, today, RECENT_TRANSACTION_COUNT),
  };
}
