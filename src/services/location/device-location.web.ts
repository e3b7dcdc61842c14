import { MINUTE_MS } from '@domain/common/durations';

import type { DeviceLocation } from './types';

// expo-location's web watch neither requests high accuracy nor reports errors.
export const deviceLocation: DeviceLocation = {
  hasPermission: async () => (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',

  // A browser prompts only on a position request. The timeout starts once the user has answered.
  requestPermission: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        (error) => resolve(error.code !== error.PERMISSION_DENIED),
        { maximumAge: Infinity, timeout: 1 }
      );
    }),

  watchPosition(onPosition, onError) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude }),
      onError,
      { enableHighAccuracy: true, maximumAge: MINUTE_MS }
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
