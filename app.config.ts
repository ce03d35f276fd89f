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

function getVariantName(): keyof typeof APP_VARIANTS {
  const variantName = process.env.APP_VARIANT ?? 'production';
  if (variantName === 'production' || variantName === 'development') return variantName;
  throw new Error(`APP_VARIANT must be "production" or "development", received "${variantName}"`);
}

const { name, scheme, identifier } = APP_VARIANTS[getVariantName()];

const config: ExpoConfig = {
  name,
  slug: 'tallyslip',
  scheme,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: identifier },
  android: {
    package: identifier,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: palettes.light.background,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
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
