import type { ReactNode } from 'react';

import type { Coordinates } from '@domain/places/geometry';

export interface GoogleCamera {
  centre: Coordinates;
  zoom: number;
}

export interface GoogleMarker {
  /** Must change whenever `content` looks different, because a phone draws a marker from a snapshot. */
  key: string;
  coordinates: Coordinates;
  label: string;
  content: ReactNode;
  /** The fraction of the content's height that lies above `coordinates`. */
  anchorY: number;
  zIndex: number;
  onPress?: () => void;
}

export interface GoogleMapProps {
  apiKey: string;
  camera: GoogleCamera;
  colorScheme: 'light' | 'dark';
  markers: GoogleMarker[];
  /** Called when the map comes to rest. */
  onCameraChange: (camera: GoogleCamera) => void;
  onPress: (coordinates: Coordinates) => void;
  /** Called when the visible tiles have loaded. No event reports that they failed. */
  onLoaded: () => void;
}
