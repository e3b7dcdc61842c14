import type { ErrorBody } from '@domain/common/api-error';

/** Our server answered with an error of its own. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

/**
 * No valid answer came from our server: no network, a timeout, a captive portal, a proxy's error page or a
 * truncated body. A write that fails this way may still have been applied.
 */
export class ConnectionError extends Error {
  constructor(url: string, cause: unknown) {
    super(`No valid response from ${url}.`, { cause });
    this.name = 'ConnectionError';
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export type FailureKind = 'offline' | 'error';

export function getFailureKind(error: unknown): FailureKind {
  return error instanceof ConnectionError ? 'offline' : 'error';
}
