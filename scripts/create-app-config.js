require('tsx/cjs');

const path = require('node:path');

const { palettes } = require('../domain/common/palette');
const { description, version } = require('../package.json');
const { withLocalNotifications } = require('./with-local-notifications');
const { withoutScannerTelemetry } = require('./without-scanner-telemetry');

const APPLICATION_ID = 'org.bellcote.app';
const CAMERA_REASON = 'Bellcote uses the camera to scan your community’s QR code.';
const FOREGROUND_SERVICE_REASON =
  'Keeps a connection to the community server so that emergency alerts arrive at once. The user turns it on and off.';

function resolveAsset(fileName) {
  return path.resolve(__dirname, '../assets', fileName);
}

function createPlugins({ GOOGLE_MAPS_API_KEY }) {
  return [
    ['expo-router', { sitemap: false }],
    ['expo-font', { fonts: [resolveAsset('fonts/Inter-Regular.ttf'), resolveAsset('fonts/Inter-SemiBold.ttf')] }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 160,
        backgroundColor: palettes.light.page,
        dark: { backgroundColor: palettes.dark.page },
      },
    ],
    ['expo-camera', { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Bellcote shows where you are on the map. Your position stays on this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: 'Bellcote adds the events that you choose to your calendar.',
        calendarPermission: 'Bellcote adds the events that you choose to your calendar.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Community managers can add a photo to a news item.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    withoutScannerTelemetry,
    withLocalNotifications,
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: palettes.light.primary }],
    'expo-background-task',
    [
      'react-native-notify-kit',
      { android: { foregroundService: { types: ['specialUse'], specialUseSubtype: FOREGROUND_SERVICE_REASON } } },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ];
}

/** The Expo configuration shared by the release project and dev/. */
function createAppConfig(settings) {
  return {
    name: 'Bellcote',
    slug: 'bellcote',
    description,
    version,
    scheme: ['bellcote', 'cr-join'],
    platforms: ['ios', 'android', 'web'],
    icon: resolveAsset('icon.png'),
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: APPLICATION_ID,
      // The household plan and the subscription secret must not reach a cloud backup.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: resolveAsset('adaptive-icon.png'), backgroundColor: palettes.light.hero },
      blockedPermissions: [
        'android.permission.READ_CALENDAR',
        'android.permission.WRITE_CALENDAR',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.ACCESS_NOTIFICATION_POLICY',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    web: { output: 'single', favicon: resolveAsset('favicon.png'), themeColor: palettes.light.hero },
    plugins: createPlugins(settings),
    extra: {
      publicUrl: settings.PUBLIC_URL,
      googleMapsApiKey: settings.GOOGLE_MAPS_API_KEY,
    },
  };
}

module.exports = { createAppConfig };
