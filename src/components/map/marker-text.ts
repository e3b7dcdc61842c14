import type { AgeFormatter } from '@/hooks/use-age-formatter';
import { i18n } from '@/lib/i18n';
import type { Cluster } from '@domain/map/clusters';
import type { Place } from '@domain/places/schema';

/** `Open · 5 min ago`, or undefined for a place with no status. */
export function formatPinStatus({ status, statusSetAt }: Place, formatAge: AgeFormatter): string | undefined {
  if (!status || !statusSetAt) return undefined;
  return i18n.t('map.pinStatus', {
    status: i18n.t(`labels.placeStatus.${status}`),
    age: formatAge(statusSetAt),
  });
}

/** The marker's accessible name. */
export function describeCluster({ place, pins }: Cluster, formatAge: AgeFormatter): string {
  const { name } = place;
  if (pins.length > 1) return i18n.t('map.cluster', { name, total: pins.length });

  const category = i18n.t(`labels.placeCategory.${place.category}`);
  const status = formatPinStatus(place, formatAge);
  return status ? i18n.t('map.pinWithStatus', { name, category, status }) : i18n.t('map.pin', { name, category });
}
