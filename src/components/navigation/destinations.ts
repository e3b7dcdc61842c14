import type { LucideIcon } from 'lucide-react-native';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';

import type common from '@/translations/en/common.json';

export interface Destination {
  labelKey: keyof typeof common.navigation;
  path: string;
  icon: LucideIcon;
}

export const TAB_DESTINATIONS: Destination[] = [
  { labelKey: 'home', path: '/', icon: House },
  { labelKey: 'news', path: '/news', icon: Newspaper },
  { labelKey: 'events', path: '/events', icon: CalendarDays },
  { labelKey: 'map', path: '/map', icon: MapIcon },
  { labelKey: 'prepare', path: '/prepare', icon: ShieldCheck },
];

/** Only in the sidebar. On a phone, Home links to them. */
export const SECONDARY_DESTINATIONS: Destination[] = [
  { labelKey: 'contacts', path: '/contacts', icon: BookUser },
  { labelKey: 'emergency', path: '/emergency', icon: Siren },
  { labelKey: 'settings', path: '/settings', icon: Settings },
];

export function isWithinPath(pathname: string, path: string): boolean {
  return pathname === path || pathname.startsWith(`${path}/`);
}
