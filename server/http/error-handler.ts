import { finished } from 'node:stream';

import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { ERROR_STATUS_BY_CODE } from '@domain/common/error-codes';
import { JSON_BODY_MAX_BYTES } from '@domain/common/input';

import { getErrorProperty } from '../lib/errors';
import { ApiError } from './api-error';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const code = getErrorProperty(error, 'code');
  if (code === 'SQLITE_FULL') {
    return new ApiError('storage_full', 'The server’s storage is full, so nothing was saved. Tell whoever runs it.');
  }
  if (code === 'SQLITE_BUSY')
    return new ApiError('server_busy', 'The server is busy, so nothing was saved. Try again.');

  // Express and its body parser mark client errors with a status.
  const status = getErrorProperty(error, 'status');
  if (status === 413) {
    return new ApiError(
      'payload_too_large',
      `That is too much to send. The limit is ${JSON_BODY_MAX_BYTES / 1024} KB.`
    );
  }
  if (typeof status === 'number' && status >= 400 && status < 500) {
    return new ApiError('invalid_input', 'The request could not be read.');
  }
  return new ApiError('internal_error', 'Something went wrong on the server. Try again.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    const { code, message, details } = toApiError(error);
    const status = ERROR_STATUS_BY_CODE[code];
    // Client errors are not logged in full: their messages can quote the request.
    if (status >= 500) logger.error({ err: error }, 'request failed');
    if (response.headersSent) return next(error);

    response.removeHeader('Content-Encoding');
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    const body = Buffer.from(JSON.stringify({ error: { code, message, fields: details.fields } }));
    response
      .status(status)
      .type('json')
      .set({ 'Cache-Control': 'no-store', 'Content-Length': body.length })
      .write(body);
    // Ending can close the connection. A proxy that is still sending the body would then lose this response.
    finished(request.resume(), () => response.end());
  };
}
