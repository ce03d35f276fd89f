import type { Services } from '@/services/services';

import { createDeviceFileSharing } from './device-file-sharing';
import { deviceFileStorage } from './device-file-storage';
import { createDeviceNotifications } from './device-notifications';
import { getDeviceRegion } from './device-region';
import { NativeDatePicker } from './native-date-picker';

/** The services that a phone provides to the production and development entries alike. */
export type DeviceServices = Pick<
  Services,
  'getRegion' | 'fileStorage' | 'fileSharing' | 'notifications' | 'DatePicker'
>;

export function createDeviceServices(): DeviceServices {
  return {
    getRegion: getDeviceRegion,
    fileStorage: deviceFileStorage,
    fileSharing: createDeviceFileSharing(deviceFileStorage),
    notifications: createDeviceNotifications(),
    DatePicker: NativeDatePicker,
  };
}
