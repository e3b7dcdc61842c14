import type { Community } from '@domain/communities/schema';
import type { MapOutline } from '@domain/outline/schema';
import { getCommunityCentre } from '@domain/places/geometry';
import { buildOutline } from '@server/outline/build-outline';

import type { DemoFeature, DemoOutline, Offset } from '../demo/demo-outline';
import { getOffsetCoordinates } from './offset-coordinates';

const SAMPLES_PER_SEGMENT = 16;
const HOUSE_SPACING_METRES = 25;
const HOUSE_SETBACK_METRES = 21;
const HOUSE_CLEARANCE_METRES = 17;

type Building = DemoOutline['buildings'][number] & { angle?: number };

function measureOffsetDistance(first: Offset, second: Offset): number {
  return Math.sqrt((first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2);
}

/** Samples a Catmull-Rom spline through the feature's control points. */
function sampleCurve({ controlPoints }: DemoFeature, isClosed: boolean): Offset[] {
  const points = controlPoints.split(' ').map((pair) => pair.split(',').map(Number) as Offset);
  const getPoint = (index: number): Offset | undefined => (isClosed ? points.at(index % points.length) : points[index]);

  return points.flatMap((start, index) => {
    const end = getPoint(index + 1);
    if (!end) return [start];
    const [before, after] = [getPoint(index - 1) ?? start, getPoint(index + 2) ?? end];

    return Array.from({ length: SAMPLES_PER_SEGMENT }, (_, sampleIndex): Offset => {
      const fraction = sampleIndex / SAMPLES_PER_SEGMENT;
      const interpolateAxis = (axis: 0 | 1): number =>
        start[axis] +
        ((end[axis] - before[axis]) * fraction +
          (2 * before[axis] - 5 * start[axis] + 4 * end[axis] - after[axis]) * fraction ** 2 +
          (3 * start[axis] - before[axis] - 3 * end[axis] + after[axis]) * fraction ** 3) /
          2;
      return [interpolateAxis(0), interpolateAxis(1)];
    });
  });
}

/** An area's ring. Woods and lochs get an irregular edge. */
function sampleArea(area: DemoFeature): Offset[] {
  const amplitude = area.tags.natural ? 7 : 0;
  const calculateNoise = (metres: number): number => amplitude * (Math.sin(metres / 29) + Math.sin(metres / 13) / 2);
  return sampleCurve(area, true).map(([east, north]) => [east + calculateNoise(north), north + calculateNoise(east)]);
}

/** Moves `origin` by `along` metres in the direction of `angle`, and `across` metres to its left. */
function translateOffset([east, north]: Offset, angle: number, along: number, across: number): Offset {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return [east + along * cosine - across * sine, north + along * sine + across * cosine];
}

/** The named buildings, and houses along the streets wherever there is room. */
function listBuildings({ lines, areas, buildings: namedBuildings }: DemoOutline): Building[] {
  const buildings: Building[] = [...namedBuildings];
  const obstacles = [...lines.flatMap((line) => sampleCurve(line, false)), ...areas.flatMap(sampleArea)];

  function addHouse(roadPoint: Offset, angle: number, side: number): void {
    // Varies from house to house, and is the same on every run.
    const variation = (buildings.length * 7) % 5;
    const centre = translateOffset(roadPoint, angle, 0, side * (HOUSE_SETBACK_METRES + variation));
    const spacing = HOUSE_SPACING_METRES + (variation * Math.hypot(...centre)) / 90;
    const hasRoom =
      buildings.every(
        (building) => measureOffsetDistance(building.centre, centre) > Math.max(spacing, building.width)
      ) && obstacles.every((obstacle) => measureOffsetDistance(obstacle, centre) > HOUSE_CLEARANCE_METRES);
    if (hasRoom) buildings.push({ centre, angle, width: 13 + 1.5 * variation, depth: 10 + (buildings.length % 3) });
  }

  for (const line of lines) {
    sampleCurve(line, false).forEach((point, index, points) => {
      const next = points[index + 1];
      if (!next || Math.hypot(...point) >= (line.housesWithinMetres ?? 0)) return;
      for (const side of [1, -1]) addHouse(point, Math.atan2(next[1] - point[1], next[0] - point[0]), side);
    });
  }
  return buildings;
}

function listCorners({ centre, width, depth, angle = 0 }: Building): Offset[] {
  return [
    translateOffset(centre, angle, -width / 2, -depth / 2),
    translateOffset(centre, angle, width / 2, -depth / 2),
    translateOffset(centre, angle, width / 2, depth / 2),
    translateOffset(centre, angle, -width / 2, depth / 2),
  ];
}

/** Writes `demo` as GeoJSON and converts it as an upload would be. */
export function renderOutline(community: Pick<Community, 'centreLat' | 'centreLng'>, demo: DemoOutline): MapOutline {
  function createFeature(properties: object, offsets: Offset[], type: 'LineString' | 'Polygon'): object {
    const positions = offsets
      .map((offset) => getOffsetCoordinates(community, offset))
      .map(({ lat, lng }) => [lng, lat]);
    const coordinates = type === 'Polygon' ? [[...positions, positions[0]]] : positions;
    return { type: 'Feature', properties, geometry: { type, coordinates } };
  }

  const features = [
    ...demo.lines.map((line) => createFeature(line.tags, sampleCurve(line, false), 'LineString')),
    ...demo.areas.map((area) => createFeature(area.tags, sampleArea(area), 'Polygon')),
    ...listBuildings(demo).map((building) => createFeature({ building: 'yes' }, listCorners(building), 'Polygon')),
  ];
  return buildOutline({
    source: Buffer.from(JSON.stringify({ type: 'FeatureCollection', features })),
    origin: getCommunityCentre(community),
    credit: demo.credit,
  });
}
