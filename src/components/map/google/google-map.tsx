import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { Coordinates } from '@domain/places/geometry';

import type { GoogleMapProps, GoogleMarker } from './google-map-props';

/** Long enough for a marker's SVG to draw. Tracking for longer would take a snapshot on every frame. */
const MARKER_TRACKING_MS = 600;

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function SnapshotMarker({ marker }: { marker: GoogleMarker }): ReactElement {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={convertToLatLng(marker.coordinates)}
      anchor={{ x: 0.5, y: marker.anchorY }}
      zIndex={marker.zIndex}
      tracksViewChanges={isTracking}
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}

export function GoogleMap({
  camera,
  colorScheme,
  markers,
  onCameraChange,
  onPress,
  onLoaded,
}: GoogleMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { zoom } = camera;
  const { lat, lng } = camera.centre;

  useEffect(() => {
    if (isReady) mapRef.current?.setCamera({ center: convertToLatLng({ lat, lng }), zoom });
  }, [isReady, lat, lng, zoom]);

  async function reportCamera(): Promise<void> {
    const current = await mapRef.current?.getCamera();
    if (current) onCameraChange({ centre: convertToCoordinates(current.center), zoom: current.zoom ?? zoom });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={{ center: convertToLatLng(camera.centre), zoom, heading: 0, pitch: 0 }}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onLoaded}
      onRegionChangeComplete={(_region, { isGesture }) => {
        if (isGesture) void reportCamera();
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress(convertToCoordinates(nativeEvent.coordinate));
      }}
    >
      {markers.map((marker) => (
        <SnapshotMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
