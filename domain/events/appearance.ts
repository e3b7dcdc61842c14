import type { Tone } from '../common/palette';
import type { EventState } from './schedule';
import type { EventCategory } from './schema';

export const EVENT_CATEGORY_TONES: Record<EventCategory, Tone> = { event: 'violet', activity: 'good', meeting: 'info' };

/** An upcoming event carries no state label. */
export const EVENT_STATE_TONES: Record<Exclude<EventState, 'upcoming'>, Tone> = {
  in_progress: 'good',
  ended: 'neutral',
  cancelled: 'urgent',
};

export function getDateTileTone(category: EventCategory, state: EventState): Tone {
  return state === 'ended' || state === 'cancelled' ? 'neutral' : EVENT_CATEGORY_TONES[category];
}
