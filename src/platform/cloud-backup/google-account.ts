// The package is not linked on iOS, where importing it throws. Import this from .android.ts only.
import { GoogleSignin, type User } from '@react-native-google-signin/google-signin';

import { BackupStoreError, type BackupStoreFailure } from '@/services/backup-store';

import type { NativeError } from './convert-store-errors';

const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
// CommonStatusCodes.NETWORK_ERROR
const NETWORK_ERROR_CODE = '7';

export interface GoogleAccount {
  /** Reads the device only, so it also answers offline. */
  isSignedIn(): Promise<boolean>;
  signIn(): Promise<boolean>;
  signOut(): Promise<void>;
  getAccessToken(): Promise<string>;
  /** Resolves to a replacement for a token that the server has rejected. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

/** getTokens rejects with one code for every cause, so only its message identifies the failure. */
export function classifySignInError({
  code,
  message,
}: NativeError): BackupStoreFailure | undefined {
  if (code === NETWORK_ERROR_CODE || /network/i.test(message)) return 'offline';
  return /recovery|signed in/i.test(message) ? 'signed-out' : undefined;
}

/** The consent screen lets the owner sign in and still withhold the Drive scope. */
function hasDriveAccess(user: User | null): boolean {
  return user?.scopes.includes(APP_DATA_SCOPE) ?? false;
}

async function requestAccessToken(rejectedToken?: string): Promise<string> {
  if (rejectedToken) await GoogleSignin.clearCachedAccessToken(rejectedToken);
  const { data: user } = await GoogleSignin.signInSilently();
  if (hasDriveAccess(user)) return (await GoogleSignin.getTokens()).accessToken;

  // The device still remembers an account that was removed or whose consent was withdrawn.
  if (GoogleSignin.hasPreviousSignIn()) await GoogleSignin.signOut();
  throw new BackupStoreError('signed-out');
}

export function createGoogleAccount(): GoogleAccount {
  GoogleSignin.configure({ scopes: [APP_DATA_SCOPE] });
  // Callers share one request: the native module rejects a call when a second one starts.
  let tokenRequest: Promise<string> | null = null;

  function startTokenRequest(rejectedToken?: string): Promise<string> {
    tokenRequest = requestAccessToken(rejectedToken).catch((error: unknown) => {
      tokenRequest = null;
      throw error;
    });
    return tokenRequest;
  }

  function getAccessToken(): Promise<string> {
    return tokenRequest ?? startTokenRequest();
  }

  /** revokeAccess would also disconnect the owner's other phones. */
  async function signOut(): Promise<void> {
    await GoogleSignin.signOut();
    tokenRequest = null;
  }

  return {
    isSignedIn: async () => hasDriveAccess(GoogleSignin.getCurrentUser()),
    signOut,
    getAccessToken,

    async signIn() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // With a remembered account, signIn shows neither the account chooser nor the consent screen.
      await signOut();
      return hasDriveAccess((await GoogleSignin.signIn()).data);
    },

    async refreshAccessToken(rejectedToken) {
      const latestRequest = getAccessToken();
      const latestToken = await latestRequest;
      const isReplaced = latestToken !== rejectedToken || tokenRequest !== latestRequest;
      return isReplaced ? getAccessToken() : startTokenRequest(rejectedToken);
    },
  };
}
