import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type AgeFormatter, useAgeFormatter } from '@/hooks/use-age-formatter';
import { ColorSchemeContext } from '@/hooks/use-palette';
import { calculateBaseScale, clampScale, isPointVisible, isSameView } from '@domain/map/camera';
import { type Cluster, MARKER_SIZE } from '@domain/map/clusters';
import { projectCoordinates, unprojectPoint } from '@domain/places/geometry';

import { FixedText } from '../fixed-text';
import type { MapScene } from '../map-scene';
import { ClusterGlyph, SelectionGlyph, UserGlyph } from '../marker-glyphs';
import { describeCluster, formatPinStatus } from '../marker-text';
import { GoogleMap } from './google-map';
import type { GoogleCamera, GoogleMarker } from './google-map-props';

const CAPTION_HEIGHT = 16;

function createClusterMarker(cluster: Cluster, formatAge: AgeFormatter, onPress: () => void): GoogleMarker {
  const label = describeCluster(cluster, formatAge);
  const caption = cluster.pins.length === 1 ? formatPinStatus(cluster.place, formatAge) : undefined;
  return {
    key: `${cluster.place.id}/${label}`,
    coordinates: cluster.place,
    label,
    anchorY: MARKER_SIZE / 2 / (MARKER_SIZE + (caption ? CAPTION_HEIGHT : 0)),
    zIndex: 1,
    onPress,
    content: (
      <View className="items-center">
        <ClusterGlyph cluster={cluster} />
        {caption ? (
          <FixedText fontSize={12} numberOfLines={1} className="rounded-sm bg-card px-1 font-strong text-title">
            {caption}
          </FixedText>
        ) : null}
      </View>
    ),
  };
}

interface GoogleSceneProps {
  scene: MapScene;
  apiKey: string;
  onLoaded: () => void;
}

/** Displays `scene` on Google's map, converting between its camera and ours. */
export function GoogleScene({ scene, apiKey, onLoaded }: GoogleSceneProps): ReactElement {
  const { origin, camera, viewport, selection, userPoint } = scene;
  const { t } = useTranslation();
  const colorScheme = use(ColorSchemeContext);
  const formatAge = useAgeFormatter();
  const baseScale = calculateBaseScale(origin.lat);

  const markerArea = { width: 2 * viewport.width, height: 2 * viewport.height };
  const markers = scene.clusters
    .filter(({ point }) => isPointVisible(camera, markerArea, point))
    .filter(({ place, pins }) => pins.length > 1 || place.id !== selection?.place?.id)
    .map((cluster) => createClusterMarker(cluster, formatAge, () => scene.onPressCluster?.(cluster)));
  if (userPoint) {
    markers.push({
      key: 'user',
      coordinates: unprojectPoint(origin, userPoint),
      label: t('map.position.marker'),
      content: <UserGlyph />,
      anchorY: 0.5,
      zIndex: 2,
    });
  }
  if (selection?.place) {
    const { place } = selection;
    markers.push({
      key: `selection/${place.id}/${place.category}/${place.status}`,
      coordinates: place,
      label: place.name,
      content: <SelectionGlyph place={place} />,
      anchorY: 1,
      zIndex: 3,
    });
  }

  function handleCameraChange({ centre, zoom }: GoogleCamera): void {
    const reportedCamera = { ...projectCoordinates(origin, centre), scale: clampScale(baseScale * 2 ** zoom) };
    // The map also reports programmatic camera changes.
    if (!isSameView(camera, reportedCamera)) scene.onCameraChange(reportedCamera);
  }

  return (
    <GoogleMap
      // Android applies the colour scheme only when it creates the map.
      key={colorScheme}
      apiKey={apiKey}
      camera={{ centre: unprojectPoint(origin, camera), zoom: Math.log2(camera.scale / baseScale) }}
      colorScheme={colorScheme}
      markers={markers}
      onCameraChange={handleCameraChange}
      onPress={(coordinates) => scene.onPressMap?.(projectCoordinates(origin, coordinates))}
      onLoaded={onLoaded}
    />
  );
}
