import { MINUTE_MS, SECOND_MS } from '../common/durations';

/** Spreads the syncs that one event starts on 10,000 devices. It applies only while the app is in the background. */
export const MAX_BACKGROUND_JITTER_MS = 30 * SECOND_MS;

/**
 * The limit of a socket's retry delay while the device reports no network. A shorter one would cut the jitter short.
 * Retries continue because the report can be wrong.
 */
export const MAX_OFFLINE_RETRY_DELAY_MS = 2 * MINUTE_MS;
