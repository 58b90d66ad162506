const {
  AndroidConfig,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const BLOCKED_PERMISSIONS = [
  // Expo's project template and expo-file-system.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-network, for getIpAddressAsync.
  'android.permission.ACCESS_WIFI_STATE',
  // WorkManager. The widget task is expedited only where that needs no foreground service.
  'android.permission.FOREGROUND_SERVICE',
  // Firebase Messaging and Install Referrer, through expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, through expo-notifications.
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

/** expo-notifications and expo-widgets always add it, but reminders are local notifications. */
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** expo-widgets always adds them. */
function removeLiveActivityKeys(config) {
  delete config.modResults.NSSupportsLiveActivities;
  delete config.modResults.NSSupportsLiveActivitiesFrequentUpdates;
  return config;
}

/** List this plugin first: mods run in reverse order, and it must run after those that it undoes. */
module.exports = function withoutUnusedCapabilities(config) {
  return withPlugins(config, [
    [withEntitlementsPlist, removePushEntitlement],
    [withInfoPlist, removeLiveActivityKeys],
    [AndroidConfig.Permissions.withBlockedPermissions, BLOCKED_PERMISSIONS],
  ]);
};
