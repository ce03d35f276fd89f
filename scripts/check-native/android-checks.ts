import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import type { ExpectedIdentity } from './expected-identity';

interface ManifestElement {
  $: { 'android:name': string; 'tools:node'?: string };
}

function groupNames(elements: ManifestElement[] = []): { declared: string[]; removed: string[] } {
  const declared: string[] = [];
  const removed: string[] = [];
  for (const { $: attributes } of elements)
    (attributes['tools:node'] === 'remove' ? removed : declared).push(attributes['android:name']);
  return { declared: declared.sort(), removed: removed.sort() };
}

/** Checks the app's own manifest. Gradle merges the libraries' manifests into it at build time. */
export async function defineAndroidChecks(
  projectDirectory: string,
  expected: ExpectedIdentity,
): Promise<void> {
  const { Manifest, Package, Paths, Scheme } = AndroidConfig;
  const readProjectFile = (path: string): string =>
    readFileSync(join(projectDirectory, 'android', path), 'utf8');
  const document = await Manifest.readAndroidManifestAsync(
    await Paths.getAndroidManifestAsync(projectDirectory),
  );
  const application = Manifest.getMainApplicationOrThrow(document);
  const permissions = groupNames(document.manifest['uses-permission']);

  it("has the variant's application id and URL schemes", async () => {
    assert.equal(await Package.getApplicationIdAsync(projectDirectory), expected.identifier);
    assert.deepEqual(Scheme.getSchemesFromManifest(document), expected.schemes);
  });

  it('declares only the permissions that the app uses', () => {
    assert.deepEqual(permissions.declared, [
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  it('blocks the storage, microphone, overlay, push and advertising permissions', () => {
    const unblockedPermissions = [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'com.google.android.gms.permission.AD_ID',
    ].filter((name) => !permissions.removed.includes(name));
    assert.deepEqual(unblockedPermissions, []);
  });

  it('removes the components that report usage to Google', () => {
    const components = [...(application.service ?? []), ...(application.receiver ?? [])];
    assert.deepEqual(groupNames(components).removed, [
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
    ]);
  });

  it('disables Firebase messaging and analytics', () => {
    for (const flagName of [
      'firebase_messaging_auto_init_enabled',
      'firebase_analytics_collection_enabled',
    ])
      assert.equal(Manifest.getMainApplicationMetaDataValue(document, flagName), 'false');
  });

  it('disables Auto Backup without restricting phone-to-phone transfer', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:dataExtractionRules'], undefined);
  });

  it('builds the camera without its barcode scanner', () => {
    assert.match(readProjectFile('gradle.properties'), /barcode-scanner-enabled=false/);
  });

  it('hides the app switcher preview on every Android version', async () => {
    const { contents } = await Paths.getMainActivityAsync(projectDirectory);
    assert.match(contents, /fun onCreate[^}]*setRecentsScreenshotEnabled\(false\)/);
    assert.match(contents, /else \{[^}]*FLAG_SECURE/);
  });

  it('defines the accent colour for both themes', () => {
    const styles = readProjectFile('app/src/main/res/values/styles.xml');
    const colorName = /name="colorAccent">@color\/(\w+)/.exec(styles)?.[1];
    for (const directoryName of ['values', 'values-night']) {
      const colors = readProjectFile(`app/src/main/res/${directoryName}/colors.xml`);
      assert.match(colors, new RegExp(`name="${colorName}"`));
    }
  });
}
