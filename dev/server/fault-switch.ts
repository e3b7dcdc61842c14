import { json, type Request, type RequestHandler, Router } from 'express';
import { z } from 'zod/v3';

import { SERVER_PATH_PATTERN } from '@domain/common/server-paths';
import { ApiError, createForbiddenError, createNotFoundError, createRateLimitedError } from '@server/http/api-error';
import { parseInput } from '@server/http/input';

export const FAULT_ROUTE = '/dev/fault';
const FAULT_TYPES = ['403', '404', '429', 'timeout'] as const;
export const FAULT_COMMAND_USAGE = `npm run dev:fault -- <${FAULT_TYPES.join('|')}|off> [path text] [method]`;

export const faultSchema = z.object({
  type: z.enum(FAULT_TYPES, { message: `Expected one of ${FAULT_TYPES.join(', ')}` }),
  /** Limits the fault to paths that contain this text, such as `/alerts`. */
  pathIncludes: z.string().optional(),
  method: z.string().optional(),
});

export type Fault = z.infer<typeof faultSchema>;

export interface FaultSwitch {
  /** Mount before the API routes and an error handler. Also serves PUT and DELETE on `FAULT_ROUTE`. */
  middleware: RequestHandler;
  setFault: (fault: Fault) => void;
  clearFault: () => void;
}

const RETRY_AFTER_SECONDS = 60;
const FAULT_ERRORS = {
  '403': createForbiddenError(),
  '404': createNotFoundError(),
  '429': createRateLimitedError(RETRY_AFTER_SECONDS),
};

function matchesRequest({ pathIncludes = '', method }: Fault, request: Request): boolean {
  const matchesMethod = method === undefined || method.toUpperCase() === request.method;
  return matchesMethod && SERVER_PATH_PATTERN.test(request.path) && request.path.includes(pathIncludes);
}

/** Fails matching API requests before they reach a route. The web app's files and WebSockets are unaffected. */
export function createFaultSwitch(): FaultSwitch {
  let activeFault: Fault | null = null;

  function setFault(fault: Fault): void {
    activeFault = fault;
  }

  function clearFault(): void {
    activeFault = null;
  }

  const middleware = Router()
    .put(FAULT_ROUTE, json(), (request, response) => {
      setFault(parseInput(faultSchema, request.body));
      response.sendStatus(204);
    })
    .delete(FAULT_ROUTE, (_request, response) => {
      clearFault();
      response.sendStatus(204);
    })
    .use((request, _response, next) => {
      if (!activeFault || !matchesRequest(activeFault, request)) return next();
      // A timeout sends no response, so the request stays open until the client aborts it.
      if (activeFault.type !== 'timeout') next(FAULT_ERRORS[activeFault.type]);
    });

  return { middleware, setFault, clearFault };
}

/** Handles `FAULT_ROUTE` on a dev server that has no fault switch. */
export function rejectFaultRequest(): never {
  throw new ApiError('not_found', 'The fault switch exists only under `npm run dev:stand-in`.');
}
