import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { ALERT_TONES } from '@domain/alerts/appearance';
import type { DisplaySeverity } from '@domain/alerts/state';
import type { Tone } from '@domain/common/palette';

/** Keyed by the result of `getDisplaySeverity`. */
export const ALERT_APPEARANCES: Record<DisplaySeverity, { icon: LucideIcon; tone: Tone }> = {
  urgent: { icon: Siren, tone: ALERT_TONES.urgent },
  warning: { icon: TriangleAlert, tone: ALERT_TONES.warning },
  info: { icon: Info, tone: ALERT_TONES.info },
  all_clear: { icon: CircleCheck, tone: ALERT_TONES.all_clear },
};
