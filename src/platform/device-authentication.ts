import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceAuthentication } from '@/services/device-authentication';

export const deviceAuthentication: DeviceAuthentication = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
