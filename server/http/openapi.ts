import { errorResponseSchema } from '@domain/common/api-error';

import { toJsonSchema } from './json-schema';
import { JSON_CONTENT_TYPE } from './response-cache';
import { defineRoute, getSuccessStatus, type Route, type RouteContract } from './route';
import { UPLOAD_FIELD } from './upload';

const API_VERSION = '1.0.0';
const PATH_PARAMETER_PATTERN = /:(\w+)/g;

function describeParameters({ path, query, requiredHeader }: RouteContract): object[] {
  const requiredString = { required: true, schema: { type: 'string' } };
  const querySchema = query && toJsonSchema(query);
  return [
    ...[...path.matchAll(PATH_PARAMETER_PATTERN)].map(([, name]) => ({ name, in: 'path', ...requiredString })),
    ...(requiredHeader ? [{ name: requiredHeader, in: 'header', ...requiredString }] : []),
    ...Object.entries(querySchema?.properties ?? {}).map(([name, schema]) => ({
      name,
      in: 'query',
      required: querySchema?.required?.includes(name) ?? false,
      schema,
    })),
  ];
}

function describeRequestBody({ body, maxUploadBytes }: RouteContract): object | undefined {
  const schema = body && toJsonSchema(body);
  if (!maxUploadBytes) return schema && { required: true, content: { 'application/json': { schema } } };

  const uploadSchema = {
    type: 'object',
    properties: { ...schema?.properties, [UPLOAD_FIELD]: { type: 'string', format: 'binary' } },
    required: [...(schema?.required ?? []), UPLOAD_FIELD],
  };
  return { required: true, content: { 'multipart/form-data': { schema: uploadSchema } } };
}

function describeResponseContent({ response, responseContentType }: RouteContract): object | undefined {
  if (response) return { 'application/json': { schema: toJsonSchema(response) } };
  return responseContentType ? { [responseContentType]: {} } : undefined;
}

function describeOperation(route: RouteContract): object {
  return {
    summary: route.summary,
    description: typeof route.access === 'string' ? undefined : `Roles: ${route.access.join(', ')}.`,
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    parameters: describeParameters(route),
    requestBody: describeRequestBody(route),
    responses: {
      [getSuccessStatus(route)]: { description: 'Success', content: describeResponseContent(route) },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

function buildOpenApiDocument(routes: RouteContract[], publicUrl: string): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(PATH_PARAMETER_PATTERN, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  const errorContent = { 'application/json': { schema: toJsonSchema(errorResponseSchema) } };
  return {
    openapi: '3.1.0',
    info: { title: 'Bellcote API', version: API_VERSION },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { Error: { description: 'A refusal or failure', content: errorContent } },
    },
  };
}

/** `listRoutes` is a function because the list includes this route. */
export function defineOpenApiRoute(listRoutes: () => RouteContract[]): Route {
  return defineRoute({
    method: 'get',
    path: '/openapi.json',
    summary: 'Describe this API',
    access: 'public',
    responseContentType: 'application/json',
    handleRequest: ({ context, request, response }) =>
      context.responseCache.sendResponse(request, response, {
        key: 'openapi',
        revision: API_VERSION,
        renderBody: () => ({
          body: JSON.stringify(buildOpenApiDocument(listRoutes(), context.settings.publicUrl)),
          contentType: JSON_CONTENT_TYPE,
        }),
      }),
  });
}
