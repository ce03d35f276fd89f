/** Small values that stay on this device: no backup or phone-to-phone transfer copies them. */
export interface SecureStorage {
  /** Resolves to null when key is not set. Can reject when the value is unreadable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
