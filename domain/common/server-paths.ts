/** Paths that the server owns. App routes and the service worker's fallback must not match them. */
export const SERVER_PATH_PATTERN =
  /^\/(accounts|auth|c|communities|health|invitations|live|media|openapi\.json|subscriptions)([/?]|$)/;
