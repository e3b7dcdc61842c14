import type { ServerResponse } from 'node:http';
import path from 'node:path';

import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

import { SERVER_PATH_PATTERN } from '@domain/common/server-paths';

import type { Settings } from '../settings';
import { createPageHeaders } from './page-headers';

export const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;
const ASSET_PATH_PATTERN = /^\/(_expo|assets|\.well-known)\/|\.\w+$/;

function setCacheControl(response: ServerResponse, filePath: string): void {
  const isHashed = CONTENT_HASH_PATTERN.test(path.basename(filePath));
  response.setHeader('Cache-Control', isHashed ? IMMUTABLE_CACHE_CONTROL : 'no-cache');
}

/** Serves the built web app, with `index.html` for app routes. */
export function createWebAppRouter(settings: Settings): Router {
  const serveFile = expressStaticGzip(settings.webDirectory, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { cacheControl: false, redirect: false, setHeaders: setCacheControl },
  });

  return Router()
    .use((request, _response, next) => next(SERVER_PATH_PATTERN.test(request.path) ? 'router' : undefined))
    .use(createPageHeaders(settings), serveFile)
    .use((request, response, next) => {
      // A missing asset must be a 404: a service worker would otherwise cache HTML as a script.
      if (ASSET_PATH_PATTERN.test(request.path)) return next();
      request.url = '/index.html';
      serveFile(request, response, next);
    });
}
