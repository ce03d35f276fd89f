import type { DeviceServices } from '@/platform/device-services';

import { CLOUD_SCENARIOS } from './fakes/fake-backup-store';
import { AUTHENTICATION_SCENARIOS } from './fakes/fake-device-authentication';
import { RECEIPT_SCENARIOS } from './fakes/fake-receipt-reader';

/** The development entry's options and their values. The first value of each is its default. */
export const SCENARIO_OPTIONS = {
  /** Each data set has its own database file, which is filled the first time that it opens. */
  data: ['empty', 'onboarded', 'sample', 'overfull', '1000', '100000'],
  database: ['working', 'open-fails', 'newer-schema', 'reads-fail', 'writes-fail', 'slow'],
  receipt: RECEIPT_SCENARIOS,
  cloud: CLOUD_SCENARIOS,
  provider: ['google-drive', 'icloud'],
  /** Browser only: a phone uses its own lock screen. */
  authentication: AUTHENTICATION_SCENARIOS,
  /** Browser only: a phone uses the system's permission. */
  notifications: ['granted', 'denied', 'undetermined'],
} as const;

export type Scenario = {
  [Name in keyof typeof SCENARIO_OPTIONS]: (typeof SCENARIO_OPTIONS)[Name][number];
};

/** What a phone or a browser contributes to the development entry. */
export interface DevelopmentHost {
  scenario: Scenario;
  deviceServices: DeviceServices;
}

export function readScenario(getValue: (optionName: string) => string | null): Scenario {
  const entries = Object.entries(SCENARIO_OPTIONS).map(([name, values]) => [
    name,
    values.find((value) => value === getValue(name)) ?? values[0],
  ]);
  return Object.fromEntries(entries) as Scenario;
}
