import { i18n } from '@/lib/i18n';
import { type AlertFormValues, DEFAULT_ALERT_DURATION_MINUTES } from '@domain/alerts/input';
import type { ManagerAlert } from '@domain/alerts/manager-schema';
import type { AlertType } from '@domain/alerts/schema';

import { buildManagePath, NEW_ITEM_ID } from '../shell/sections';

const ALL_CLEAR_DURATION_MINUTES = 6 * 60;

export const EMPTY_ALERT_VALUES: AlertFormValues = {
  severity: 'warning',
  title: '',
  message: '',
  durationMinutes: DEFAULT_ALERT_DURATION_MINUTES,
  type: 'alert',
  replacesId: null,
};

export function buildAlertValues({
  severity,
  title,
  message,
  durationMinutes,
  type,
  replacesId,
}: ManagerAlert): AlertFormValues {
  return { severity, title, message, durationMinutes, type, replacesId };
}

/** The starting values of a new alert based on `source`. The type `alert` makes an independent copy. */
export function deriveAlertValues(source: ManagerAlert, type: AlertType): AlertFormValues {
  if (type !== 'all_clear')
    return { ...buildAlertValues(source), type, replacesId: type === 'update' ? source.id : null };
  return {
    severity: 'info',
    // The source's title may be an instruction such as "Leave now", which must not head an all-clear.
    title: i18n.t('manageAlerts.allClear.title'),
    message: i18n.t('manageAlerts.allClear.message', { title: source.title }),
    durationMinutes: ALL_CLEAR_DURATION_MINUTES,
    type,
    replacesId: source.id,
  };
}

export function buildDerivedAlertPath(source: ManagerAlert, type: AlertType): string {
  return `${buildManagePath(source.communityId, 'alerts', NEW_ITEM_ID)}?sourceId=${source.id}&type=${type}`;
}
