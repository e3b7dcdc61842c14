import { json, type RequestHandler } from 'express';

import { JSON_BODY_MAX_BYTES } from '@domain/common/input';

import { ApiError } from './api-error';

const parseJson = json({ limit: JSON_BODY_MAX_BYTES });

/** Refuses a body of another media type, which Express would ignore as if the request had none. */
export const parseJsonBody: RequestHandler = (request, response, next) => {
  if (request.is('json') === false && request.headers['content-length'] !== '0') {
    next(new ApiError('invalid_input', 'Send the body as JSON, with the header Content-Type: application/json.'));
  } else {
    parseJson(request, response, next);
  }
};
