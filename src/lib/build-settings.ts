import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface BuildSettings {
  publicUrl?: string;
  googleMapsApiKey?: string;
}

/** The settings that env.js validated at build time. */
export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra ?? {};
}

export function getReleaseServerUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const { publicUrl } = getBuildSettings();
  if (!publicUrl) throw new Error('PUBLIC_URL was not set when this app was built.');
  return publicUrl;
}
