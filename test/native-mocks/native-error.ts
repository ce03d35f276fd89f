/** Returns the error with which a native module's promise rejects. */
export function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}
