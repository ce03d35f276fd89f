import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { type ReactNode, useContext, useState } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { NewerSchemaError } from '@/database/migrate-database';
import { DatabaseContext } from '@/features/data/database-context';
import { RecoveryScreen } from '@/features/restore/recovery-screen';
import { RestoreProvider } from '@/features/restore/restore-provider';

import { AppFrame } from './app-frame';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function DatabaseErrorScreen(props: DatabaseErrorScreenProps): ReactNode {
  // Not null when the database opened and its settings could not be read.
  const database = useContext(DatabaseContext);
  return (
    <AppFrame>
      <RestoreProvider database={database} reopenDatabase={props.onRetry}>
        <DatabaseErrorContent {...props} />
      </RestoreProvider>
    </AppFrame>
  );
}

function DatabaseErrorContent({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  const [isRecoveryOpen, setIsRecoveryOpen] = useState(false);
  if (isRecoveryOpen) return <RecoveryScreen onClose={() => setIsRecoveryOpen(false)} />;

  return (
    <Screen>
      <ScreenScrollView>
        {error instanceof NewerSchemaError ? (
          <EmptyState
            icon={CircleArrowUp}
            tone="warning"
            title="Update Tallyslip"
            message="Your entries were saved by a newer version of the app. They're untouched, and will open once you update."
          />
        ) : (
          <ErrorState
            title="Couldn't open your entries"
            message="Nothing has been deleted. Check that your phone has free storage, then try again."
            onRetry={onRetry}
          >
            <Button
              label="Restore from a backup"
              variant="secondary"
              onPress={() => setIsRecoveryOpen(true)}
            />
          </ErrorState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
