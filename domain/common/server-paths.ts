/** Paths that the server owns. App routes and the service worker's fallback stay clear of them. */
export const SERVER_PATH_PATTERN =
  /^\/(accounts|auth|c|communities|health|invitations|live|media|openapi\.json|subscriptions)([/?]|$)/;
