const ESM_PACKAGES = [
  '@exodus',
  '@expo',
  '@gorhom',
  '@noble',
  '@react-native',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'kysely',
  'lucide-react-native',
  'nativewind',
  'react-native',
  'standard-navigation',
];

const sharedConfig = {
  roots: ['<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

// *.test.ts: logic and repositories, in plain Node.
const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/src/platform/'],
  testEnvironment: '<rootDir>/test/setup/node-environment.js',
  setupFiles: ['<rootDir>/test/setup/property-seed.ts'],
  // The web target keeps classes and async functions native, which runs several times faster.
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { platform: 'web' } }] },
};

// Screens and adapters, on one platform's Expo preset. Acceptance tests and src/platform/ run on both
// platforms, except that a file named *-ios.test.* or *-android.test.* runs on that platform only.
function createPlatformProject(platform, otherPlatform, screenTestPattern) {
  const { transform, setupFiles, haste, moduleFileExtensions } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...sharedConfig,
    displayName: platform,
    haste,
    moduleFileExtensions,
    setupFiles,
    setupFilesAfterEnv: ['<rootDir>/test/setup/native-modules.ts'],
    globalSetup: '<rootDir>/test/setup/compile-styles.js',
    testMatch: [
      screenTestPattern,
      '**/test/acceptance/*.test.tsx',
      '**/src/platform/**/*.test.{ts,tsx}',
    ],
    testPathIgnorePatterns: [`-${otherPlatform}\\.test\\.`],
    testEnvironment: '<rootDir>/test/setup/node-environment.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      // expo-router's test library installs this mock, which lacks hooks that sheets use.
      '^react-native-reanimated/mock$': '<rootDir>/test/setup/reanimated.ts',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    nodeProject,
    createPlatformProject('ios', 'android', '**/*.test.tsx'),
    createPlatformProject('android', 'ios', '**/*-android.test.tsx'),
  ],
};
