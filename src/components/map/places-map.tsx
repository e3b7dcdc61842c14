import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { UserPosition } from '@/hooks/use-user-position';
import type { Size } from '@domain/map/bounds';
import { fitCommunityPoints, focusCamera } from '@domain/map/camera';
import { type Cluster, clusterPins, getExpansionCamera } from '@domain/map/clusters';
import type { MapOutline } from '@domain/outline/schema';
import { projectCoordinates } from '@domain/places/geometry';
import type { Place } from '@domain/places/schema';

import { ClusterSheet } from './cluster-sheet';
import { createFilterViews } from './filter-views';
import { GoogleScene } from './google/google-scene';
import { useGoogleMapState } from './google/use-google-map-state';
import { GridMap } from './grid/grid-map';
import { getControlBounds, MapControls } from './map-controls';
import type { MapScene } from './map-scene';
import { MapViewport } from './map-viewport';
import type { PlaceFilter } from './place-filter';
import { type MapCommunity, usePins } from './use-pins';
import { usePlacesActions } from './use-places-actions';
import { usePlacesCamera } from './use-places-camera';

interface PlacesMapProps {
  community: MapCommunity;
  outline: MapOutline | null | undefined;
  places: Place[];
  filter: PlaceFilter;
  selectedId: string | undefined;
  userPosition: UserPosition;
  onSelect: (placeId: string | undefined) => void;
}

function MeasuredPlacesMap({
  community,
  outline,
  places,
  filter,
  selectedId,
  userPosition: { position, status, requestPosition },
  onSelect,
  viewport,
}: PlacesMapProps & { viewport: Size }): ReactElement {
  const { t } = useTranslation();
  const google = useGoogleMapState();
  const { origin, pins: allPins } = usePins(community, places);
  const userPoint = useMemo(() => (position ? projectCoordinates(origin, position) : undefined), [origin, position]);
  const views = useMemo(() => createFilterViews(allPins, viewport, userPoint), [allPins, viewport, userPoint]);
  const view = views[filter];
  const selection = view.pins.find(({ place }) => place.id === selectedId);
  const [camera, setCamera] = usePlacesCamera(view.camera, filter, selection);
  const clusters = useMemo(
    () => (camera.scale === view.camera.scale ? view.clusters : clusterPins(view.pins, camera.scale)),
    [view, camera.scale]
  );
  const [listedCluster, setListedCluster] = useState<Cluster | null>(null);

  const handlePressCluster = useLatestCallback((cluster: Cluster) => {
    if (cluster.pins.length === 1) return onSelect(cluster.place.id);
    const expansionCamera = getExpansionCamera(cluster, camera, viewport);
    if (expansionCamera) setCamera(expansionCamera);
    else setListedCluster(cluster);
  });

  async function centreOnUser(): Promise<void> {
    const currentPosition = position ?? (await requestPosition());
    if (currentPosition) setCamera(focusCamera(camera, projectCoordinates(origin, currentPosition)));
  }

  const actions = usePlacesActions({
    google,
    isLocating: status === 'locating',
    onFit: () => setCamera(fitCommunityPoints(view.points, viewport)),
    onLocate: centreOnUser,
  });
  const controlBounds = useMemo(() => getControlBounds(viewport, actions.length), [viewport, actions.length]);

  const scene: MapScene = {
    label: t('map.canvas', { community: community.name }),
    origin,
    viewport,
    camera,
    clusters,
    filters: { selectedKey: filter, views },
    selection,
    userPoint,
    onCameraChange: setCamera,
    onPressCluster: handlePressCluster,
    onPressMap: () => onSelect(undefined),
  };

  return (
    <>
      {google.apiKey && google.status !== 'off' ? (
        // Flattening this view once it is no longer hidden would detach and reattach the native map.
        <View collapsable={false} aria-hidden={google.status === 'loading'} className="absolute inset-0">
          <GoogleScene scene={scene} apiKey={google.apiKey} onLoaded={google.markLoaded} />
        </View>
      ) : null}
      {google.status === 'loaded' ? null : <GridMap scene={scene} outline={outline} controlBounds={controlBounds} />}
      <MapControls scene={scene} actions={actions} />
      {listedCluster ? (
        <ClusterSheet cluster={listedCluster} onSelect={onSelect} onClose={() => setListedCluster(null)} />
      ) : null}
    </>
  );
}

/** Memoised, because `useUserPosition` re-renders its parent on every tab switch. */
export const PlacesMap = memo(function PlacesMap(props: PlacesMapProps): ReactElement {
  return <MapViewport>{(viewport) => <MeasuredPlacesMap {...props} viewport={viewport} />}</MapViewport>;
});
