import type { AgeFormatter } from '@/hooks/use-age-formatter';
import { i18n } from '@/lib/i18n';
import type { ColorToken } from '@domain/common/palette';
import {
  type Bounds,
  containsPoint,
  createBounds,
  createSquareBounds,
  getBoundsCentre,
  getBoundsSize,
  type Size,
} from '@domain/map/bounds';
import { type Camera, isPointVisible, toScreenPoint } from '@domain/map/camera';
import type { Cluster } from '@domain/map/clusters';
import { LabelLayout, type LabelPosition } from '@domain/map/label-layout';
import { estimateTextWidth, wrapLabelText } from '@domain/map/label-text';
import { isAreaKind } from '@domain/outline/schema';
import type { OutlineShape } from '@domain/outline/shapes';
import type { Place } from '@domain/places/schema';

import { PLACE_STATUS_APPEARANCE } from '../../places/place-appearance';
import type { MapScene } from '../map-scene';
import { GLYPH_SIZE, SELECTION_SIZE } from '../marker-glyphs';
import { formatPinStatus } from '../marker-text';
import { NAME_COLORS } from './outline-styles';

export const LINE_HEIGHT_RATIO = 1.2;

const PLACE_FONT_SIZE = 13;
const FEATURE_FONT_SIZE = 12;
const USER_DOT_SIZE = 22;
/** A cluster with more pins than this has no label. */
const MAX_LABELLED_PIN_COUNT = 6;

interface LabelLine {
  text: string;
  color: ColorToken;
  isStrong?: boolean;
}

export interface MapLabel extends LabelPosition {
  key: string;
  lines: LabelLine[];
  fontSize: number;
  /** Aligns the lines toward a marker at their side. `x` is relative to `centre`. */
  alignment?: { textAnchor: 'start' | 'end'; x: number };
  /** The marker that a press on this label activates. */
  cluster?: Cluster;
}

interface LabelOptions {
  shapes: OutlineShape[];
  /** The controls that cover the map, in screen points. */
  obstacles: Bounds[];
  labelScale: number;
  formatAge: AgeFormatter;
}

interface LabelledMarker {
  key: string;
  bounds: Bounds;
  place?: Place;
  cluster?: Cluster;
}

function measureLabel(lines: LabelLine[], fontSize: number): Size {
  return {
    width: Math.max(...lines.map(({ text }) => estimateTextWidth(text, fontSize))),
    height: lines.length * fontSize * LINE_HEIGHT_RATIO,
  };
}

function getAlignment({ centre }: LabelPosition, { width }: Size, marker: Bounds): MapLabel['alignment'] {
  if (centre.x - width / 2 > marker.maxX) return { textAnchor: 'start', x: -width / 2 };
  return centre.x + width / 2 < marker.minX ? { textAnchor: 'end', x: width / 2 } : undefined;
}

function buildPlaceLines(place: Place, pinCount: number, formatAge: AgeFormatter): LabelLine[] {
  const lines = wrapLabelText(place.name).map((text): LabelLine => ({ text, color: 'title', isStrong: true }));
  const statusText = formatPinStatus(place, formatAge);
  if (pinCount > 1) return [...lines, { text: i18n.t('map.clusterMore', { total: pinCount - 1 }), color: 'body' }];
  if (!place.status || !statusText) return lines;
  return [...lines, { text: statusText, color: `${PLACE_STATUS_APPEARANCE[place.status].tone}-ink` }];
}

/** The selection first, then the clusters in order of importance. */
function listMarkers({ camera, clusters, selection }: MapScene): LabelledMarker[] {
  const markers = clusters.flatMap((cluster): LabelledMarker[] => {
    const isSelected = cluster.place.id === selection?.place?.id;
    if (isSelected && cluster.pins.length === 1) return [];
    const bounds = createSquareBounds(GLYPH_SIZE, toScreenPoint(camera, cluster.point));
    return [{ key: cluster.place.id, bounds, cluster, place: isSelected ? undefined : cluster.place }];
  });
  if (!selection) return markers;

  const tip = toScreenPoint(camera, selection.point);
  const bounds = createBounds(SELECTION_SIZE, { x: tip.x, y: tip.y - SELECTION_SIZE.height / 2 });
  return [{ key: 'selection', bounds, place: selection.place }, ...markers];
}

function positionFeatureName(
  layout: LabelLayout,
  camera: Camera,
  shape: OutlineShape,
  size: Size
): LabelPosition | null {
  const { width, height } = getBoundsSize(shape.bounds);
  if (Math.hypot(width, height) * camera.scale < size.width) return null;
  if (isAreaKind(shape.kind)) return layout.positionAtPoint(toScreenPoint(camera, getBoundsCentre(shape.bounds)), size);
  const screenPoints = shape.points.map((point) => toScreenPoint(camera, point));
  return layout.positionAlongLine(screenPoints, size);
}

/** Names as many places, and then streets, waters and woods, as fit without touching. */
export function buildLabels(scene: MapScene, { shapes, obstacles, labelScale, formatAge }: LabelOptions): MapLabel[] {
  const { camera, viewport, userPoint } = scene;
  const markers = listMarkers(scene);
  const viewportBounds = createBounds(viewport);
  const isUserVisible = userPoint && isPointVisible(camera, viewport, userPoint);
  const layout = new LabelLayout(viewportBounds, [
    ...obstacles,
    ...markers.map(({ bounds }) => bounds),
    ...(isUserVisible ? [createSquareBounds(USER_DOT_SIZE, toScreenPoint(camera, userPoint))] : []),
  ]);
  const labels = new Map<string, MapLabel>();

  for (const { key, bounds, place, cluster } of markers) {
    const pinCount = cluster?.pins.length ?? 1;
    if (!place || pinCount > MAX_LABELLED_PIN_COUNT || !containsPoint(viewportBounds, getBoundsCentre(bounds)))
      continue;
    const lines = buildPlaceLines(place, pinCount, formatAge);
    const fontSize = PLACE_FONT_SIZE * labelScale;
    const size = measureLabel(lines, fontSize);
    const position = layout.positionBesideMarker(bounds, size);
    if (!position) continue;
    labels.set(key, { key, lines, fontSize, cluster, alignment: getAlignment(position, size, bounds), ...position });
  }

  for (const [kind, color] of NAME_COLORS) {
    for (const shape of shapes) {
      if (shape.kind !== kind || !shape.name || labels.has(shape.name)) continue;
      const lines = [{ text: shape.name, color }];
      const fontSize = FEATURE_FONT_SIZE * labelScale;
      const position = positionFeatureName(layout, camera, shape, measureLabel(lines, fontSize));
      if (position) labels.set(shape.name, { key: shape.name, lines, fontSize, ...position });
    }
  }
  return [...labels.values()];
}
