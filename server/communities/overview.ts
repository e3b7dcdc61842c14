import { selectActiveAlerts } from '@domain/alerts/state';
import type { CommunityOverview } from '@domain/communities/manager-schema';
import type { Community } from '@domain/communities/schema';

import { getAlertAllowance } from '../alerts/allowance';
import { loadPublicAlerts } from '../alerts/public-alerts';
import { countItems } from '../content/table';
import type { ServerContext } from '../context';
import { getTimestamp } from '../lib/time';
import { findMemberRole, listMembers } from '../members/store';
import { countFollowers } from '../subscriptions/store';

export function getCommunityOverview(
  context: ServerContext,
  community: Community,
  accountId: string
): CommunityOverview {
  const { database } = context;
  const { id } = community;
  const members = listMembers(database, id);
  const activeMembers = members.filter(({ status }) => status === 'active');

  return {
    community,
    role: findMemberRole(database, id, accountId) ?? 'operator',
    serverTime: getTimestamp(context),
    ...countFollowers(database, id),
    alertAllowance: getAlertAllowance(context, id),
    activeAlerts: selectActiveAlerts(loadPublicAlerts(context, id).data.items, context.now()),
    counts: {
      news: countItems(context, 'news', id, "status = 'published'"),
      events: countItems(context, 'events', id, "status != 'draft'"),
      places: countItems(context, 'places', id),
      contacts: countItems(context, 'contacts', id),
      guidance: countItems(context, 'guidance', id),
      alerts: countItems(context, 'alerts', id, 'sent_at IS NOT NULL'),
      editedGuidance: countItems(context, 'guidance', id, 'NOT is_starter'),
      members: activeMembers.length,
      admins: activeMembers.filter(({ role }) => role === 'admin').length,
      invitations: members.length - activeMembers.length,
    },
    hasOutline: database.hasRow('SELECT 1 FROM map_outlines WHERE community_id = @id', { id }),
  };
}
