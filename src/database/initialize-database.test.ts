import { readFileSync, writeFileSync } from 'node:fs';

import { sql } from 'kysely';

import {
  addTransaction,
  createTemporaryDirectory,
  createTestDatabase,
  openNodeSqliteConnection,
  rejectQueries,
} from '@test/database';

import { initializeDatabase } from './initialize-database';
import { NewerSchemaError, SCHEMA_VERSION } from './migrate-database';
import { findTransaction } from './transaction-queries';

let filePath;

beforeEach(() => {
  filePath = `${createTemporaryDirectory()}/test.db`;
});

test('data survives closing and reopening', async () => {
  const database = await createTestDatabase({}, openNodeSqliteConnection(filePath));
  const id = await addTransaction(database, { amountMinor: 450 });
  await database.destroy();

  const reopenedDatabase = await initializeDatabase(openNodeSqliteConnection(filePath));

  expect(await findTransaction(reopenedDatabase, id)).toMatchObject({ amountMinor: 450 });
});

test('a database from a newer app is rejected and left unchanged', async () => {
  const database = await createTestDatabase({}, openNodeSqliteConnection(filePath));
  await sql.raw(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`).execute(database);
  await database.destroy();
  const originalBytes = readFileSync(filePath);

  await expect(initializeDatabase(openNodeSqliteConnection(filePath))).rejects.toThrow(
    NewerSchemaError,
  );

  expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
});

test('a corrupt file is rejected and left unchanged', async () => {
  writeFileSync(filePath, 'not a database');

  await expect(initializeDatabase(openNodeSqliteConnection(filePath))).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });

  expect(readFileSync(filePath, 'utf8')).toBe('not a database');
});

test('a failed migration leaves no partial schema', async () => {
  const failingConnection = rejectQueries(openNodeSqliteConnection(filePath), (statement) =>
    statement.startsWith('CREATE TABLE budgets'),
  );

  await expect(initializeDatabase(failingConnection)).rejects.toThrow('simulated failure');

  expect(
    await openNodeSqliteConnection(filePath).executeQuery('SELECT name FROM sqlite_schema'),
  ).toEqual([]);
});
