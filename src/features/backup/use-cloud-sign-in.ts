import { useMutation, useQueryClient } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';

import { useToast } from '@/components/toast-provider';
import { runWithoutLocking } from '@/features/app-lock/run-without-locking';
import type { Operation } from '@/features/data/use-operation';
import { useServices } from '@/services/services-context';

import { describeFailure } from './backup-messages';
import { SIGNED_IN_QUERY_KEY } from './cloud-queries';

/** Shows Google's account chooser, or opens the Settings app, which alone can sign in to iCloud. */
export function useCloudSignIn(onSignedIn: () => void): Operation<void> {
  const { backupStore } = useServices();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const isSignedIn = await runWithoutLocking(() => backupStore.signIn());
      if (!isSignedIn && backupStore.provider === 'icloud') await openSettings();
      return isSignedIn;
    },
    onSuccess: (isSignedIn) => {
      queryClient.setQueryData(SIGNED_IN_QUERY_KEY, isSignedIn);
      if (isSignedIn) onSignedIn();
    },
    onError: (error) =>
      showToast({
        message: `Couldn't sign in. ${describeFailure(error, backupStore.provider)}`,
        isError: true,
      }),
  });
  return { run: () => mutate(), isPending };
}
