import type { Coordinates } from '@domain/places/geometry';

export interface DeviceLocation {
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Prompts if the system still allows it. Resolves with whether permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Uses satellite positioning, which needs no connection. Returns the function that stops the watch. */
  watchPosition: (onPosition: (position: Coordinates) => void, onError: () => void) => () => void;
}
