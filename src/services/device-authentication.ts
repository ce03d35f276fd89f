/** "unavailable" means that the device has no passcode, so no prompt was shown. */
export type AuthenticationResult = 'succeeded' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceAuthentication {
  /** Resolves to false when the device has no passcode and no enrolled biometrics. */
  isAvailable(): Promise<boolean>;
  /** Prompts for biometrics or the device passcode. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's screen in the system's app switcher until the process ends. */
  hideAppSwitcherPreview(): Promise<void>;
}
