import '@expo/metro-runtime';

import { registerApp } from '@/register-app';
import { Platform } from 'react-native';

import { createBrowserHost } from './browser/browser-host';
import { createFakeBackupStore } from './fakes/fake-backup-store';
import { createFakeReceiptReader } from './fakes/fake-receipt-reader';
import { createPhoneHost } from './phone/phone-host';
import { openScenarioDatabase } from './scenario-database';

const { scenario, deviceServices } =
  Platform.OS === 'web' ? createBrowserHost() : createPhoneHost();

registerApp({
  ...deviceServices,
  openDatabase: () => openScenarioDatabase(scenario),
  receiptReader: createFakeReceiptReader(deviceServices.getRegion, scenario.receipt),
  backupStore: createFakeBackupStore(deviceServices.fileStorage, scenario.cloud),
});
