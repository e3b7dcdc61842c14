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
import { GUIDANCE_TONES } from '@domain/guidance/appearance';
import type { GuidanceIcon } from '@domain/guidance/schema';

/** The `IconTile` props for each value of a topic's `icon`. */
export const GUIDANCE_ICON_STYLES: Record<GuidanceIcon, { icon: LucideIcon; tone: Tone }> = {
  power: { icon: ZapOff, tone: GUIDANCE_TONES.power },
  flood: { icon: WavesArrowUp, tone: GUIDANCE_TONES.flood },
  storm: { icon: CloudLightning, tone: GUIDANCE_TONES.storm },
  cold: { icon: Snowflake, tone: GUIDANCE_TONES.cold },
  heat: { icon: ThermometerSun, tone: GUIDANCE_TONES.heat },
  water: { icon: DropletOff, tone: GUIDANCE_TONES.water },
  gas: { icon: AlarmSmoke, tone: GUIDANCE_TONES.gas },
  fire: { icon: Flame, tone: GUIDANCE_TONES.fire },
  kit: { icon: Backpack, tone: GUIDANCE_TONES.kit },
  general: { icon: ListChecks, tone: GUIDANCE_TONES.general },
};
