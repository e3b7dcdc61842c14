/// <reference types="google.maps" />
// Imports none of the app's code: a module shared with the map's chunk would move into the first download.
import { APIProvider, Map as GoogleMapCanvas, useMap } from '@vis.gl/react-google-maps';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { GoogleCamera, GoogleMapProps, GoogleMarker } from './google-map-props';

/** An overlay, because Google's advanced markers need a map ID as well as a key. */
function OverlayMarker({ marker }: { marker: GoogleMarker }): ReactElement {
  const map = useMap();
  const [container] = useState(() => document.createElement('div'));
  const { label, content, anchorY, zIndex, onPress } = marker;
  const { lat, lng } = marker.coordinates;

  useEffect(() => {
    if (!map) return;
    const overlay = new google.maps.OverlayView();
    overlay.onAdd = () => overlay.getPanes()?.overlayMouseTarget.append(container);
    overlay.onRemove = () => container.remove();
    overlay.draw = () => {
      const pixel = overlay.getProjection().fromLatLngToDivPixel({ lat, lng });
      if (!pixel) return;
      const transform = `translate(${pixel.x}px, ${pixel.y}px) translate(-50%, ${-anchorY * 100}%)`;
      Object.assign(container.style, { position: 'absolute', pointerEvents: 'none', transform, zIndex });
    };
    google.maps.OverlayView.preventMapHitsFrom(container);
    overlay.setMap(map);
    return () => overlay.setMap(null);
  }, [map, container, lat, lng, anchorY, zIndex]);

  return createPortal(
    onPress ? (
      <button type="button" aria-label={label} onClick={onPress} style={{ display: 'flex', pointerEvents: 'auto' }}>
        {content}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {content}
      </div>
    ),
    container
  );
}

function CameraUpdater({ camera: { centre, zoom } }: { camera: GoogleCamera }): null {
  const map = useMap();
  const { lat, lng } = centre;
  useEffect(() => {
    map?.moveCamera({ center: { lat, lng }, zoom });
  }, [map, lat, lng, zoom]);
  return null;
}

export function BrowserGoogleMap({
  apiKey,
  camera,
  colorScheme,
  markers,
  onCameraChange,
  onPress,
  onLoaded,
}: GoogleMapProps): ReactElement {
  function reportCamera(map: google.maps.Map): void {
    const [centre, zoom] = [map.getCenter()?.toJSON(), map.getZoom()];
    if (centre && zoom !== undefined) onCameraChange({ centre, zoom });
  }

  return (
    <APIProvider apiKey={apiKey} language="en-GB" region="GB" authReferrerPolicy="origin">
      <GoogleMapCanvas
        style={{ position: 'absolute', inset: 0 }}
        defaultCenter={camera.centre}
        defaultZoom={camera.zoom}
        colorScheme={colorScheme === 'dark' ? 'DARK' : 'LIGHT'}
        gestureHandling="greedy"
        clickableIcons={false}
        disableDefaultUI
        isFractionalZoomEnabled
        onTilesLoaded={onLoaded}
        onIdle={({ map }) => reportCamera(map)}
        onClick={({ detail }) => {
          if (detail.latLng) onPress(detail.latLng);
        }}
      >
        <CameraUpdater camera={camera} />
        {markers.map((marker) => (
          <OverlayMarker key={marker.key} marker={marker} />
        ))}
      </GoogleMapCanvas>
    </APIProvider>
  );
}
