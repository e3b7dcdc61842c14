const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

/**
 * Turns off the remote push that expo-notifications sets up. List it before that plugin: mods run in reverse order.
 */
function withLocalNotifications(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    FIREBASE_FLAGS.forEach((flag) =>
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false')
    );
    return modConfig;
  });
  return withEntitlementsPlist(configWithManifest, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

module.exports = { withLocalNotifications };
