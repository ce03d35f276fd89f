import type { DatabaseServices } from '@/services/database-services';
import type { Services } from '@/services/services';

import { deviceAuthentication } from './device-authentication';
import { deviceCryptography } from './device-cryptography';
import { createDeviceFileSharing } from './device-file-sharing';
import { deviceFileStorage } from './device-file-storage';
import { createDeviceNotifications } from './device-notifications';
import { getDeviceRegion } from './device-region';
import { deviceSecureStorage } from './device-secure-storage';
import { NativeDatePicker } from './native-date-picker';

/** The services that a phone provides to the production and development entries alike. */
export type DeviceServices = Omit<
  Services,
  keyof DatabaseServices | 'receiptReader' | 'backupStore'
>;

export function createDeviceServices(): DeviceServices {
  return {
    getRegion: getDeviceRegion,
    fileStorage: deviceFileStorage,
    fileSharing: createDeviceFileSharing(deviceFileStorage),
    notifications: createDeviceNotifications(),
    secureStorage: deviceSecureStorage,
    cryptography: deviceCryptography,
    deviceAuthentication,
    DatePicker: NativeDatePicker,
  };
}
