import { type ManagerAlert, managerAlertSchema } from '@domain/alerts/manager-schema';

import { getItem, patchItem } from '../content/table';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { defineCommunityRoute, getPathParameter } from '../http/route';
import { publishMessage } from '../live/publish';
import { recordChange } from '../sync/revisions';
import { alertsTable } from './table';

/** Throws unless `alert` is active. Call it inside a transaction. */
export function withdrawAlert(context: ServerContext, alert: ManagerAlert): ManagerAlert {
  if (alert.state !== 'sent') {
    throw new ApiError('alert_not_active', 'That alert is not active. It may have ended or been replaced.');
  }
  const withdrawnAlert = patchItem(context, alertsTable, alert, { state: 'withdrawn' });
  recordChange(context, alert.communityId, 'alerts');
  publishMessage(context, { type: 'withdrawal', communityId: alert.communityId, alertId: alert.id });
  return withdrawnAlert;
}

export const alertWithdrawalRoute = defineCommunityRoute({
  method: 'post',
  path: '/alerts/:itemId/withdraw',
  summary: 'Withdraw an active alert. A repeat changes nothing',
  access: ['admin'],
  response: managerAlertSchema,
  handleRequest: ({ context, community, request }) =>
    context.database.runTransaction(() => {
      const alert = getItem(context, alertsTable, community.id, getPathParameter(request, 'itemId'));
      return alert.state === 'withdrawn' ? alert : withdrawAlert(context, alert);
    }),
});
