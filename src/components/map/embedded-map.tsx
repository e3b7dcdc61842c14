import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Size } from '@domain/map/bounds';
import { createOverviewCamera, focusCamera, isPointVisible } from '@domain/map/camera';
import { clusterPins } from '@domain/map/clusters';
import type { MapOutline } from '@domain/outline/schema';
import {
  type Coordinates,
  type Point,
  projectCoordinates,
  roundCoordinates,
  unprojectPoint,
} from '@domain/places/geometry';
import type { Place } from '@domain/places/schema';

import { GridMap } from './grid/grid-map';
import { getControlBounds, type MapAction, MapControls } from './map-controls';
import type { MapScene } from './map-scene';
import { MapViewport } from './map-viewport';
import { type MapCommunity, usePins } from './use-pins';

/** About one metre. */
const COORDINATE_DECIMALS = 5;

export interface EmbeddedMapProps {
  community: MapCommunity;
  outline?: MapOutline | null;
  /** Other places, shown faintly as landmarks. */
  places?: readonly Place[];
  value?: Coordinates | null;
  /** Called with the point that the user presses. Without it the map is a preview. */
  onChange?: (coordinates: Coordinates) => void;
}

function MeasuredEmbeddedMap({
  community,
  outline,
  places,
  value,
  onChange,
  viewport,
}: EmbeddedMapProps & { viewport: Size }): ReactElement {
  const { t } = useTranslation();
  const { origin, pins, points } = usePins(community, places);
  const point = value && Number.isFinite(value.lat + value.lng) ? projectCoordinates(origin, value) : undefined;
  const overviewCamera = useMemo(() => createOverviewCamera(points, viewport), [points, viewport]);
  const [movedCamera, setCamera] = useState(point && focusCamera(overviewCamera, point));
  const camera = movedCamera ?? overviewCamera;
  const clusters = useMemo(() => clusterPins(pins, camera.scale), [pins, camera.scale]);

  // A pasted position may be outside the view. A pressed one is not, and must not move the map.
  const [previousPoint, setPreviousPoint] = useState(point);
  if (point && (point.x !== previousPoint?.x || point.y !== previousPoint.y)) {
    setPreviousPoint(point);
    if (!isPointVisible(camera, viewport, point)) setCamera({ ...camera, ...point });
  }

  function choosePoint(chosenPoint: Point): void {
    onChange?.(roundCoordinates(unprojectPoint(origin, chosenPoint), COORDINATE_DECIMALS));
  }

  const actions: MapAction[] = [
    { icon: Maximize, label: t('map.controls.recentre'), onPress: () => setCamera(overviewCamera) },
    ...(onChange ? [{ icon: MapPinPlus, label: t('map.picker.useCentre'), onPress: () => choosePoint(camera) }] : []),
  ];
  const scene: MapScene = {
    label: t('map.canvas', { community: community.name }),
    origin,
    viewport,
    camera,
    clusters,
    selection: point && { point },
    onCameraChange: setCamera,
    onPressMap: choosePoint,
  };

  return (
    <>
      <GridMap isEmbedded scene={scene} outline={outline} controlBounds={getControlBounds(viewport, actions.length)} />
      <MapControls scene={scene} actions={actions} />
    </>
  );
}

/** The grid as part of a scrolling form. */
export function EmbeddedMap(props: EmbeddedMapProps): ReactElement {
  return <MapViewport>{(viewport) => <MeasuredEmbeddedMap {...props} viewport={viewport} />}</MapViewport>;
}
