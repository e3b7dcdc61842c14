import { ServerResponse } from 'node:http';

import { createProxyMiddleware, type RequestHandler } from 'http-proxy-middleware';

import { SERVER_PATH_PATTERN } from '@domain/common/server-paths';

/** Forwards every path that the server does not own to Metro, so the web app and the API share one origin. */
export function createMetroProxy(metroUrl: string): RequestHandler {
  return createProxyMiddleware({
    target: metroUrl,
    pathFilter: (pathname) => !SERVER_PATH_PATTERN.test(pathname),
    on: {
      error(_error, _request, responseOrSocket) {
        if (responseOrSocket instanceof ServerResponse && !responseOrSocket.headersSent) {
          // The dev server prints its address before Metro is listening.
          responseOrSocket.writeHead(503, { 'Content-Type': 'text/plain', Refresh: '2' });
          responseOrSocket.end('Waiting for Metro to start. This page reloads by itself.');
        } else {
          responseOrSocket.destroy();
        }
      },
    },
  });
}
