import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRequiredContext } from '@/services/use-required-context';

import { RestoreProgressScreen } from './restore-progress-screen';
import { type RestoreControls, type RestoreFlowOptions, useRestoreFlow } from './use-restore-flow';

const RestoreContext = createContext<RestoreControls | null>(null);

/** Runs restores above the navigator, and covers children meanwhile so that nothing is edited. */
export function RestoreProvider({
  children,
  ...options
}: PropsWithChildren<RestoreFlowOptions>): ReactNode {
  const flow = useRestoreFlow(options);
  return (
    <RestoreContext value={flow}>
      <View aria-hidden={flow.progress !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {flow.progress && (
        <RestoreProgressScreen progress={flow.progress} onCancel={flow.cancelRestore} />
      )}
    </RestoreContext>
  );
}

export function useRestoreControls(): RestoreControls {
  return useRequiredContext(RestoreContext, 'RestoreProvider');
}
