import { i18n } from '@/lib/i18n';
import type { NearbyPlace } from '@domain/places/nearest';

/** Below this, positioning error makes a direction meaningless. */
const MIN_DIRECTION_METRES = 15;

/** `350 m`, `1.2 km`. */
export function formatDistance(metres: number): string {
  return metres < 1000
    ? i18n.t('map.distance.metres', { value: metres })
    : i18n.t('map.distance.kilometres', { value: Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0)) });
}

/** `350 m north-east`. */
export function formatDistanceAndDirection({ distanceMetres, direction }: Omit<NearbyPlace, 'place'>): string {
  if (distanceMetres < MIN_DIRECTION_METRES) {
    return i18n.t('map.distance.within', { distance: formatDistance(MIN_DIRECTION_METRES) });
  }
  return i18n.t('map.distance.withDirection', {
    distance: formatDistance(Math.round(distanceMetres / 10) * 10),
    direction: i18n.t(`map.direction.${direction}`),
  });
}
