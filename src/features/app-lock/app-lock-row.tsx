import { useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/switch-row';
import { useToast } from '@/components/toast-provider';
import { useOperation } from '@/features/data/use-operation';
import type { AuthenticationResult } from '@/services/device-authentication';
import { useServices } from '@/services/services-context';

import { useAppLock, useAppLockState } from './app-lock-context';

const ERROR_MESSAGES: Partial<Record<AuthenticationResult, string>> = {
  failed: "Couldn't confirm it's you. Try again.",
  unavailable: "Couldn't turn on app lock. Set a passcode in your phone's settings first.",
};

export function AppLockRow(): ReactNode {
  const appLock = useAppLock();
  const { isEnabled } = useAppLockState(appLock);
  const { deviceAuthentication } = useServices();
  const { showToast } = useToast();

  const { data: hasPasscode = true } = useQuery({
    queryKey: ['device-authentication'],
    queryFn: () => deviceAuthentication.isAvailable(),
  });
  const { run, isPending } = useOperation({
    operation: (_context, shouldEnable: boolean) => appLock.setEnabled(shouldEnable),
    errorMessage: "Couldn't change app lock. Try again.",
    onSuccess: (result) => {
      const message = ERROR_MESSAGES[result];
      if (message) showToast({ message, isError: true });
    },
  });

  function handleChange(shouldEnable: boolean): void {
    if (!isPending) run(shouldEnable);
  }

  return (
    <SwitchRow
      icon={Lock}
      label="App lock"
      description={hasPasscode ? undefined : 'Needs a passcode on your phone'}
      value={isEnabled}
      onChange={handleChange}
    />
  );
}
