import type { Tone } from '../common/palette';
import type { GuidanceIcon } from './schema';

export const GUIDANCE_TONES: Record<GuidanceIcon, Tone> = {
  power: 'warning',
  flood: 'info',
  storm: 'violet',
  cold: 'info',
  heat: 'warning',
  water: 'info',
  gas: 'violet',
  fire: 'urgent',
  kit: 'good',
  general: 'neutral',
};
