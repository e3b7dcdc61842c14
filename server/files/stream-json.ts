import { JSONParser, TokenType } from '@streamparser/json';

import { ApiError } from '../http/api-error';

const CHUNK_BYTES = 32 * 1024;

interface JsonEntry {
  /** A property name or an array index. */
  key?: string | number;
  value?: unknown;
}

export interface JsonStreamOptions {
  /** JSONPath selectors, such as `$.features.*`. */
  paths: string[];
  maxDepth: number;
  /** Called with each object's running property count. It throws to stop parsing. */
  assertPropertyCount?: (propertyCount: number) => void;
  createDepthError: () => ApiError;
  createSyntaxError: (reason: string) => ApiError;
}

function createParser(options: JsonStreamOptions): JSONParser {
  const parser = new JSONParser({ paths: options.paths, keepStack: false });
  const openContainers: { propertyCount: number }[] = [];

  parser.onToken = ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) openContainers.push({ propertyCount: 0 });
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) openContainers.pop();
    if (openContainers.length > options.maxDepth) throw options.createDepthError();

    const container = openContainers.at(-1);
    if (container && token === TokenType.COLON) {
      container.propertyCount += 1;
      options.assertPropertyCount?.(container.propertyCount);
    }
  };
  parser.onError = (error) => {
    throw error instanceof ApiError ? error : options.createSyntaxError(error.message);
  };
  return parser;
}

/** Yields the entries of the UTF-8 `source` that match `options.paths`. Parsing stops when the caller stops iterating. */
export function* streamJsonEntries(source: Uint8Array, options: JsonStreamOptions): Generator<JsonEntry> {
  const entries: JsonEntry[] = [];
  const parser = createParser(options);
  parser.onValue = ({ key, value }) => entries.push({ key, value });

  for (let offset = 0; offset < source.length; offset += CHUNK_BYTES) {
    parser.write(source.subarray(offset, offset + CHUNK_BYTES));
    yield* entries.splice(0);
  }
  if (!parser.isEnded) throw options.createSyntaxError('Unexpected end of file');
}
