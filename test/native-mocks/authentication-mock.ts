// Replaces the native side of expo-local-authentication and expo-screen-capture. Import it before
// the code under test.
const BIOMETRIC_SECURITY_LEVEL = 3;

export const nativeAuthentication = {
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
};
export const nativeScreenCapture = { enableAppSwitcherProtection: jest.fn() };

globalThis.expo.modules.ExpoLocalAuthentication = nativeAuthentication;
globalThis.expo.modules.ExpoScreenCapture = nativeScreenCapture;

beforeEach(() => {
  jest.clearAllMocks();
  nativeAuthentication.getEnrolledLevelAsync.mockResolvedValue(BIOMETRIC_SECURITY_LEVEL);
  nativeAuthentication.authenticateAsync.mockResolvedValue({ success: true });
});
