// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import rootConfig, { APP_VARIANTS } from '../app.config';

// Native projects are built from the root config. This one only describes the development server.
const config: ExpoConfig = {
  name: APP_VARIANTS.development.name,
  scheme: APP_VARIANTS.development.scheme,
  slug: rootConfig.slug,
  version: rootConfig.version,
  userInterfaceStyle: rootConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: APP_VARIANTS.development.identifier },
  android: { package: APP_VARIANTS.development.identifier },
  web: { output: 'single' },
};

export default config;
