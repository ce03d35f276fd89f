import { ID_COLUMN } from './id-column';

export const transactionsMigration = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    baseCurrency TEXT NOT NULL CHECK (baseCurrency GLOB '[A-Z][A-Z][A-Z]'),
    theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
    weekStart INTEGER NOT NULL CHECK (weekStart BETWEEN 1 AND 7),
    notificationsOn INTEGER NOT NULL CHECK (notificationsOn IN (0, 1)),
    lastBackupAt TEXT
  ) STRICT`,

  `CREATE TABLE lastRates (
    currency TEXT NOT NULL PRIMARY KEY,
    rateToBase TEXT NOT NULL CHECK (CAST(rateToBase AS REAL) > 0)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE categories (
    ${ID_COLUMN},
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    foldedName TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('expense', 'income')),
    colorHex TEXT NOT NULL CHECK (colorHex GLOB '#??????'),
    icon TEXT NOT NULL,
    isFavorite INTEGER NOT NULL DEFAULT 0 CHECK (isFavorite IN (0, 1)),
    sortOrder INTEGER NOT NULL,
    deletedAt TEXT,
    UNIQUE (id, type)
  ) STRICT`,
  `CREATE UNIQUE INDEX categoriesByName ON categories (foldedName) WHERE deletedAt IS NULL`,

  // The composite foreign key keeps a transaction's type equal to its category's.
  `CREATE TABLE transactions (
    ${ID_COLUMN},
    type TEXT NOT NULL,
    amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    rateToBase TEXT NOT NULL CHECK (CAST(rateToBase AS REAL) > 0),
    isRateInherited INTEGER NOT NULL DEFAULT 0 CHECK (isRateInherited IN (0, 1)),
    baseAmountMinor INTEGER NOT NULL CHECK (baseAmountMinor BETWEEN 0 AND 100000000000000),
    categoryId TEXT NOT NULL,
    occurredAt TEXT NOT NULL CHECK (unixepoch(occurredAt) IS NOT NULL),
    localDate TEXT NOT NULL CHECK (localDate = substr(occurredAt, 1, 10)),
    note TEXT CHECK (length(note) <= 500),
    normalizedNote TEXT CHECK ((normalizedNote IS NULL) = (note IS NULL)),
    receiptImagePath TEXT CHECK (receiptImagePath NOT GLOB '*[/\\]*'),
    archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    FOREIGN KEY (categoryId, type) REFERENCES categories (id, type) ON UPDATE CASCADE
  ) STRICT`,
  // The first two columns order lists. The others let a search test each row without the table.
  `CREATE INDEX transactionsByDate ON transactions (
    localDate, occurredAt, normalizedNote, type, baseAmountMinor, archived, categoryId, amountMinor,
    currency
  )`,
  // Covers every sum over a date range, so that totals never read the table.
  `CREATE INDEX transactionAmountsByDate
    ON transactions (localDate, type, categoryId, archived, baseAmountMinor)`,
  `CREATE INDEX transactionsByInstant ON transactions (unixepoch(occurredAt))`,
  `CREATE INDEX transactionsByCurrency ON transactions (currency, unixepoch(occurredAt))`,
  // Also covers the totals of a search that matches no category, at half transactionsByDate's size.
  `CREATE INDEX transactionsByNote
    ON transactions (normalizedNote, type, occurredAt, baseAmountMinor, archived)`,
  `CREATE UNIQUE INDEX transactionsByReceiptImage ON transactions (receiptImagePath)
    WHERE receiptImagePath IS NOT NULL`,

  `CREATE TABLE tags (
    ${ID_COLUMN},
    name TEXT NOT NULL UNIQUE CHECK (length(name) BETWEEN 1 AND 20 AND name = lower(name))
  ) STRICT`,

  `CREATE TABLE transactionTags (
    transactionId TEXT NOT NULL REFERENCES transactions (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (transactionId, tagId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX transactionTagsByTag ON transactionTags (tagId)`,
];
