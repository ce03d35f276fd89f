import { createDeviceServices } from '@/platform/device-services';
import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { Storage } from 'expo-sqlite/kv-store';

import { type DevelopmentHost, readScenario, SCENARIO_OPTIONS } from '../scenario';

/** The development menu chooses the scenario, which persists across launches. */
export function createPhoneHost(): DevelopmentHost {
  const menuItems = Object.entries(SCENARIO_OPTIONS).flatMap(([name, values]) =>
    values.map((value) => ({
      name: `${name}: ${value}`,
      callback: () => {
        Storage.setItemSync(name, value);
        void reloadAppAsync();
      },
    })),
  );
  void registerDevMenuItems(menuItems);

  return {
    scenario: readScenario((name) => Storage.getItemSync(name)),
    deviceServices: createDeviceServices(),
  };
}
