import type { LucideIcon } from 'lucide-react-native';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';

import type { Tone } from '@domain/common/palette';
import type { Role } from '@domain/members/schema';
import type { ContentKind } from '@domain/sync/content-kinds';

const ROLES_BY_ACCESS = {
  member: ['editor', 'admin'],
  admin: ['admin'],
  memberOrOperator: ['editor', 'admin', 'operator'],
  adminOrOperator: ['admin', 'operator'],
} satisfies Record<string, Role[]>;

export type CommunityAccess = keyof typeof ROLES_BY_ACCESS;

/** Decides only what is displayed. The server enforces the same roles on every request. */
export function hasAccess(access: CommunityAccess, role: Role, isOperator: boolean): boolean {
  const allowedRoles: Role[] = ROLES_BY_ACCESS[access];
  return allowedRoles.includes(role) || (isOperator && allowedRoles.includes('operator'));
}

export type SectionName = ContentKind | 'settings' | 'members' | 'data' | 'outline';

export const SECTIONS: Record<SectionName, { icon: LucideIcon; tone: Tone; access: CommunityAccess }> = {
  alerts: { icon: Megaphone, tone: 'urgent', access: 'member' },
  news: { icon: Newspaper, tone: 'info', access: 'member' },
  events: { icon: CalendarDays, tone: 'violet', access: 'member' },
  places: { icon: MapPin, tone: 'warning', access: 'member' },
  contacts: { icon: BookUser, tone: 'info', access: 'member' },
  guidance: { icon: ShieldCheck, tone: 'good', access: 'member' },
  settings: { icon: Settings, tone: 'neutral', access: 'adminOrOperator' },
  members: { icon: Users, tone: 'neutral', access: 'adminOrOperator' },
  data: { icon: FileSpreadsheet, tone: 'neutral', access: 'member' },
  outline: { icon: MapIcon, tone: 'neutral', access: 'admin' },
};

export const CONTENT_SECTIONS = ['alerts', 'news', 'events', 'places', 'contacts', 'guidance'] as const;
export const ADMINISTRATION_SECTIONS = ['settings', 'members', 'data', 'outline'] as const;

/** The `itemId` route parameter that opens an empty form. */
export const NEW_ITEM_ID = 'new';

export function buildManagePath(communityId: string, section?: SectionName, itemId?: string): string {
  return ['/manage', communityId, section, itemId].filter(Boolean).join('/');
}
