import fc from 'fast-check';
import { sql } from 'kysely';

import {
  addTransaction,
  createTestDatabase,
  interceptQueries,
  openNodeSqliteConnection,
  readAllTables,
} from '@test/database';

import { getRevision } from './change-tracking';
import { runAtomically } from './database';
import { exportDatabase } from './export-database';
import { readTablePages, replaceAllRows } from './table-pages';

async function createDatabasePair(createStatement) {
  const databases = [await createTestDatabase(), await createTestDatabase()];
  for (const database of databases) await sql.raw(createStatement).execute(database);
  return databases;
}

function copyRows(source, destination) {
  return runAtomically(destination, (database) =>
    replaceAllRows(database, (insertPage) => readTablePages(source, insertPage)),
  );
}

test('every column is TEXT or INTEGER, the types that JSON holds exactly', async () => {
  const tables = await (await createTestDatabase()).introspection.getTables();

  const dataTypes = new Set(tables.flatMap(({ columns }) => columns.map((c) => c.dataType)));

  expect(dataTypes).toEqual(new Set(['TEXT', 'INTEGER']));
});

test('any text and integer survives a copy', async () => {
  const [source, destination] = await createDatabasePair(
    'CREATE TABLE samples (label TEXT, amount INTEGER) STRICT',
  );
  const label = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'binary-ascii' }),
    fc.json(),
    fc.constantFrom('a\0b', '007', '1.10', null),
  );
  const rows = fc.sample(fc.record({ label, amount: fc.option(fc.maxSafeInteger()) }), 2000);
  await source.insertInto('samples').values(rows).execute();

  await copyRows(source, destination);

  expect(await destination.selectFrom('samples').selectAll().execute()).toEqual(rows);
});

test.each([0, 499, 500, 501, 1000])('a composite-key table of %i rows is copied', async (count) => {
  const [source, destination] = await createDatabasePair(
    'CREATE TABLE pairs (second TEXT, first INTEGER, PRIMARY KEY (first, second)) WITHOUT ROWID',
  );
  for (let index = 0; index < count; index++)
    await sql`INSERT INTO pairs VALUES (${`key ${index}`}, ${index % 3})`.execute(source);

  await copyRows(source, destination);

  expect(await readAllTables(destination)).toEqual(await readAllTables(source));
});

test('a copy keeps each rowid', async () => {
  const [source, destination] = await createDatabasePair('CREATE TABLE samples (label TEXT)');
  await sql`INSERT INTO samples (rowid, label) VALUES (7, 'a'), (42, 'b')`.execute(source);

  await copyRows(source, destination);

  const rows = await destination.selectFrom('samples').select('rowid').execute();
  expect(rows).toEqual([{ rowid: 7 }, { rowid: 42 }]);
});

test('changes are still tracked after the rows were replaced', async () => {
  const destination = await createTestDatabase();
  await copyRows(await createTestDatabase(), destination);
  const revision = await getRevision(destination);

  await addTransaction(destination);

  expect(await getRevision(destination)).not.toBe(revision);
});

test('a write between two pages of an export is included whole', async () => {
  let concurrentWrite;
  let isExporting = false;
  const connection = interceptQueries(openNodeSqliteConnection(), (statement) => {
    if (!isExporting || !statement.includes('FROM "tags"')) return;
    concurrentWrite ??= runAtomically(database, (transaction) =>
      addTransaction(transaction, { tagNames: ['late'] }),
    );
  });
  const database = await createTestDatabase({}, connection);

  isExporting = true;
  const { pages } = await exportDatabase(database);

  const rowCounts = Object.fromEntries(
    pages.map((page) => JSON.parse(page.toString())).map(({ table, rows }) => [table, rows.length]),
  );
  expect(rowCounts).toMatchObject({ tags: 1, transactionTags: 1, transactions: 1 });
});
