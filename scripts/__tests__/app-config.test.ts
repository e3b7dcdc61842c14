import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';

const ANDROID_PERMISSION_REASONS = {
  ACCESS_COARSE_LOCATION: 'Shows the user’s position on the map',
  ACCESS_FINE_LOCATION: 'Shows the user’s position on the map',
  ACCESS_NETWORK_STATE: 'Detects that the connection is back',
  ACCESS_WIFI_STATE: 'Detects that the connection is back',
  CAMERA: 'Scans a join code',
  FOREGROUND_SERVICE: 'Instant alerts',
  FOREGROUND_SERVICE_SPECIAL_USE: 'Instant alerts',
  INTERNET: 'Reaches the server',
  POST_NOTIFICATIONS: 'Shows alerts',
  RECEIVE_BOOT_COMPLETED: 'Resumes the background task after a restart',
  VIBRATE: 'Vibrates for alerts',
  WAKE_LOCK: 'Lets the background task finish',
};

function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, PUBLIC_URL: 'https://village.example', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } }
  );
  return JSON.parse(output.toString())._internal.modResults;
}

/** Gradle merges these into the app's manifest, so introspection does not show them. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g)])
    .map((match) => match[1]);
}

const { android, ios } = introspectConfig();
const { manifest } = android.manifest;
const [application] = manifest.application;

test('Android requests only the permissions that have a reason', () => {
  const entries = manifest['uses-permission'].map((element) => element.$);
  const permissions = new Set([...entries.map((entry) => entry['android:name']), ...listLibraryPermissions()]);
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  }

  const expected = Object.keys(ANDROID_PERMISSION_REASONS).map((name) => `android.permission.${name}`);
  expect([...permissions].sort()).toEqual(expected);
});

test('iOS requests only the permissions in use, each with its own reason', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(reasons)).toEqual({
    NSCalendarsUsageDescription: expect.stringContaining('events that you choose'),
    NSCalendarsWriteOnlyAccessUsageDescription: expect.stringContaining('events that you choose'),
    NSCameraUsageDescription: expect.stringContaining('QR code'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('on the map'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('add a photo'),
    // expo-dev-launcher strips this key from a release build.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test('the foreground service is declared as specialUse, with its purpose', () => {
  const service = application.service.find((element) => element.$['android:name'].endsWith('.ForegroundService'));

  expect(service.$['android:foregroundServiceType']).toBe('specialUse');
  expect(service.property[0].$['android:value']).toContain('emergency alerts');
});

test('iOS permits the background task', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing']);
});

test('iOS is entitled to time-sensitive notifications and not to remote push', () => {
  expect(ios.entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
});

test('the Android scanner has no backend for its usage metrics', () => {
  const service = application.service.find((element) =>
    element.$['android:name'].endsWith('.TransportBackendDiscovery')
  );

  expect(service.$['tools:node']).toBe('remove');
});

test('Firebase does not initialise itself', () => {
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
  });
});
