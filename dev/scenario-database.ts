import { initializeDatabase } from '@/database/initialize-database';
import { SCHEMA_VERSION } from '@/database/migrate-database';
import { findSettings } from '@/database/settings';
import type { SqliteConnection } from '@/database/sqlite-connection';
import { openSqliteConnection } from '@/platform/sqlite';
import type { DatabaseServices } from '@/services/database-services';

import { interceptQueries, isDataRead, isDataWrite, rejectQueries } from './fakes/query-faults';
import { seedDatabase } from './sample-data/seed-database';
import type { Scenario } from './scenario';

const SLOW_QUERY_DELAY_MS = 2000;

export function createScenarioDatabaseServices(initialScenario: Scenario): DatabaseServices {
  let scenario = initialScenario;
  return {
    openDatabase: () => openScenarioDatabase(scenario),
    openMemoryDatabase: () => openSqliteConnection(':memory:'),

    // A scenario only simulates an unreadable database, so there is no file to keep.
    async replaceDatabase(writeReplacement) {
      await writeReplacement(await openSqliteConnection(getScenarioDatabaseName(scenario)));
      scenario = { ...scenario, database: 'working' };
    },
  };
}

function getScenarioDatabaseName(scenario: Scenario): string {
  return `${scenario.data}.db`;
}

async function openScenarioDatabase(scenario: Scenario): Promise<SqliteConnection> {
  switch (scenario.database) {
    case 'working':
      return openSeededConnection(scenario);
    case 'open-fails':
      throw new Error('simulated failure: database=open-fails');
    case 'newer-schema': {
      const connection = await openSqliteConnection(':memory:');
      await connection.executeQuery(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
      return connection;
    }
    case 'reads-fail':
      return rejectQueries(await openSeededConnection(scenario), isDataRead);
    case 'writes-fail':
      return rejectQueries(await openSeededConnection(scenario), isDataWrite);
    case 'slow':
      return interceptQueries(await openSeededConnection(scenario), async (sql) => {
        if (isDataRead(sql))
          await new Promise((resolve) => setTimeout(resolve, SLOW_QUERY_DELAY_MS));
      });
  }
}

async function openSeededConnection(scenario: Scenario): Promise<SqliteConnection> {
  const connection = await openSqliteConnection(getScenarioDatabaseName(scenario));
  const database = await initializeDatabase(connection);
  if (!(await findSettings(database))) await seedDatabase(database, scenario.data);
  return connection;
}
