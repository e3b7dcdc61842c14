import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type { DeviceLocation } from './types';

const UPDATE_DISTANCE_METRES = 10;

export const deviceLocation: DeviceLocation = {
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,

  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,

  watchPosition(onPosition, onError) {
    const subscription = watchPositionAsync(
      // Android's settings dialog would ask the user to turn on Google's network location service.
      { accuracy: Accuracy.High, distanceInterval: UPDATE_DISTANCE_METRES, mayShowUserSettingsDialog: false },
      ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude }),
      onError
    ).catch(onError);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
