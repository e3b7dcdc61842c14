import polylabel from 'polylabel';
import { z } from 'zod/v3';

import { roundDegrees } from '@domain/import/coordinates';
import type { ImportKind } from '@domain/import/schema';
import type { Cell, Table, TableRow } from '@domain/import/table';

import { getErrorProperty } from '../../lib/errors';
import { decodeText } from './decode-text';
import { assertColumnCount, assertRowCount, createUnreadableFileError } from './file-errors';

type Position = [lng: number, lat: number];

const POSITION_HEADINGS = ['Latitude (map)', 'Longitude (map)'];
const PIN_PRECISION_RATIO = 0.001;
const NO_POSITION_MESSAGE =
  'This is not a single point or an area, or its coordinates are not numbers, so it cannot be pinned.';

const positionSchema = z
  .tuple([z.number().finite(), z.number().finite()])
  .rest(z.unknown())
  .transform(([lng, lat]): Position => [lng, lat]);
const polygonSchema = z.array(z.array(positionSchema).min(3)).min(1);
const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.tuple([positionSchema]) }),
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

const featureSchema = z.object({
  geometry: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
type Feature = z.infer<typeof featureSchema>;

const uncheckedListSchema = z.object({ features: z.custom<unknown[]>(Array.isArray) });
const featureListSchema = z.union([
  z.object({ features: z.array(featureSchema) }).transform(({ features }) => features),
  featureSchema.extend({ type: z.literal('Feature') }).transform((feature) => [feature]),
]);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const reason = getErrorProperty(error, 'message');
    throw createUnreadableFileError(`This file is not valid GeoJSON, and may be incomplete (${reason}).`);
  }
}

function parseFeatures(text: string): Feature[] {
  const json = parseJson(text);
  // Counted first, because validating a huge list takes seconds.
  assertRowCount(uncheckedListSchema.safeParse(json).data?.features.length ?? 0);
  const { data: features } = featureListSchema.safeParse(json);
  if (!features) throw createUnreadableFileError('This file is not GeoJSON: it has no list of features.');
  return features;
}

function measureWidth(polygon: Position[][]): number {
  const longitudes = polygon.flat().map(([lng]) => lng);
  return longitudes.reduce((a, b) => Math.max(a, b)) - longitudes.reduce((a, b) => Math.min(a, b));
}

/** The interior point farthest from any edge. A centroid can lie outside an L-shaped building or in a courtyard. */
function findInteriorPoint(polygons: Position[][][]): Position {
  const [lng, lat] = polygons
    .map((polygon) => polylabel(polygon, measureWidth(polygon) * PIN_PRECISION_RATIO))
    .reduce((best, candidate) => (candidate.distance > best.distance ? candidate : best));
  return [roundDegrees(lng), roundDegrees(lat)];
}

function findPinPosition(geometry: z.infer<typeof geometrySchema>): Position {
  switch (geometry.type) {
    case 'Point':
      return geometry.coordinates;
    case 'MultiPoint':
      return geometry.coordinates[0];
    case 'Polygon':
      return findInteriorPoint([geometry.coordinates]);
    case 'MultiPolygon':
      return findInteriorPoint(geometry.coordinates);
  }
}

function convertProperty(value: unknown): Cell {
  return typeof value === 'string' || typeof value === 'number' ? value : '';
}

function convertFeature({ geometry, properties }: Feature, propertyNames: string[], rowNumber: number): TableRow {
  const result = geometrySchema.safeParse(geometry);
  const [lng, lat] = result.success ? findPinPosition(result.data) : ['', ''];
  return {
    rowNumber,
    cells: [lat, lng, ...propertyNames.map((name) => convertProperty(properties?.[name]))],
    error: result.success ? undefined : NO_POSITION_MESSAGE,
  };
}

/** One row per feature. The geometry's columns come first, so they are matched before properties of the same name. */
export function readGeoJson(kind: ImportKind, bytes: Uint8Array): Table[] {
  if (kind !== 'places')
    throw createUnreadableFileError('GeoJSON holds places. For contacts, choose a CSV or Excel file.');

  const features = parseFeatures(decodeText(bytes));
  const propertyNames = [...new Set(features.flatMap(({ properties }) => Object.keys(properties ?? {})))];
  assertColumnCount(propertyNames.length);

  const rows = features.map((feature, index) => convertFeature(feature, propertyNames, index + 1));
  return [{ sheet: null, headerRow: null, headings: [...POSITION_HEADINGS, ...propertyNames], rows }];
}
