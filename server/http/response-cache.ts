import { createHash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';

import { BYTES_PER_MEGABYTE } from '@domain/common/sizes';

import type { Clock } from '../lib/time';

export const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

const CACHE_MAX_BYTES = 24 * BYTES_PER_MEGABYTE;
const ENTRY_OVERHEAD_BYTES = 1024;
const BROTLI_QUALITY = 5;
const ETAG_LENGTH = 16;

// Synchronous on purpose: it runs once per change, and simultaneous misses cannot each start their own compression.
export function compressBody(body: string, encoding: string): Buffer {
  if (encoding === 'br') {
    return brotliCompressSync(body, { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } });
  }
  return encoding === 'gzip' ? gzipSync(body) : Buffer.from(body);
}

export interface RenderedResponse {
  body: string;
  contentType: string;
  /** The last epoch millisecond at which `body` is correct. Omit it if only a write can change the body. */
  validUntilMs?: number;
}

export interface CacheableResponse {
  /** Identifies the resource, such as `<communityId>/news`. */
  key: string;
  /** The revision tokens of everything that `renderBody` reads. */
  revision: string;
  renderBody: () => RenderedResponse;
}

export interface ResponseCache {
  /** Sends a public response from a compressed buffer with an ETag, calling `renderBody` only on a miss. */
  sendResponse: (request: Request, response: Response, cacheable: CacheableResponse) => void;
}

interface CacheEntry {
  revision: string;
  validUntilMs: number;
  entityTag: string;
  body: Uint8Array;
  notModifiedHeaders: Record<string, string>;
  headers: Record<string, string>;
}

function createEntry({ revision, renderBody }: CacheableResponse, encoding: string): CacheEntry {
  const rendered = renderBody();
  // Copied, because zlib returns a view that would keep its whole 16 KB chunk alive.
  const body = new Uint8Array(compressBody(rendered.body, encoding));
  const entityTag = `"${createHash('sha256').update(rendered.body).digest('base64url').slice(0, ETAG_LENGTH)}"`;
  const notModifiedHeaders = { ETag: `W/${entityTag}`, 'Cache-Control': 'no-cache', Vary: 'Accept-Encoding' };
  const headers = {
    ...notModifiedHeaders,
    'Content-Type': rendered.contentType,
    'Content-Length': String(body.length),
    'X-Content-Type-Options': 'nosniff',
    ...(encoding !== 'identity' && { 'Content-Encoding': encoding }),
  };
  return { revision, validUntilMs: rendered.validUntilMs ?? Infinity, entityTag, body, notModifiedHeaders, headers };
}

export function createResponseCache(clock: Clock): ResponseCache {
  const entries = new LRUCache<string, CacheEntry>({
    maxSize: CACHE_MAX_BYTES,
    sizeCalculation: (entry, key) => entry.body.length + key.length + ENTRY_OVERHEAD_BYTES,
  });

  return {
    sendResponse(request, response, cacheable) {
      const encoding = ['br', 'gzip'].find((candidate) => request.acceptsEncodings(candidate)) ?? 'identity';
      const key = `${encoding} ${cacheable.key}`;
      let entry = entries.get(key);
      if (!entry || entry.revision !== cacheable.revision || clock.now() > entry.validUntilMs) {
        entry = createEntry(cacheable, encoding);
        entries.set(key, entry);
      }

      // Not `request.fresh`: it ignores the ETag under `Cache-Control: no-cache`, which fetch() adds to such requests.
      if (request.headers['if-none-match']?.includes(entry.entityTag)) {
        response.writeHead(304, entry.notModifiedHeaders).end();
      } else {
        response.writeHead(200, entry.headers).end(entry.body);
      }
    },
  };
}
