import type { Request, RequestHandler, Response } from 'express';

import type { Schema } from '@domain/common/schema';
import type { Community } from '@domain/communities/schema';

import { type Access, authorizeRequest } from '../accounts/access';
import type { Caller } from '../accounts/sessions';
import { getCommunity } from '../communities/store';
import type { ServerContext } from '../context';
import { parseInput } from './input';
import { parseJsonBody } from './json-body';
import { createUploadParser } from './upload';

export const COMMUNITY_PATH = '/communities/:communityId';

/** What a route declares. Access control, validation and the OpenAPI document all derive from it. */
export interface RouteContract<RouteAccess = Access, Query = unknown, Body = unknown, Result = unknown> {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  summary: string;
  access: RouteAccess;
  query?: Schema<Query>;
  /** The JSON body, or the text fields of an upload. */
  body?: Schema<Body>;
  /** Makes the body multipart. Read the file with `getUploadedFile`. */
  maxUploadBytes?: number;
  /** A header that the handler requires. */
  requiredHeader?: string;
  /** The JSON that the handler returns. */
  response?: Schema<Result>;
  /** Set instead of `response` when the handler sends a response of this media type itself. */
  responseContentType?: string;
  /** Defaults to 200, or 204 for a route that declares no response. */
  status?: number;
}

export interface Route extends RouteContract {
  createHandler: (context: ServerContext) => RequestHandler;
}

interface RouteCall<RouteAccess, Query, Body> {
  context: ServerContext;
  request: Request;
  response: Response;
  caller: RouteAccess extends 'public' ? null : Caller;
  query: Query;
  body: Body;
}

interface RouteDefinition<RouteAccess, Query, Body, Result, Scope> extends RouteContract<
  RouteAccess,
  Query,
  Body,
  Result
> {
  /** Runs after the access check and the body parser, and before validation. Each must call `next`. */
  createMiddleware?: (context: ServerContext) => RequestHandler[];
  /** Values for the fields that the body omits. They are validated with it, and override the schema's defaults. */
  getBodyDefaults?: (call: { context: ServerContext; request: Request } & Scope) => object;
  handleRequest: (call: RouteCall<RouteAccess, Query, Body> & Scope) => NoInfer<Result> | Promise<NoInfer<Result>>;
}

export function getPathParameter(request: Request, name: string): string {
  return String(request.params[name]);
}

export function getSuccessStatus(route: RouteContract): number {
  return route.status ?? (route.response || route.responseContentType ? 200 : 204);
}

function createBodyParsers({ body, maxUploadBytes }: RouteContract): RequestHandler[] {
  if (maxUploadBytes) return [createUploadParser(maxUploadBytes)];
  return body ? [parseJsonBody] : [];
}

function runMiddleware(middleware: RequestHandler, request: Request, response: Response): Promise<void> {
  return new Promise((resolve, reject) => {
    void middleware(request, response, (error?: unknown) => (error ? reject(error) : resolve()));
  });
}

function buildRoute<RouteAccess extends Access, Query, Body, Result, Scope extends { community?: Community }>(
  definition: RouteDefinition<RouteAccess, Query, Body, Result, Scope>,
  loadScope: (context: ServerContext, request: Request) => Scope
): Route {
  const { handleRequest, createMiddleware, getBodyDefaults, ...contract } = definition;

  function createHandler(context: ServerContext): RequestHandler {
    const middlewares = [...createBodyParsers(contract), ...(createMiddleware?.(context) ?? [])];

    return async (request, response) => {
      // Access is checked before the body is read, and again afterwards, because a role can be revoked meanwhile.
      if (middlewares.length > 0) {
        authorizeRequest(context, request, contract.access, loadScope(context, request).community?.id);
        for (const middleware of middlewares) await runMiddleware(middleware, request, response);
      }
      const scope = loadScope(context, request);
      const caller = authorizeRequest(context, request, contract.access, scope.community?.id);

      const query = contract.query && parseInput(contract.query, request.query);
      const bodyDefaults = getBodyDefaults?.({ context, request, ...scope });
      const body = contract.body && parseInput(contract.body, { ...bodyDefaults, ...request.body });
      const call = { context, request, response, caller, query, body } as RouteCall<RouteAccess, Query, Body>;

      response.status(getSuccessStatus(contract));
      const result = await handleRequest({ ...call, ...scope });
      if (contract.response) response.json(result);
      else if (!contract.responseContentType) response.end();
    };
  }

  return { ...contract, createHandler };
}

export function defineRoute<RouteAccess extends Access, Query = undefined, Body = undefined, Result = void>(
  definition: RouteDefinition<RouteAccess, Query, Body, Result, object>
): Route {
  return buildRoute(definition, () => ({}));
}

/** A route whose `path` is relative to `/communities/:communityId`. Roles in `access` refer to that community. */
export function defineCommunityRoute<RouteAccess extends Access, Query = undefined, Body = undefined, Result = void>(
  definition: RouteDefinition<RouteAccess, Query, Body, Result, { community: Community }>
): Route {
  return buildRoute({ ...definition, path: COMMUNITY_PATH + definition.path }, (context, request) => ({
    community: getCommunity(context.database, getPathParameter(request, 'communityId')),
  }));
}
