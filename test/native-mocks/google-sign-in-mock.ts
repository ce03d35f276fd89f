// Replaces RNGoogleSigninModule.java. Import it before the code under test.
import { NativeModules } from 'react-native';

import { createNativeError } from './native-error';

export const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

function createInitialState() {
  return {
    isOnline: true,
    /** The account that the device remembers, or null. */
    user: { scopes: [APP_DATA_SCOPE] },
    /** The account that the sign-in screen returns; null when the owner cancels. */
    promptedUser: { scopes: [APP_DATA_SCOPE] },
    hasConsent: true,
    cachedToken: 'token-1',
    /** The only token that Drive accepts. */
    validToken: 'token-1',
  };
}

export const google = createInitialState();

/** Like PromiseWrapper.java, rejects a call when a second one starts before it has settled. */
function createExclusiveMethod(implementation) {
  let callCount = 0;
  return jest.fn(async () => {
    const callNumber = ++callCount;
    await Promise.resolve();
    if (callNumber !== callCount) throw createNativeError('ASYNC_OP_IN_PROGRESS');
    return implementation();
  });
}

export const nativeSignIn = {
  getConstants: () => ({ SIGN_IN_CANCELLED: '12501', SIGN_IN_REQUIRED: '4' }),
  configure: jest.fn(async () => {}),
  playServicesAvailable: jest.fn(async () => true),
  revokeAccess: jest.fn(),
  getCurrentUser: () => google.user,
  hasPreviousSignIn: () => google.user !== null,
  signOut: async () => (google.user = null),
  clearCachedAccessToken: createExclusiveMethod(() => (google.cachedToken = null)),

  async signIn() {
    google.user ??= google.promptedUser;
    if (!google.user) throw createNativeError('12501');
    return google.user;
  },

  signInSilently: createExclusiveMethod(() => {
    if (!google.user || !google.hasConsent) throw createNativeError('4');
    return google.user;
  }),

  getTokens: createExclusiveMethod(() => {
    google.cachedToken ??= google.validToken;
    return { accessToken: google.cachedToken };
  }),
};

NativeModules.RNGoogleSignin = nativeSignIn;

beforeEach(() => {
  Object.assign(google, createInitialState());
  jest.clearAllMocks();
});
