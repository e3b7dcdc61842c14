import polylabel from 'polylabel';
import { z } from 'zod/v3';

import { roundDegrees } from '@domain/import/coordinates';
import { IMPORT_LIMITS, type ImportKind } from '@domain/import/schema';
import type { Cell, Table, TableRow } from '@domain/import/table';

import { type JsonStreamOptions, streamJsonEntries } from '../../files/stream-json';
import { createOversizedFileError } from '../../http/upload';
import { decodeText } from './decode-text';
import { assertColumnCount, assertRowCount, createUnreadableFileError } from './file-errors';

type Position = [lng: number, lat: number];

const POSITION_HEADINGS = ['Latitude (map)', 'Longitude (map)'];
const PIN_PRECISION_RATIO = 0.001;
const NO_POSITION_MESSAGE =
  'This is not a single point or an area, or its coordinates are not numbers, so it cannot be pinned.';

const STREAM_OPTIONS: JsonStreamOptions = {
  // The last two are members of the root when the file is a single Feature.
  paths: ['$.features.*', '$.type', '$.geometry', '$.properties'],
  maxDepth: IMPORT_LIMITS.nestingDepth,
  assertPropertyCount: assertColumnCount,
  createDepthError: () =>
    createOversizedFileError(
      `This file is nested more than ${IMPORT_LIMITS.nestingDepth} levels deep. Export it again as GeoJSON.`
    ),
  createSyntaxError: (reason) =>
    createUnreadableFileError(`This file is not valid GeoJSON, and may be incomplete (${reason}).`),
};

// These stop at the first invalid element. `z.array` would record an issue for each of millions.
function isPosition(value: unknown): boolean {
  return Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1]);
}

function createArrayPredicate(minLength: number, isElement: (value: unknown) => boolean): (value: unknown) => boolean {
  return (value) => Array.isArray(value) && value.length >= minLength && value.every(isElement);
}

const isRing = createArrayPredicate(3, isPosition);
const isPolygon = createArrayPredicate(1, isRing);
const isMultiPolygon = createArrayPredicate(1, isPolygon);

const positionSchema = z.custom<Position>(isPosition);
const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.tuple([positionSchema]) }),
  z.object({ type: z.literal('Polygon'), coordinates: z.custom<Position[][]>(isPolygon) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.custom<Position[][][]>(isMultiPolygon) }),
]);

const featureSchema = z.object({
  geometry: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
type Feature = z.infer<typeof featureSchema>;

function rejectUnknownStructure(): never {
  throw createUnreadableFileError('This file is not GeoJSON: it has no list of features.');
}

function parseFeature(value: unknown): Feature {
  return featureSchema.safeParse(value).data ?? rejectUnknownStructure();
}

/** Stops parsing at the first feature beyond the row limit. */
function readFeatures(bytes: Uint8Array): Feature[] {
  const features: Feature[] = [];
  const rootMembers: Record<string, unknown> = {};

  for (const { key, value } of streamJsonEntries(Buffer.from(decodeText(bytes)), STREAM_OPTIONS)) {
    if (typeof key === 'string') rootMembers[key] = value;
    else features.push(parseFeature(value));
    assertRowCount(features.length);
  }

  if (features.length > 0 || rootMembers.type === 'FeatureCollection') return features;
  return rootMembers.type === 'Feature' ? [parseFeature(rootMembers)] : rejectUnknownStructure();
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

  const features = readFeatures(bytes);
  const propertyNames = [...new Set(features.flatMap(({ properties }) => Object.keys(properties ?? {})))];
  assertColumnCount(propertyNames.length);

  const rows = features.map((feature, index) => convertFeature(feature, propertyNames, index + 1));
  return [{ sheet: null, headerRow: null, headings: [...POSITION_HEADINGS, ...propertyNames], rows }];
}
