import type { AuthenticationResult, DeviceAuthentication } from '@/services/device-authentication';

export const AUTHENTICATION_SCENARIOS = ['accepts', 'cancels', 'rejects', 'unavailable'] as const;

export interface FakeDeviceAuthentication extends DeviceAuthentication {
  scenario: (typeof AUTHENTICATION_SCENARIOS)[number];
  promptCount: number;
}

const RESULTS_BY_SCENARIO: Record<FakeDeviceAuthentication['scenario'], AuthenticationResult> = {
  accepts: 'succeeded',
  cancels: 'cancelled',
  rejects: 'failed',
  unavailable: 'unavailable',
};

export function createFakeDeviceAuthentication(
  scenario: FakeDeviceAuthentication['scenario'] = 'accepts',
): FakeDeviceAuthentication {
  const authentication: FakeDeviceAuthentication = {
    scenario,
    promptCount: 0,
    isAvailable: async () => authentication.scenario !== 'unavailable',
    hideAppSwitcherPreview: async () => {},

    async authenticate() {
      authentication.promptCount++;
      return RESULTS_BY_SCENARIO[authentication.scenario];
    },
  };
  return authentication;
}
