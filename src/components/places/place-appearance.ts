import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from '@domain/common/palette';
import { PLACE_CATEGORY_TONES, PLACE_STATUS_TONES } from '@domain/places/appearance';
import type { PlaceCategory, PlaceStatus } from '@domain/places/schema';

import { BedDouble, Check, Coffee, HeartPulse, MapPin, Minus, Users, Wrench, X } from '../ui/item-icons';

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
