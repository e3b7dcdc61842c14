import { COMMUNITY_NOT_FOUND } from './api-error';

/** Every `error.code` that the server sends, with its HTTP status. */
export const ERROR_STATUS_BY_CODE = {
  invalid_input: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  session_expired: 401,
  forbidden: 403,
  not_found: 404,
  [COMMUNITY_NOT_FOUND]: 404,
  version_conflict: 409,
  id_conflict: 409,
  item_limit_reached: 409,
  slug_taken: 409,
  place_too_far: 409,
  place_has_events: 409,
  alert_already_sent: 409,
  alert_not_active: 409,
  account_exists: 409,
  already_member: 409,
  wrong_account: 409,
  last_admin: 409,
  own_account: 409,
  link_expired: 410,
  payload_too_large: 413,
  alert_limit_reached: 429,
  rate_limited: 429,
  internal_error: 500,
  server_busy: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;
