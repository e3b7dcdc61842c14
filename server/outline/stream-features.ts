import { JSONParser, TokenType } from '@streamparser/json';

import { OUTLINE_LIMITS } from '@domain/outline/input';

import { ApiError } from '../http/api-error';
import { createFileError } from './file-errors';

const CHUNK_BYTES = 32 * 1024;
/** WGS 84, ETRS89 (within a metre of it) and British National Grid. */
const SUPPORTED_CRS_PATTERN = /\b(CRS84|4326|4258|27700)$/;

function createParser(onFeature: (feature: unknown) => void): JSONParser {
  const parser = new JSONParser({ paths: ['$.features.*', '$.crs.properties.name'], keepStack: false });
  let depth = 0;

  parser.onToken = ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > OUTLINE_LIMITS.nestingDepth) throw createFileError('nestingTooDeep');
  };
  parser.onValue = ({ key, value }) => {
    if (key !== 'name') onFeature(value);
    else if (typeof value === 'string' && !SUPPORTED_CRS_PATTERN.test(value)) throw createFileError('unsupportedCrs');
  };
  parser.onError = (error) => {
    throw error instanceof ApiError ? error : createFileError('invalidJson');
  };
  return parser;
}

/** Yields the unvalidated features of a GeoJSON FeatureCollection. `JSON.parse` would hold them all in memory. */
export function* streamFeatures(source: Uint8Array): Generator<unknown> {
  const features: unknown[] = [];
  const parser = createParser((feature) => features.push(feature));

  for (let offset = 0; offset < source.length; offset += CHUNK_BYTES) {
    parser.write(source.subarray(offset, offset + CHUNK_BYTES));
    yield* features.splice(0);
  }
  if (!parser.isEnded) throw createFileError('invalidJson');
}
