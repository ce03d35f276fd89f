import type { ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useCloseScreen } from '@/components/use-close-screen';
import { getSettings } from '@/database/settings';
import { runWithoutLocking } from '@/features/app-lock/run-without-locking';
import { useOperation } from '@/features/data/use-operation';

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
  // A restore skips the onboarding step that asks for this permission.
  const permissionRequest = useOperation({
    operation: async ({ database, notifications }) => {
      const { notificationsOn } = await getSettings(database);
      if (notificationsOn) await runWithoutLocking(() => notifications.requestPermission());
    },
    errorMessage: "Couldn't turn on budget alerts. Turn them on in Settings.",
  });

  return (
    <Screen>
      <ScreenHeader title="Restore" />
      <RestoreSources localData="none" onRestored={() => permissionRequest.run()} />
    </Screen>
  );
}
