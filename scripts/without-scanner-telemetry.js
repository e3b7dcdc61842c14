const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const DISCOVERY_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * On Android, expo-camera scans with ML Kit, which uploads usage metrics to Google and has no setting to stop them.
 * The uploader finds its backends through `DISCOVERY_SERVICE`, and has none once the manifest omits that service.
 */
function withoutScannerTelemetry(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherServices = (application.service ?? []).filter(({ $ }) => $['android:name'] !== DISCOVERY_SERVICE);
    application.service = [...otherServices, { $: { 'android:name': DISCOVERY_SERVICE, 'tools:node': 'remove' } }];
    return modConfig;
  });
}

module.exports = { withoutScannerTelemetry };
