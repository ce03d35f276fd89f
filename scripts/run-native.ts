// Builds, installs and opens one variant. Further arguments, such as --device, go to `expo run`.
// Usage: run-native.ts <ios|android> <production|development> [arguments]
import * as v from 'valibot';

import { runExpo } from './run-expo';

const BUNDLER_ARGUMENTS = {
  // On the default port, a running `npm run dev` would serve its fake services to this build.
  production: ['--port', '8082'],
  // `npm run dev` serves this variant.
  development: ['--no-bundler'],
};

const [platform, variantName, ...runArguments] = v.parse(
  v.tupleWithRest(
    [v.picklist(['ios', 'android']), v.picklist(['production', 'development'])],
    v.string(),
  ),
  process.argv.slice(2),
);

// `expo run` reuses an existing native project, even one generated for the other variant.
runExpo(variantName, ['prebuild', '--clean', '--no-install', '--platform', platform]);
runExpo(variantName, [`run:${platform}`, ...BUNDLER_ARGUMENTS[variantName], ...runArguments]);
