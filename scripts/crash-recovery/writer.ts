// Saves transactions until it is killed, printing each id once its save has been acknowledged.
import { writeSync } from 'node:fs';

import { initializeDatabase } from '@/database/initialize-database';
import { saveTransaction } from '@/features/transactions/save-transaction';

import { createNodeServices } from '../../dev/node/node-services';
import { createTransactionInput } from '../../dev/sample-data/records';

async function saveUntilKilled(directory: string, tagNames: string[]): Promise<never> {
  const services = createNodeServices(directory);
  const database = await initializeDatabase(await services.openDatabase());
  const input = await createTransactionInput(database, {
    currency: 'USD',
    rateToBase: '0.92',
    tagNames,
  });
  while (true) {
    const id = await saveTransaction({ ...services, database }, { input });
    writeSync(process.stdout.fd, `${id}\n`);
  }
}

const [directory, ...tagNames] = process.argv.slice(2);
if (!directory) throw new Error('usage: writer.ts <directory> [tagName...]');
void saveUntilKilled(directory, tagNames);
