import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { it } from 'node:test';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import type { ExpectedIdentity } from './expected-identity';

export function defineIosChecks(projectDirectory: string, expected: ExpectedIdentity): void {
  const targetName = basename(IOSConfig.Paths.getSourceRoot(projectDirectory));
  const readProjectFile = (path: string): string =>
    readFileSync(join(projectDirectory, 'ios', path), 'utf8');
  const readPlist = (fileName: string): IOSConfig.InfoPlist => ({
    ...plist.parse(readProjectFile(`${targetName}/${fileName}`)),
  });
  const infoPlist = readPlist('Info.plist');

  it("has the variant's bundle identifier and URL schemes", () => {
    const { BundleIdentifier, Scheme } = IOSConfig;
    const { identifier, schemes } = expected;
    assert.equal(BundleIdentifier.getBundleIdentifierFromPbxproj(projectDirectory), identifier);
    assert.deepEqual(Scheme.getSchemesFromPlist(infoPlist).sort(), [identifier, ...schemes].sort());
  });

  it("has only the variant's entitlements", () => {
    assert.deepEqual(readPlist(`${targetName}.entitlements`), expected.entitlements);
  });

  // expo-dev-launcher removes its local network text from Release builds.
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  it('can ask only for the camera, Face ID and photos', () => {
    assert.deepEqual(usageKeys.sort(), [
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it("replaces every library's default permission text", () => {
    for (const key of usageKeys) assert.match(String(infoPlist[key]), /^Tallyslip /);
  });

  it('has only the background mode that the backup task needs', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['processing']);
    assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  it('shows neither its documents nor its iCloud container in the Files app', () => {
    assert.equal(infoPlist.UIFileSharingEnabled, undefined);
    assert.equal(infoPlist.NSUbiquitousContainers, undefined);
  });

  it('declares exempt encryption only', () => {
    assert.equal(infoPlist.ITSAppUsesNonExemptEncryption, false);
  });

  it('declares no tracking and no collected data', () => {
    const privacyManifest = readPlist('PrivacyInfo.xcprivacy');
    assert.equal(privacyManifest.NSPrivacyTracking, false);
    assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  });

  it('reads text with Apple Vision instead of ML Kit', () => {
    assert.match(readProjectFile('Podfile'), /^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'$/m);
  });

  it('builds the camera without its barcode scanner', () => {
    assert.match(readProjectFile('Podfile.properties.json'), /barcode-scanner-enabled": "false"/);
  });
}
