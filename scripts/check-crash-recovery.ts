// Kills a process that is saving transactions, at random points, and checks the database each time.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { initializeDatabase } from '@/database/initialize-database';
import { readTransactions } from '@/database/transaction-queries';
import { completeOnboarding } from '@/features/onboarding/complete-onboarding';
import type { Services } from '@/services/services';

import { createNodeServices } from '../dev/node/node-services';
import { createRandom } from '../dev/sample-data/random';
import { addBudget } from '../dev/sample-data/records';

const KILL_COUNT = 200;
const MAX_KILL_DELAY_MS = 60;
const TAG_NAMES = ['first', 'second'];

/** Kills the writer delayMs after its first save. Returns the ids that it acknowledged. */
async function runWriter(directory: string, delayMs: number): Promise<string[]> {
  const writerPath = path.join(__dirname, 'crash-recovery/writer.ts');
  const writer = spawn(
    process.execPath,
    ['--require', 'tsx/cjs', writerPath, directory, ...TAG_NAMES],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const ids: string[] = [];
  createInterface(writer.stdout)
    .on('line', (id) => ids.push(id))
    .once('line', () => setTimeout(() => writer.kill('SIGKILL'), delayMs));
  const [, signal] = await once(writer, 'close');
  assert.equal(signal, 'SIGKILL');
  return ids;
}

async function verifyDatabase(services: Services, acknowledgedIds: string[]): Promise<void> {
  const connection = await services.openDatabase();
  const database = await initializeDatabase(connection);
  const transactions = await readTransactions(database.selectFrom('transactions'));
  const storedIds = new Set(transactions.map(({ id }) => id));

  assert.deepEqual(await connection.executeQuery('PRAGMA integrity_check'), [
    { integrity_check: 'ok' },
  ]);
  assert.deepEqual(
    acknowledgedIds.filter((id) => !storedIds.has(id)),
    [],
  );
  // A transaction without its tags would be a partly applied save.
  for (const { tagNames } of transactions) assert.deepEqual(tagNames, TAG_NAMES);
  await database.destroy();
}

async function checkCrashRecovery(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'tallyslip-crash-'));
  const services = createNodeServices(directory);
  const database = await initializeDatabase(await services.openDatabase());
  await completeOnboarding(database, { baseCurrency: 'EUR', weekStart: 1, notificationsOn: true });
  await addBudget(database);
  await database.destroy();

  const random = createRandom(1);
  const acknowledgedIds: string[] = [];
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    acknowledgedIds.push(...(await runWriter(directory, random.getInteger(0, MAX_KILL_DELAY_MS))));
    await verifyDatabase(services, acknowledgedIds);
  }
  console.log(`${KILL_COUNT} kills: all ${acknowledgedIds.length} acknowledged saves are intact`);
  rmSync(directory, { recursive: true });
}

void checkCrashRecovery();
