// Generates both variants' native projects and checks their identity, permissions and privacy
// settings. It needs no platform SDK, and leaves the repository's ios/ and android/ untouched.
import { describe } from 'node:test';

import { defineAndroidChecks } from './check-native/android-checks';
import { defineAutolinkingChecks } from './check-native/autolinking-checks';
import { EXPECTED_IDENTITIES } from './check-native/expected-identity';
import { generateProjects } from './check-native/generate-projects';
import { defineIosChecks } from './check-native/ios-checks';

for (const variantName of ['production', 'development'] as const) {
  const projectDirectory = generateProjects(variantName);
  const expectedIdentity = EXPECTED_IDENTITIES[variantName];
  describe(`${variantName} Android`, () => defineAndroidChecks(projectDirectory, expectedIdentity));
  describe(`${variantName} iOS`, () => defineIosChecks(projectDirectory, expectedIdentity));
}

describe('autolinking', defineAutolinkingChecks);
