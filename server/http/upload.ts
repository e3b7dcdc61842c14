import type { Request, RequestHandler } from 'express';
import multer from 'multer';

import { BYTES_PER_MEGABYTE } from '@domain/common/sizes';

import { getErrorProperty } from '../lib/errors';
import { type ApiError, createFieldError } from './api-error';

export const UPLOAD_FIELD = 'file';

const TEXT_FIELD_LIMITS = { fields: 20, fieldSize: 16 * 1024 };

/** Exceeds the text fields and part headers of any valid upload. */
const MULTIPART_OVERHEAD_BYTES = BYTES_PER_MEGABYTE;

export function createOversizedFileError(message: string): ApiError {
  return createFieldError(UPLOAD_FIELD, message, 'payload_too_large');
}

/** Reads one multipart file of at most `maxBytes` into memory. Text fields become `request.body`. */
export function createUploadParser(maxBytes: number): RequestHandler {
  const parseUpload = multer({ limits: { fileSize: maxBytes, files: 1, ...TEXT_FIELD_LIMITS } }).single(UPLOAD_FIELD);
  const createSizeError = (): ApiError =>
    createOversizedFileError(`Choose a file of ${maxBytes / BYTES_PER_MEGABYTE} MB or less`);

  return (request, response, next) => {
    // multer reports an error only after it has received the whole body.
    if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) return next(createSizeError());

    parseUpload(request, response, (error: unknown) => {
      if (!error) next();
      else if (getErrorProperty(error, 'code') === 'LIMIT_FILE_SIZE') next(createSizeError());
      else next(createFieldError(UPLOAD_FIELD, 'The upload could not be read. Choose one file and try again'));
    });
  };
}

export function getUploadedFile(request: Request): Express.Multer.File {
  if (!request.file) throw createFieldError(UPLOAD_FIELD, 'Choose a file');
  return request.file;
}
