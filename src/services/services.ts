import type { ComponentType } from 'react';

import type { Region } from '@/lib/region/region';

import type { BackupStore } from './backup-store';
import type { Cryptography } from './cryptography';
import type { DatabaseServices } from './database-services';
import type { DatePickerProps } from './date-picker';
import type { DeviceAuthentication } from './device-authentication';
import type { FileSharing } from './file-sharing';
import type { FileStorage } from './file-storage';
import type { Notifications } from './notifications';
import type { ReceiptReader } from './receipt-reader';
import type { SecureStorage } from './secure-storage';

/** Everything that depends on the device. Each entry point passes one to registerApp. */
export interface Services extends DatabaseServices {
  getRegion: () => Region;
  fileStorage: FileStorage;
  fileSharing: FileSharing;
  secureStorage: SecureStorage;
  cryptography: Cryptography;
  notifications: Notifications;
  deviceAuthentication: DeviceAuthentication;
  receiptReader: ReceiptReader;
  backupStore: BackupStore;
  DatePicker: ComponentType<DatePickerProps>;
}
