import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { AuthenticationResult, DeviceAuthentication } from '@/services/device-authentication';

import { hideAppSwitcherPreview } from './app-switcher-preview';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];
// On iOS, "not_enrolled" concerns biometrics only: the device can still have a passcode.
const NO_PASSCODE_ERROR = Platform.OS === 'android' ? 'not_enrolled' : 'passcode_not_set';

async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

async function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
  if (!(await isAvailable())) return 'unavailable';
  // A prompt requested while the activity stops never settles, and Android refuses every later one.
  if (Platform.OS === 'android') await cancelAuthenticate();

  const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
  if (result.success) return 'succeeded';
  if (result.error === NO_PASSCODE_ERROR) return 'unavailable';
  return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}

export const deviceAuthentication: DeviceAuthentication = {
  isAvailable,
  authenticate: (promptMessage) => showPrompt(promptMessage).catch(() => 'failed'),
  hideAppSwitcherPreview,
};
