import type { ReactNode } from 'react';

import { findSettings } from '@/database/settings';
import { BackupRunProvider } from '@/features/backup/backup-run-provider';
import { DatabaseContext, useDatabase } from '@/features/data/database-context';
import { QueryProvider } from '@/features/data/query-provider';
import { SettingsContext } from '@/features/data/settings-context';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { RestoreProvider } from '@/features/restore/restore-provider';
import { RegionProvider } from '@/services/region-provider';
import { TodayProvider } from '@/services/today-provider';
import { useAppFonts } from '@/theme/use-app-fonts';

import { AppFrame } from './app-frame';
import { DatabaseErrorScreen } from './database-error-screen';
import { RootNavigator } from './root-navigator';
import { useDatabaseStartup } from './use-database-startup';

/** The splash screen stays until the fonts, the database and the settings have loaded. */
export function RootLayout(): ReactNode {
  const areFontsReady = useAppFonts();
  const startup = useDatabaseStartup();
  if (!areFontsReady || startup.status === 'opening') return null;

  return (
    <QueryProvider>
      <RegionProvider>
        <TodayProvider>
          {startup.status === 'open' ? (
            <DatabaseContext value={startup.database}>
              <SettingsLoader reopenDatabase={startup.reopenDatabase} />
            </DatabaseContext>
          ) : (
            <DatabaseErrorScreen error={startup.error} onRetry={startup.reopenDatabase} />
          )}
        </TodayProvider>
      </RegionProvider>
    </QueryProvider>
  );
}

function SettingsLoader({ reopenDatabase }: { reopenDatabase: () => void }): ReactNode {
  const database = useDatabase();
  const { data: settings, error } = useDatabaseQuery(['settings'], findSettings);
  if (settings === undefined)
    return error && <DatabaseErrorScreen error={error} onRetry={reopenDatabase} />;

  return (
    <SettingsContext value={settings}>
      <AppFrame theme={settings?.theme}>
        <RestoreProvider database={database} reopenDatabase={reopenDatabase}>
          <BackupRunProvider>
            <RootNavigator isOnboarded={settings !== null} />
          </BackupRunProvider>
        </RestoreProvider>
      </AppFrame>
    </SettingsContext>
  );
}
