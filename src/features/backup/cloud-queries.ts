import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/services-context';
import { useForegroundEffect } from '@/services/use-foreground-effect';

import { type CloudListing, listCloudInstalls } from './cloud-installs';
import { checkSignIn, openCloudStore } from './cloud-store';

export const SIGNED_IN_QUERY_KEY = ['cloud-signed-in'];

const UPLOAD_POLL_INTERVAL_MS = 10_000;

/** A static query is not reloaded by a write, so that no save waits for the cloud. */
function useCloudQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  const query = useQuery({ ...options, staleTime: 'static' });
  useForegroundEffect(() => void query.refetch({ cancelRefetch: false }));
  return query;
}

/** Returns false until the store has answered. */
export function useIsSignedOut(): boolean {
  const { backupStore } = useServices();
  const query = useCloudQuery({
    queryKey: SIGNED_IN_QUERY_KEY,
    queryFn: () => checkSignIn(backupStore),
  });
  return query.data === false;
}

export function useCloudListing(): UseQueryResult<CloudListing> {
  const services = useServices();
  return useCloudQuery({ queryKey: ['cloud-listing'], queryFn: () => listCloudInstalls(services) });
}

/** iCloud accepts a backup even offline, and uploads it later. */
export function useIsUploadPending(lastBackupAt: string | null): boolean {
  const { backupStore } = useServices();
  const query = useCloudQuery({
    queryKey: ['cloud-upload-pending', lastBackupAt],
    queryFn: async () => {
      if (!lastBackupAt || backupStore.provider !== 'icloud') return false;
      const store = await openCloudStore(backupStore);
      return (await store.list()).some((file) => file.isUploadPending);
    },
    refetchInterval: ({ state }) => (state.data ? UPLOAD_POLL_INTERVAL_MS : false),
  });
  return query.data === true;
}
