import { gzipSync } from 'node:zlib';

import { OUTLINE_LIMITS } from '@domain/outline/input';
import { encodePaths } from '@domain/outline/path-encoding';
import { type FeatureKind, isAreaKind, type MapOutline, type OutlineFeature } from '@domain/outline/schema';
import type { Coordinates, Point } from '@domain/places/geometry';

import { createOutlineFileError } from './file-errors';
import { clipPath, joinLines, simplifyPath } from './path-geometry';
import { type PathGroup, readPathGroups } from './read-paths';

/** All in metres. */
interface DetailLevel {
  tolerance: number;
  buildingRadius: number;
  minorRadius: number;
  majorRadius: number;
}

/** Tried in order until one fits. Outlying detail is dropped first, so the centre keeps its streets. */
const DETAIL_LEVELS: DetailLevel[] = [
  { tolerance: 0.5, buildingRadius: Infinity, minorRadius: Infinity, majorRadius: Infinity },
  { tolerance: 2, buildingRadius: 1500, minorRadius: Infinity, majorRadius: Infinity },
  { tolerance: 4, buildingRadius: 600, minorRadius: 6000, majorRadius: Infinity },
  { tolerance: 5, buildingRadius: 0, minorRadius: 4000, majorRadius: Infinity },
  { tolerance: 6, buildingRadius: 0, minorRadius: 2500, majorRadius: Infinity },
  { tolerance: 8, buildingRadius: 0, minorRadius: 1500, majorRadius: 5000 },
  { tolerance: 10, buildingRadius: 0, minorRadius: 800, majorRadius: 2500 },
];

const MAJOR_KINDS: FeatureKind[] = ['main_road', 'river', 'lake', 'railway'];
/** A larger tolerance would turn houses into triangles. */
const BUILDING_TOLERANCE = 1;
/** An encoded point takes at least four bytes. */
const MAX_POINT_COUNT = OUTLINE_LIMITS.uncompressedBytes / 4;
/** Size is measured with gzip. The margin covers a Brotli response that comes out slightly larger. */
const MAX_GZIP_BYTES = OUTLINE_LIMITS.compressedBytes * 0.95;

export interface OutlineSource {
  /** A GeoJSON file. */
  source: Uint8Array;
  origin: Coordinates;
  credit: string;
}

function getClipRadius(kind: FeatureKind, level: DetailLevel): number {
  if (kind === 'building') return level.buildingRadius;
  return MAJOR_KINDS.includes(kind) ? level.majorRadius : level.minorRadius;
}

function reducePaths({ kind, paths }: PathGroup, level: DetailLevel): Point[][] {
  const isArea = isAreaKind(kind);
  const reducedPaths: Point[][] = [];
  for (const path of paths) {
    for (const part of clipPath(path, getClipRadius(kind, level), isArea)) {
      const points = simplifyPath(part, kind === 'building' ? BUILDING_TOLERANCE : level.tolerance);
      if (points.length >= (isArea ? 4 : 2)) reducedPaths.push(points);
    }
  }
  return isArea ? reducedPaths : joinLines(reducedPaths);
}

/** Returns null as soon as `level` is certain to exceed the size limit. */
function encodeFeatures(groups: PathGroup[], level: DetailLevel): OutlineFeature[] | null {
  const features: OutlineFeature[] = [];
  let pointCount = 0;
  for (const group of groups) {
    const paths = reducePaths(group, level);
    pointCount += paths.reduce((count, path) => count + path.length, 0);
    if (pointCount > MAX_POINT_COUNT) return null;
    if (paths.length > 0) features.push({ kind: group.kind, name: group.name || undefined, paths: encodePaths(paths) });
  }
  return features;
}

function fitsSizeLimits(outline: MapOutline): boolean {
  const body = Buffer.from(JSON.stringify({ outline }));
  return body.length <= OUTLINE_LIMITS.uncompressedBytes && gzipSync(body).length <= MAX_GZIP_BYTES;
}

/** Clips and simplifies a GeoJSON file to the most detailed outline that fits `OUTLINE_LIMITS`. It can take seconds. */
export function buildOutline({ source, origin, credit }: OutlineSource): MapOutline {
  const groups = readPathGroups(source, origin);
  if (groups.length === 0) throw createOutlineFileError('outOfRange');

  for (const level of DETAIL_LEVELS) {
    const features = encodeFeatures(groups, level);
    if (!features) continue;
    if (features.length === 0)
      throw createOutlineFileError(level === DETAIL_LEVELS[0] ? 'noKnownFeatures' : 'tooDetailed');
    const outline = { credit, origin, features };
    if (fitsSizeLimits(outline)) return outline;
  }
  throw createOutlineFileError('tooDetailed');
}
