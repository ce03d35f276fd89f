import { ID_COLUMN } from './id-column';

export const budgetsMigration = [
  `CREATE TABLE budgets (
    ${ID_COLUMN},
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    period TEXT NOT NULL CHECK (period IN ('weekly', 'monthly', 'yearly')),
    thresholdPct INTEGER NOT NULL CHECK (thresholdPct BETWEEN 50 AND 99),
    active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
    endedOn TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE budgetRevisions (
    ${ID_COLUMN},
    budgetId TEXT NOT NULL REFERENCES budgets (id) ON DELETE CASCADE,
    limitMinor INTEGER NOT NULL CHECK (limitMinor BETWEEN 1 AND 100000000000000),
    effectiveFrom TEXT NOT NULL,
    UNIQUE (budgetId, effectiveFrom)
  ) STRICT`,

  `CREATE TABLE budgetCategories (
    budgetId TEXT NOT NULL REFERENCES budgets (id) ON DELETE CASCADE,
    categoryId TEXT NOT NULL REFERENCES categories (id),
    PRIMARY KEY (budgetId, categoryId)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE budgetAlertLog (
    budgetId TEXT NOT NULL REFERENCES budgets (id) ON DELETE CASCADE,
    periodStart TEXT NOT NULL,
    level TEXT NOT NULL CHECK (level IN ('threshold', 'exceeded')),
    sentAt TEXT NOT NULL,
    isDismissed INTEGER NOT NULL DEFAULT 0 CHECK (isDismissed IN (0, 1)),
    PRIMARY KEY (budgetId, periodStart, level)
  ) STRICT, WITHOUT ROWID`,
];
