import { createDeviceServices } from '@/platform/device-services';
import { DATABASE_NAME, openSqliteConnection } from '@/platform/sqlite';
import { registerApp } from '@/register-app';
import type { Services } from '@/services/services';

const services: Services = {
  ...createDeviceServices(),
  openDatabase: () => openSqliteConnection(DATABASE_NAME),
};

registerApp(services);
