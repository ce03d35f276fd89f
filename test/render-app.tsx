import { renderRouter, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import type { Database } from '@/database/database';
import { initializeDatabase } from '@/database/initialize-database';
import type { InitialSettings } from '@/database/settings';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';

import { setClock } from './clock';
import {
  createTestDatabase,
  createTestServices,
  interceptQueries,
  type QueryInterceptor,
} from './database';
import { flushUpdates, setWindowSize } from './interactions';

interface RenderOptions {
  url?: string;
  /** A local time; the default is 18 March 2027. */
  now?: string;
  /** null starts before onboarding. */
  settings?: Partial<InitialSettings> | null;
  services?: Partial<Services>;
  window?: { width: number; height: number; fontScale?: number };
  seed?: (database: Database, services: Services) => Promise<unknown>;
  queryInterceptor?: QueryInterceptor | null;
}

/** Renders the real routes on a real SQLite file, and waits for the first screen. */
export async function renderApp(options: RenderOptions = {}) {
  setClock(options.now);
  setWindowSize(options.window ?? { width: 390, height: 844 });
  const nodeServices = createTestServices();
  let { queryInterceptor } = options;

  const services = {
    ...nodeServices,
    openDatabase: async () =>
      interceptQueries(await nodeServices.openDatabase(), (sql) => queryInterceptor?.(sql)),
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    ...options.services,
  };

  // The test's own connection, which no interceptor affects.
  const connection = await nodeServices.openDatabase();
  const database =
    options.settings === null
      ? await initializeDatabase(connection)
      : await createTestDatabase(options.settings, connection);
  await options.seed?.(database, services);

  async function launchApp(initialUrl = '/') {
    renderRouter('./src/app', {
      initialUrl,
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    await flushUpdates();
  }

  await launchApp(options.url);
  return {
    database,
    services,
    /** Delays or fails the app's statements from now on; null restores them. */
    setQueryInterceptor(interceptor: QueryInterceptor | null) {
      queryInterceptor = interceptor;
    },
    async restartApp(url?: string) {
      screen.unmount();
      await launchApp(url);
    },
  };
}
