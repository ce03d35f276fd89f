import '@expo/metro-runtime';

import { registerApp } from '@/register-app';
import { Platform } from 'react-native';

import { createBrowserHost } from './browser/browser-host';
import { createFakeBackupStore } from './fakes/fake-backup-store';
import { createFakeReceiptReader } from './fakes/fake-receipt-reader';
import { createPhoneHost } from './phone/phone-host';
import { createScenarioDatabaseServices } from './scenario-database';

const { scenario, deviceServices } =
  Platform.OS === 'web' ? createBrowserHost() : createPhoneHost();

const backupStore = createFakeBackupStore(deviceServices.fileStorage, scenario.cloud);
backupStore.provider = scenario.provider;

registerApp({
  ...deviceServices,
  ...createScenarioDatabaseServices(scenario),
  receiptReader: createFakeReceiptReader(deviceServices.getRegion, scenario.receipt),
  backupStore,
});
