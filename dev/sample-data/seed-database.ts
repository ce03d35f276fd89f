import { type Database, runAtomically } from '@/database/database';
import { completeOnboarding } from '@/features/onboarding/complete-onboarding';
import { getToday } from '@/lib/dates/local-date';

import type { Scenario } from '../scenario';
import { addBulkTransactions } from './bulk-transactions';
import { addOverfullData } from './overfull-data';
import { addSampleBudgets, addSampleYear } from './sample-year';

export async function seedDatabase(database: Database, dataSet: Scenario['data']): Promise<void> {
  if (dataSet === 'empty') return;
  const today = getToday();

  await runAtomically(database, async (database) => {
    await completeOnboarding(database, {
      baseCurrency: 'EUR',
      weekStart: 1,
      notificationsOn: true,
    });
    switch (dataSet) {
      case 'onboarded':
        return;
      case 'overfull':
        return addOverfullData(database);
      case 'sample':
        await addSampleYear(database, today);
        return addSampleBudgets(database, today);
      case '1000':
      case '100000':
        await addBulkTransactions(database, Number(dataSet), today);
        return addSampleBudgets(database, today);
    }
  });
}
