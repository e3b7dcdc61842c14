import type { LucideIcon } from 'lucide-react-native';
import AlarmSmoke from 'lucide-react-native/icons/alarm-smoke';
import Backpack from 'lucide-react-native/icons/backpack';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Flame from 'lucide-react-native/icons/flame';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Snowflake from 'lucide-react-native/icons/snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import WavesArrowUp from 'lucide-react-native/icons/waves-arrow-up';
import ZapOff from 'lucide-react-native/icons/zap-off';

import type { Tone } from '@domain/common/palette';
import type { GuidanceIcon } from '@domain/guidance/schema';

/** The `IconTile` props for each value of a topic's `icon`. */
export const GUIDANCE_ICON_STYLES: Record<GuidanceIcon, { icon: LucideIcon; tone: Tone }> = {
  power: { icon: ZapOff, tone: 'warning' },
  flood: { icon: WavesArrowUp, tone: 'info' },
  storm: { icon: CloudLightning, tone: 'violet' },
  cold: { icon: Snowflake, tone: 'info' },
  heat: { icon: ThermometerSun, tone: 'warning' },
  water: { icon: DropletOff, tone: 'info' },
  gas: { icon: AlarmSmoke, tone: 'violet' },
  fire: { icon: Flame, tone: 'urgent' },
  kit: { icon: Backpack, tone: 'good' },
  general: { icon: ListChecks, tone: 'neutral' },
};
