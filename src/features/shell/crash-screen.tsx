import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScreenScrollView } from '@/components/screen-scroll-view';

import { AppFrame } from './app-frame';

export function CrashScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  return (
    <AppFrame>
      <Screen>
        <ScreenScrollView>
          <ErrorState
            title="Couldn't show this screen"
            message="Your saved entries are safe. Try again to carry on."
            onRetry={retry}
          />
        </ScreenScrollView>
      </Screen>
    </AppFrame>
  );
}
