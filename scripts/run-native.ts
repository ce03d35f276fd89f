// Builds, installs and opens one variant. Further arguments, such as --device, go to `expo run`.
// Usage: run-native.ts <ios|android> <production|development> [arguments]
import { z } from 'zod';

import { runExpo } from './run-expo';

const BUNDLER_ARGUMENTS = {
  // On the default port, a running `npm run dev` would serve its fake services to this build.
  production: ['--port', '8082'],
  // `npm run dev` serves this variant.
  development: ['--no-bundler'],
};

const [platform, variantName, ...runArguments] = z
  .tuple([z.enum(['ios', 'android']), z.enum(['production', 'development'])], z.string())
  .parse(process.argv.slice(2));

// `expo run` reuses an existing native project, even one generated for the other variant.
runExpo(variantName, ['prebuild', '--clean', '--no-install', '--platform', platform]);
runExpo(variantName, [`run:${platform}`, ...BUNDLER_ARGUMENTS[variantName], ...runArguments]);
