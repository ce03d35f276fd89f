import { ID_COLUMN } from './id-column';

export const recurrenceRulesMigration = [
  `CREATE TABLE recurrenceRules (
    ${ID_COLUMN},
    type TEXT NOT NULL,
    amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    categoryId TEXT NOT NULL,
    note TEXT CHECK (length(note) <= 500),
    frequency TEXT NOT NULL CHECK (frequency IN ('weekly', 'biweekly', 'monthly', 'yearly')),
    anchorDate TEXT NOT NULL,
    localTime TEXT NOT NULL,
    nextDate TEXT NOT NULL,
    endDate TEXT,
    paused INTEGER NOT NULL DEFAULT 0 CHECK (paused IN (0, 1)),
    createdAt TEXT NOT NULL,
    FOREIGN KEY (categoryId, type) REFERENCES categories (id, type) ON UPDATE CASCADE
  ) STRICT`,

  `CREATE TABLE recurrenceRuleTags (
    recurrenceRuleId TEXT NOT NULL REFERENCES recurrenceRules (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (recurrenceRuleId, tagId)
  ) STRICT, WITHOUT ROWID`,

  `ALTER TABLE transactions
    ADD COLUMN recurrenceRuleId TEXT REFERENCES recurrenceRules (id) ON DELETE SET NULL`,
  `CREATE INDEX transactionsByRecurrenceRule ON transactions (recurrenceRuleId)
    WHERE recurrenceRuleId IS NOT NULL`,
];
