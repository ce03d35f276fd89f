import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';

// Fast Refresh requires the route context to be in a module that exports only components.
const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
