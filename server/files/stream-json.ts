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
  createDepthError: () => ApiError;
  createSyntaxError: (reason: string) => ApiError;
}

function createParser({ paths, maxDepth, createDepthError, createSyntaxError }: JsonStreamOptions): JSONParser {
  const parser = new JSONParser({ paths, keepStack: false });
  let depth = 0;

  parser.onToken = ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > maxDepth) throw createDepthError();
  };
  parser.onError = (error) => {
    throw error instanceof ApiError ? error : createSyntaxError(error.message);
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
