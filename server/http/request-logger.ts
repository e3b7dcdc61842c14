import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

// The route pattern replaces the URL, which can hold search text. Headers and addresses are never logged.
function describeRequest(request: Request, response: Response, { responseTime }: { responseTime: number }): object {
  const route: { path: string } | undefined = request.route;
  return { method: request.method, route: route?.path, status: response.statusCode, durationMs: responseTime };
}

/** Logs managers' writes and sign-ins at `info`, and other requests only at `debug`. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: { req: () => undefined },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, timing) => describeRequest(request, response, timing),
    customLogLevel: (request) =>
      ['GET', 'HEAD'].includes(request.method) || request.path.startsWith('/subscriptions') ? 'debug' : 'info',
  });
}
