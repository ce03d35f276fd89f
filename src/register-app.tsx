import '@/theme/global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services/services';

import { AppRoot } from './app-root';

/** Starts the app. index.ts passes the real services, and dev/index.ts the development ones. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services} />);
}
