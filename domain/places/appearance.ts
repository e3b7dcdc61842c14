import type { Tone } from '../common/palette';
import type { PlaceCategory, PlaceStatus } from './schema';

export const PLACE_CATEGORY_TONES: Record<PlaceCategory, Tone> = {
  defibrillator: 'urgent',
  meeting_point: 'good',
  warm_space: 'warning',
  shelter: 'violet',
  other: 'neutral',
};

export const PLACE_STATUS_TONES: Record<PlaceStatus, Tone> = {
  open: 'good',
  full: 'warning',
  closed: 'neutral',
  out_of_service: 'urgent',
};
