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
import { PLACE_CATEGORY_TONES, PLACE_STATUS_TONES } from '@domain/places/appearance';
import type { PlaceCategory, PlaceStatus } from '@domain/places/schema';

export interface PlaceAppearance {
  icon: LucideIcon;
  tone: Tone;
}

export const PLACE_CATEGORY_APPEARANCE: Record<PlaceCategory, PlaceAppearance> = {
  defibrillator: { icon: HeartPulse, tone: PLACE_CATEGORY_TONES.defibrillator },
  meeting_point: { icon: Users, tone: PLACE_CATEGORY_TONES.meeting_point },
  warm_space: { icon: Coffee, tone: PLACE_CATEGORY_TONES.warm_space },
  shelter: { icon: BedDouble, tone: PLACE_CATEGORY_TONES.shelter },
  other: { icon: MapPin, tone: PLACE_CATEGORY_TONES.other },
};

export const PLACE_STATUS_APPEARANCE: Record<PlaceStatus, PlaceAppearance> = {
  open: { icon: Check, tone: PLACE_STATUS_TONES.open },
  full: { icon: Minus, tone: PLACE_STATUS_TONES.full },
  closed: { icon: X, tone: PLACE_STATUS_TONES.closed },
  out_of_service: { icon: Wrench, tone: PLACE_STATUS_TONES.out_of_service },
};
