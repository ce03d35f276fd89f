import type { ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useCloseScreen } from '@/components/use-close-screen';

import { RestoreSources } from './restore-sources';

export function RestoreScreen(): ReactNode {
  const closeScreen = useCloseScreen();
  return (
    <Screen>
      <ScreenHeader title="Restore" />
      <RestoreSources localData="readable" onRestored={closeScreen} />
    </Screen>
  );
}

/** RootNavigator shows the Dashboard as soon as the restored settings exist. */
export function FirstRunRestoreScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Restore" />
      <RestoreSources localData="none" />
    </Screen>
  );
}
