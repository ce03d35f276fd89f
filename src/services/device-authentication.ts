export interface DeviceAuthentication {
  /** Resolves to false when the device has no passcode and no enrolled biometrics. */
  isAvailable(): Promise<boolean>;
  /** Prompts for biometrics or the device passcode. Resolves to false on cancellation or failure. */
  authenticate(promptMessage: string): Promise<boolean>;
}
