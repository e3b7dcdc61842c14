import { SECOND_MS } from '../common/durations';

/** Spreads the syncs that one event starts on 10,000 devices. It applies only while the app is in the background. */
export const MAX_BACKGROUND_JITTER_MS = 15 * SECOND_MS;
