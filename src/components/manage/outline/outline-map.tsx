import type { ReactElement } from 'react';

import { LocationPickerMap } from '@/components/map/location-picker-map';
import type { MapOutline } from '@domain/outline/schema';

import { usePublishedItems } from '../common/use-published-items';
import { useManagedCommunity } from '../shell/managed-community';

/** `outline` beneath the community's places. */
export function OutlineMap({ outline }: { outline: MapOutline | null }): ReactElement {
  const { community } = useManagedCommunity();
  const places = usePublishedItems('places').data;
  return <LocationPickerMap community={community} outline={outline} places={places} />;
}
