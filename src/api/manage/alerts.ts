import { type ManagerAlert, managerAlertSchema } from '@domain/alerts/manager-schema';

import { hasErrorCode } from '../common/api-error';
import { sendManagerRequest } from './client';
import { fetchManagedItem } from './content';

export function withdrawAlert(communityId: string, alertId: string): Promise<ManagerAlert> {
  return sendManagerRequest(managerAlertSchema, {
    method: 'POST',
    url: `/communities/${communityId}/alerts/${alertId}/withdraw`,
  });
}

/** Resolves with null when the server has no alert with `alertId`, or only its draft. */
export async function findSentAlert(communityId: string, alertId: string): Promise<ManagerAlert | null> {
  try {
    const alert = await fetchManagedItem(communityId, 'alerts', alertId);
    return alert.state === 'draft' ? null : alert;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}
