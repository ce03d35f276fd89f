import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { initializeDatabase } from '@/database/initialize-database';
import type { InitialSettings } from '@/database/settings';
import { readTransactions } from '@/database/transaction-queries';
import { completeOnboarding } from '@/features/onboarding/complete-onboarding';

import { createNodeServices } from '../dev/node/node-services';
import { openNodeSqliteConnection } from '../dev/node/node-sqlite-connection';

export { createFakeNotifications } from '../dev/fakes/fake-notifications';
export * from '../dev/fakes/query-faults';
export * from '../dev/sample-data/records';
export { openNodeSqliteConnection };

const temporaryDirectories = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true, force: true });
});

/** The directory is deleted after the test file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'tallyslip-'));
  temporaryDirectories.push(directory);
  return directory;
}

/** Returns an onboarded database: base EUR, weeks from Monday, and the default categories. */
export async function createTestDatabase(
  settings: Partial<InitialSettings> = {},
  connection = openNodeSqliteConnection(),
) {
  const database = await initializeDatabase(connection);
  await completeOnboarding(database, {
    baseCurrency: 'EUR',
    weekStart: 1,
    notificationsOn: true,
    ...settings,
  });
  return database;
}

/** Returns the services of a new install. */
export function createTestServices() {
  return createNodeServices(createTemporaryDirectory());
}

/** Returns the OperationContext of a new, onboarded install. */
export async function createTestContext(settings: Partial<InitialSettings> = {}) {
  const services = createTestServices();
  return {
    ...services,
    database: await createTestDatabase(settings, await services.openDatabase()),
  };
}

/** Returns every transaction, oldest first. */
export function listStoredTransactions(database) {
  return readTransactions(database.selectFrom('transactions').orderBy('occurredAt'));
}

/** Returns every row of every table, to assert that an operation changed nothing. */
export async function readAllTables(database) {
  const tables = {};
  for (const { name } of await database.introspection.getTables()) {
    tables[name] = await database.selectFrom(name).selectAll().execute();
  }
  return tables;
}
