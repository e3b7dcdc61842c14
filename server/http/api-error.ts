import type { ErrorCode } from '@domain/common/error-codes';

interface ApiErrorDetails {
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** An error whose `message` is shown to the user. Throwing one inside a transaction rolls it back. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ApiErrorDetails;

  constructor(code: ErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function createFieldError(field: string, message: string, code: ErrorCode = 'invalid_input'): ApiError {
  return new ApiError(code, message, { fields: { [field]: message } });
}

export function createForbiddenError(): ApiError {
  return new ApiError('forbidden', "You don't have permission");
}

export function createRateLimitedError(retryAfterSeconds?: number): ApiError {
  return new ApiError('rate_limited', 'Too many attempts. Wait a minute, then try again.', { retryAfterSeconds });
}

export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'We could not find that. It may have been removed.');
}

export function createVersionConflictError(): ApiError {
  return new ApiError('version_conflict', 'Someone else has changed this since you opened it.');
}

export function createIdConflictError(): ApiError {
  return createFieldError('id', 'This ID already belongs to something else', 'id_conflict');
}

export function createLinkExpiredError(): ApiError {
  return new ApiError('link_expired', 'This link has expired or has already been used. Ask for a new one.');
}
