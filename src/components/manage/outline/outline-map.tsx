import type { ReactElement } from 'react';

import { fetchContentPage } from '@/api/content';
import { LocationPickerMap } from '@/components/map/location-picker-map';
import type { MapOutline } from '@domain/outline/schema';

import { useScreenQuery } from '../common/use-screen-query';
import { useManagedCommunity } from '../shell/managed-community';

/** `outline` beneath the community's places. */
export function OutlineMap({ outline }: { outline: MapOutline | null }): ReactElement {
  const { community } = useManagedCommunity();
  const placesQuery = useScreenQuery(['outline-places', community.id], () => fetchContentPage(community.id, 'places'));
  return <LocationPickerMap community={community} outline={outline} places={placesQuery.data?.items} />;
}
