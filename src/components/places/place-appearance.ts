import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '@domain/common/palette';
import type { PlaceCategory, PlaceStatus } from '@domain/places/schema';

export interface PlaceAppearance {
  icon: LucideIcon;
  tone: Tone;
}

export const PLACE_CATEGORY_APPEARANCE: Record<PlaceCategory, PlaceAppearance> = {
  defibrillator: { icon: HeartPulse, tone: 'urgent' },
  meeting_point: { icon: Users, tone: 'good' },
  warm_space: { icon: Coffee, tone: 'warning' },
  shelter: { icon: BedDouble, tone: 'violet' },
  other: { icon: MapPin, tone: 'neutral' },
};

export const PLACE_STATUS_APPEARANCE: Record<PlaceStatus, PlaceAppearance> = {
  open: { icon: Check, tone: 'good' },
  full: { icon: Minus, tone: 'warning' },
  closed: { icon: X, tone: 'neutral' },
  out_of_service: { icon: Wrench, tone: 'urgent' },
};
