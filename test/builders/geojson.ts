import { unprojectPoint } from '@domain/places/geometry';

/** The centre of a community made by `createTestCommunity`. */
export const TEST_CENTRE = { lat: 57.2, lng: -3.07 };

export function offsetTestCentre(east: number, north: number) {
  return unprojectPoint(TEST_CENTRE, { x: east, y: -north });
}

/** GeoJSON positions from `east,north` metre offsets separated by spaces. */
export function buildPositions(offsets: string) {
  return offsets.split(' ').map((pair) => {
    const [east, north] = pair.split(',').map(Number);
    const { lat, lng } = offsetTestCentre(east, north);
    return [lng, lat];
  });
}

export function buildFeature(
  properties: unknown,
  type = 'LineString',
  coordinates: unknown = buildPositions('-400,0 400,0')
) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

export function buildGeoJsonFile(features: unknown[], members: object = {}) {
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', ...members, features }));
}

export const STREET_FEATURE = buildFeature({ highway: 'residential', name: 'High Street' });
export const STREET_FILE = buildGeoJsonFile([STREET_FEATURE]);
