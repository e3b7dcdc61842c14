import { OUTLINE_LIMITS } from '@domain/outline/input';
import { type FeatureKind, isAreaKind } from '@domain/outline/schema';
import { type Coordinates, type Point, projectCoordinates } from '@domain/places/geometry';

import { classifyFeature } from './classify-feature';
import { createOutlineFileError } from './file-errors';
import { clipPath, orientRing } from './path-geometry';
import { convertPosition } from './position-converter';
import { streamFeatures } from './stream-features';

/** Every line or ring that shares a kind and a name, in metres from the origin. */
export interface PathGroup {
  kind: FeatureKind;
  name: string;
  paths: Point[][];
}

const DRAWABLE_TYPES = ['LineString', 'MultiLineString', 'Polygon', 'MultiPolygon'] as const;

interface Geometry {
  type: (typeof DRAWABLE_TYPES)[number];
  /** Checked as they are converted, which avoids copying them. */
  coordinates: unknown;
}

interface DrawableFeature {
  properties: Record<string, unknown>;
  geometry: Geometry;
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

// A zod schema takes seconds to reject `OUTLINE_LIMITS.featureCount` features, because it builds issues for each.
function isDrawableFeature(value: unknown): value is DrawableFeature {
  if (!isRecord(value)) return false;
  const { properties, geometry } = value;
  return isRecord(properties) && isRecord(geometry) && DRAWABLE_TYPES.some((type) => type === geometry.type);
}

function requireArray(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw createOutlineFileError('invalidGeometry');
  return value;
}

/** `ringIndex` is 0 for a polygon's outer ring. */
function listSourcePaths({ type, coordinates }: Geometry): { positions: unknown[]; ringIndex: number }[] {
  if (type === 'LineString') return [{ positions: requireArray(coordinates), ringIndex: 0 }];
  const parts = type === 'MultiPolygon' ? requireArray(coordinates) : [coordinates];
  return parts.flatMap((part) =>
    requireArray(part).map((positions, ringIndex) => ({ positions: requireArray(positions), ringIndex }))
  );
}

function addGeometry(group: PathGroup, geometry: Geometry, origin: Coordinates): void {
  const isArea = isAreaKind(group.kind);
  for (const { positions, ringIndex } of listSourcePaths(geometry)) {
    const points = positions.map((position) => projectCoordinates(origin, convertPosition(position)));
    const path = isArea ? orientRing(points, ringIndex > 0) : points;
    for (const part of clipPath(path, OUTLINE_LIMITS.radiusKm * 1000, isArea)) group.paths.push(part);
  }
}

/** Reads the drawable features of a GeoJSON file, clipped around `origin`. Throws a 400 if there are none. */
export function readPathGroups(source: Uint8Array, origin: Coordinates): PathGroup[] {
  const groups = new Map<string, PathGroup>();
  let featureCount = 0;

  for (const feature of streamFeatures(source)) {
    featureCount += 1;
    if (featureCount > OUTLINE_LIMITS.featureCount) throw createOutlineFileError('tooManyFeatures');

    if (!isDrawableFeature(feature)) continue;
    const classification = classifyFeature(feature.properties, feature.geometry.type.endsWith('Polygon'));
    if (!classification) continue;

    const key = `${classification.kind}/${classification.name}`;
    const group = groups.get(key) ?? { ...classification, paths: [] };
    groups.set(key, group);
    addGeometry(group, feature.geometry, origin);
  }

  if (featureCount === 0) throw createOutlineFileError('noFeatures');
  if (groups.size === 0) throw createOutlineFileError('noKnownFeatures');
  return [...groups.values()].filter(({ paths }) => paths.length > 0);
}
