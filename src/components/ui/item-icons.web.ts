// The same icons as plain SVG elements, without react-native-svg's wrappers.
import bedDouble from '@lucide/icons/icons/bed-double';
import check from '@lucide/icons/icons/check';
import chevronRight from '@lucide/icons/icons/chevron-right';
import clock from '@lucide/icons/icons/clock';
import coffee from '@lucide/icons/icons/coffee';
import globe from '@lucide/icons/icons/globe';
import heartPulse from '@lucide/icons/icons/heart-pulse';
import mapPin from '@lucide/icons/icons/map-pin';
import minus from '@lucide/icons/icons/minus';
import phone from '@lucide/icons/icons/phone';
import users from '@lucide/icons/icons/users';
import wrench from '@lucide/icons/icons/wrench';
import x from '@lucide/icons/icons/x';

import { createDomIcon } from './create-dom-icon.web';

export const BedDouble = createDomIcon(bedDouble);
export const Check = createDomIcon(check);
export const ChevronRight = createDomIcon(chevronRight);
export const Clock = createDomIcon(clock);
export const Coffee = createDomIcon(coffee);
export const Globe = createDomIcon(globe);
export const HeartPulse = createDomIcon(heartPulse);
export const MapPin = createDomIcon(mapPin);
export const Minus = createDomIcon(minus);
export const Phone = createDomIcon(phone);
export const Users = createDomIcon(users);
export const Wrench = createDomIcon(wrench);
export const X = createDomIcon(x);
