import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { useForegroundEffect } from '@/services/use-foreground-effect';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Local data changes only through a mutation, which invalidates every query. With gcTime 0,
      // a screen never opens on an earlier visit's data.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  // Permissions and the background task's results can change while the app is in the background.
  useForegroundEffect(() => void queryClient.invalidateQueries());
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
