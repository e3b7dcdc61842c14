import type { Schema } from '@domain/common/schema';

import { ApiError } from './api-error';

const MAX_REPORTED_ISSUES = 50;

/** Parses `value`, or throws a 400 that holds the first message for each invalid field. */
export function parseInput<Output>(schema: Schema<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw new ApiError('invalid_input', 'Some details are missing or not valid. Check them and try again.', { fields });
}
