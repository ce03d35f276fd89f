import { router } from 'expo-router';
import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { Text } from '@/components/text';
import { listImports } from '@/database/imports';
import { ExportCard } from '@/features/csv-export/export-card';
import { PastImports } from '@/features/csv-import/past-imports';
import { useCsvFilePicker } from '@/features/csv-import/use-csv-file-picker';
import { useDatabaseQuery } from '@/features/data/use-database-query';

import { TaskCard } from './task-card';

export function ImportExportScreen(): ReactNode {
  const query = useDatabaseQuery(['imports'], listImports);
  const picker = useCsvFilePicker((file) => router.navigate({ pathname: '/import', params: file }));

  return (
    <Screen>
      <ScreenHeader title="Import and export" />
      <QueryContent
        query={query}
        errorTitle="Couldn't load your entries"
        skeletonHeights={[220, 224]}
      >
        {(imports) => (
          <ScreenScrollView>
            <TaskCard icon={Import} title="Import" subtitle="Bring your history with you">
              <Text color="content-muted">
                Use a file from another money app, your bank or your own spreadsheet. You check it
                before anything is added.
              </Text>
              <Button
                label="Choose a CSV file"
                isDisabled={picker.isPending}
                onPress={picker.run}
              />
            </TaskCard>
            <ExportCard />
            <PastImports imports={imports} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
