import {
  AndroidConfig,
  type ConfigPlugin,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

// Expo's template and the linked libraries request these for features that the app does not use.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',
];

// expo-notifications links ShortcutBadger, which requests these for icon badges.
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    // expo-notifications adds it, but local notifications do not need it.
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

const withoutUnusedInfoPlistValues: ConfigPlugin = (config) =>
  withInfoPlist(config, (infoPlistConfig) => {
    const infoPlist = infoPlistConfig.modResults;
    // expo-task-manager adds "fetch", but expo-background-task uses "processing" only.
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    // react-native-cloud-storage adds this to show the iCloud container in the Files app.
    delete infoPlist.NSUbiquitousContainers;
    return infoPlistConfig;
  });

/** Removes capabilities that libraries add. List it first: Expo applies the first plugin last. */
const withLeastPrivilege: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      AndroidConfig.Permissions.withBlockedPermissions,
      [...UNUSED_PERMISSIONS, ...BADGE_PERMISSIONS],
    ],
    withoutPushEntitlement,
    withoutUnusedInfoPlistValues,
  ]);

export default withLeastPrivilege;
