import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';

import type { ServerContext } from './context';
import { createNotFoundError } from './http/api-error';
import { createErrorHandler } from './http/error-handler';
import { createRequestLogger } from './http/request-logger';
import type { Route } from './http/route';
import { createWebAppRouter } from './http/web-app';
import { createNotFoundPageHandler } from './public-pages/error-page';
import { PUBLIC_PATH_PREFIX } from './public-pages/public-route';
import { hotPathRoutes, standardRoutes } from './routes';

const setDefaultHeaders: RequestHandler = (_request, response, next) => {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  next();
};

function mountRoutes(app: Express, context: ServerContext, routes: Route[]): void {
  for (const route of routes) app[route.method](route.path, route.createHandler(context));
}

export function createApp(context: ServerContext): Express {
  const app = express();
  app.disable('x-powered-by');
  // The response cache and the static file server set their own ETags.
  app.disable('etag');
  app.set('trust proxy', context.settings.trustedProxyCount);

  mountRoutes(app, context, hotPathRoutes);
  app.use(createRequestLogger(context.logger), compression(), setDefaultHeaders);
  mountRoutes(app, context, standardRoutes);
  app.use(createWebAppRouter(context.settings));
  app.use((_request, _response, next) => next(createNotFoundError()));
  app.use(PUBLIC_PATH_PREFIX, createNotFoundPageHandler(context));
  app.use(createErrorHandler(context.logger));
  return app;
}
