// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { palettes } from './src/theme/tokens';

// The variants install side by side, so development never touches real data.
export const APP_VARIANTS = {
  production: { name: 'Tallyslip', scheme: 'tallyslip', identifier: 'app.tallyslip' },
  development: { name: 'Tallyslip Dev', scheme: 'tallyslip-dev', identifier: 'app.tallyslip.dev' },
};

export type VariantName = keyof typeof APP_VARIANTS;

// Both stores require a higher number for each upload.
const BUILD_NUMBER = 1;

const cameraPermission =
  'Tallyslip uses the camera to photograph receipts, and reads them on your phone.';
// The system picker needs no permission, but the App Store rejects a build that lacks this text.
const photosPermission = 'Tallyslip sees only the receipt photos that you choose.';
const faceIDPermission = 'Tallyslip uses Face ID to unlock your entries when app lock is on.';

function getVariantName(): VariantName {
  const variantName = process.env.APP_VARIANT ?? 'production';
  if (variantName === 'production' || variantName === 'development') return variantName;
  throw new Error(`APP_VARIANT must be "production" or "development", received "${variantName}"`);
}

const { name, scheme, identifier } = APP_VARIANTS[getVariantName()];
const isDevelopment = getVariantName() === 'development';

const config: ExpoConfig = {
  name,
  slug: 'tallyslip',
  scheme,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // Apple's reason codes for the APIs that React Native, SQLite and the Expo modules call.
      NSPrivacyAccessedAPITypes: Object.entries({
        DiskSpace: ['E174.1'],
        FileTimestamp: ['C617.1', '3B52.1'],
        SystemBootTime: ['35F9.1'],
        UserDefaults: ['CA92.1'],
      }).map(([category, reasonCodes]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasonCodes,
      })),
    },
  },
  android: {
    package: identifier,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: palettes.light.background,
    },
  },
  plugins: [
    // Expo applies the first plugins last, so these two can remove what the others add.
    './plugins/with-least-privilege',
    './plugins/with-no-tracking',
    './plugins/with-hidden-recents-preview',
    './plugins/with-android-picker-colors',
    ['expo-router', { sitemap: false }],
    // Only the development variant opens the link that `npm run dev` prints.
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    ['expo-local-authentication', { faceIDPermission }],
    // Its backup rules would leave the database out of a phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    'expo-background-task',
    // Adds the container "iCloud.<identifier>", which needs a paid Apple account. The development
    // variant backs up to a fake store instead.
    ...(isDevelopment ? [] : ['react-native-cloud-storage']),
    // The app's text is English, so its layout stays left-to-right in every region.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: palettes.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: palettes.dark.background },
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palettes.light.success },
    ],
  ],
};

export default config;
