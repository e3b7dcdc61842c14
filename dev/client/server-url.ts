import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A browser loads the app through the dev server. A phone finds that server on the machine that runs Metro. */
export function getDevServerUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${Constants.expoConfig?.extra?.devServerPort}`;
}
