import { OUTLINE_LIMITS } from '@domain/outline/input';

import { type JsonStreamOptions, streamJsonEntries } from '../files/stream-json';
import { createOutlineFileError } from './file-errors';

/** WGS 84, ETRS89 (within a metre of it) and British National Grid. */
const SUPPORTED_CRS_PATTERN = /\b(CRS84|4326|4258|27700)$/;

const STREAM_OPTIONS: JsonStreamOptions = {
  paths: ['$.features.*', '$.crs.properties.name'],
  maxDepth: OUTLINE_LIMITS.nestingDepth,
  createDepthError: () => createOutlineFileError('nestingTooDeep'),
  createSyntaxError: () => createOutlineFileError('invalidJson'),
};

/** Yields the unvalidated features of a GeoJSON FeatureCollection. `JSON.parse` would hold them all in memory. */
export function* streamFeatures(source: Uint8Array): Generator<unknown> {
  for (const { key, value } of streamJsonEntries(source, STREAM_OPTIONS)) {
    if (key !== 'name') yield value;
    else if (typeof value === 'string' && !SUPPORTED_CRS_PATTERN.test(value))
      throw createOutlineFileError('unsupportedCrs');
  }
}
