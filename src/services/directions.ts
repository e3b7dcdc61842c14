import { Platform } from 'react-native';

import type { Place } from '@domain/places/schema';

/** A link that opens the device's maps app at `place`. It holds the destination, never the user's position. */
export function buildDirectionsUrl({ name, lat, lng }: Pick<Place, 'name' | 'lat' | 'lng'>): string {
  // Near Greenwich, a longitude would otherwise be written with an exponent.
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // Parentheses delimit the label in a geo URI.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Platform.select({
    ios: `maps://?daddr=${destination}`,
    // Any maps app takes a geo URI, including those that work offline.
    android: `geo:${destination}?q=${destination}(${label})`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  });
}
