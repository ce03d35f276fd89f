import { deviceCryptography } from '@/platform/device-cryptography';

import { type DevelopmentHost, readScenario } from '../scenario';
import { BrowserDatePicker } from './browser-date-picker';
import { browserFileSharing } from './browser-file-sharing';
import { browserFileStorage } from './browser-file-storage';
import { createBrowserNotifications } from './browser-notifications';
import { installBrowserPolyfills } from './browser-polyfills';
import { getBrowserRegion } from './browser-region';
import { browserSecureStorage } from './browser-secure-storage';
import { createFakeDeviceAuthentication } from '../fakes/fake-device-authentication';

/** Query parameters choose the scenario (?data=sample), which persists for the browser tab. */
export function createBrowserHost(): DevelopmentHost {
  installBrowserPolyfills();
  new URLSearchParams(location.search).forEach((value, name) =>
    sessionStorage.setItem(name, value),
  );
  const scenario = readScenario((name) => sessionStorage.getItem(name));

  return {
    scenario,
    deviceServices: {
      getRegion: getBrowserRegion,
      fileStorage: browserFileStorage,
      fileSharing: browserFileSharing,
      notifications: createBrowserNotifications(scenario.notifications),
      secureStorage: browserSecureStorage,
      cryptography: deviceCryptography,
      deviceAuthentication: createFakeDeviceAuthentication(scenario.authentication),
      DatePicker: BrowserDatePicker,
    },
  };
}
