import type { DeviceAuthentication } from '@/services/device-authentication';

export const AUTHENTICATION_SCENARIOS = ['accepts', 'rejects', 'unavailable'] as const;

export interface FakeDeviceAuthentication extends DeviceAuthentication {
  scenario: (typeof AUTHENTICATION_SCENARIOS)[number];
}

export function createFakeDeviceAuthentication(
  scenario: FakeDeviceAuthentication['scenario'] = 'accepts',
): FakeDeviceAuthentication {
  const authentication: FakeDeviceAuthentication = {
    scenario,
    isAvailable: async () => authentication.scenario !== 'unavailable',
    authenticate: async () => authentication.scenario === 'accepts',
  };
  return authentication;
}
