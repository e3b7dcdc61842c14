import type { Tone } from '../common/palette';
import type { DisplaySeverity } from './state';

export const ALERT_TONES: Record<DisplaySeverity, Tone> = {
  urgent: 'urgent',
  warning: 'warning',
  info: 'info',
  all_clear: 'good',
};
