import { ID_COLUMN } from './id-column';

export const importsMigration = [
  `CREATE TABLE imports (
    ${ID_COLUMN},
    fileName TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,

  `ALTER TABLE categories ADD COLUMN importId TEXT REFERENCES imports (id) ON DELETE SET NULL`,

  `ALTER TABLE transactions ADD COLUMN importId TEXT REFERENCES imports (id)`,
  `ALTER TABLE transactions ADD COLUMN importKey TEXT`,
  `CREATE INDEX transactionsByImport ON transactions (importId) WHERE importId IS NOT NULL`,
  `CREATE INDEX transactionsByImportKey ON transactions (importKey) WHERE importKey IS NOT NULL`,
];
