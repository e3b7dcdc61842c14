import type { Size } from '@domain/map/bounds';
import type { Camera } from '@domain/map/camera';
import type { Cluster } from '@domain/map/clusters';
import type { Coordinates, Point } from '@domain/places/geometry';
import type { Place } from '@domain/places/schema';

/** The selected place, or with no `place`, the position chosen in a form. */
export interface MapSelection {
  point: Point;
  place?: Place;
}

/** A camera, and the markers at its scale. */
export interface MapView {
  camera: Camera;
  clusters: Cluster[];
}

/** What the grid and the Google map both display. Points are world points, projected around `origin`. */
export interface MapScene extends MapView {
  label: string;
  origin: Coordinates;
  viewport: Size;
  /** The selected filter, and the view that each filter opens with. */
  filters?: { selectedKey: string; views: Record<string, MapView> };
  selection?: MapSelection;
  userPoint?: Point;
  onCameraChange: (camera: Camera) => void;
  /** Without it the markers are not controls, and a press on one reaches the map. */
  onPressCluster?: (cluster: Cluster) => void;
  onPressMap?: (point: Point) => void;
}
