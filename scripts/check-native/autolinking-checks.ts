import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { it } from 'node:test';

interface AutolinkingOutput {
  resolve: { modules: { packageName: string }[]; configuration?: { buildFromSource: string[] } };
  'react-native-config': { dependencies: Record<string, unknown> };
}

const PLATFORM_SPECIFIC_PACKAGES = [
  '@react-native-google-signin/google-signin',
  'expo-screen-capture',
  'icloud-metadata',
  'react-native-cloud-storage',
];

/** Runs one of the two commands from which CocoaPods and Gradle take the packages to link. */
function runAutolinking<Command extends keyof AutolinkingOutput>(
  command: Command,
  platform: string,
): AutolinkingOutput[Command] {
  const cliPath = require.resolve('expo/bin/autolinking');
  const cliArguments = [cliPath, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: 'utf8' }));
}

function listLinkedPlatformPackages(platform: 'ios' | 'android'): string[] {
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking('react-native-config', platform);
  return PLATFORM_SPECIFIC_PACKAGES.filter(
    (name) => name in dependencies || modules.some(({ packageName }) => packageName === name),
  );
}

export function defineAutolinkingChecks(): void {
  it('links iCloud and the app switcher blur on iOS, but not Google sign-in', () => {
    assert.deepEqual(listLinkedPlatformPackages('ios'), [
      'expo-screen-capture',
      'icloud-metadata',
      'react-native-cloud-storage',
    ]);
  });

  it('links Google sign-in on Android, but none of the iOS packages', () => {
    assert.deepEqual(listLinkedPlatformPackages('android'), [
      '@react-native-google-signin/google-signin',
    ]);
  });

  it('builds expo-camera from source on Android, since its binary has the barcode scanner', () => {
    const { configuration } = runAutolinking('resolve', 'android');
    assert.deepEqual(configuration?.buildFromSource, ['expo-camera']);
  });
}
