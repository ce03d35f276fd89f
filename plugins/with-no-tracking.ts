import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

// ML Kit and Firebase report usage through this package's components.
const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TRANSPORT_SERVICES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const TRANSPORT_RECEIVER = `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`;

// expo-notifications links Firebase Messaging, although the app sends local notifications only.
const FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

// expo-camera sets this to make Google Play download a barcode scanner on install.
const MODEL_DOWNLOAD_KEY = 'com.google.mlkit.vision.DEPENDENCIES';

interface ManifestElement {
  $: { 'android:name': string };
}

/** Makes Gradle's manifest merger drop the elements that libraries declare with these names. */
function addRemovalMarkers(names: string[], elements: ManifestElement[] = []): ManifestElement[] {
  return [
    ...elements.filter((element) => !names.includes(element.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

/** Removes the usage reporting that Google's Android libraries bring with them. */
const withNoTracking: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    application.service = addRemovalMarkers(TRANSPORT_SERVICES, application.service);
    application.receiver = addRemovalMarkers([TRANSPORT_RECEIVER], application.receiver);
    application['meta-data'] = addRemovalMarkers([MODEL_DOWNLOAD_KEY], application['meta-data']);
    for (const flagName of FIREBASE_FLAGS)
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flagName, 'false');
    return manifestConfig;
  });

export default withNoTracking;
