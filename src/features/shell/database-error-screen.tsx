import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { NewerSchemaError } from '@/database/migrate-database';

import { AppFrame } from './app-frame';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  return (
    <AppFrame>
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
            />
          )}
        </ScreenScrollView>
      </Screen>
    </AppFrame>
  );
}
