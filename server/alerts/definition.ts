import { ALERT_DURATION_MESSAGE, ALERT_LIMITS, type AlertInput, alertInputSchema } from '@domain/alerts/input';
import { type ManagerAlert, managerAlertSchema, type PushCounts } from '@domain/alerts/manager-schema';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';

import type { ContentDefinition } from '../content/definition';
import { findItem, getItem } from '../content/table';
import { ApiError, createFieldError } from '../http/api-error';
import { formatCount } from '../lib/format-count';
import { publishMessage } from '../live/publish';
import { countFollowers } from '../subscriptions/store';
import { assertAlertAllowed } from './allowance';
import { loadPublicAlerts, toPublicAlert } from './public-alerts';
import { alertsTable } from './table';
import { withdrawAlert } from './withdrawal';

// Allows for transit time and clock skew in an `expiresAt` that the client set exactly at a limit.
const EXPIRY_TOLERANCE_MS = 20 * SECOND_MS;
const MIN_DURATION_MS = ALERT_LIMITS.minDurationMinutes * MINUTE_MS;
const MAX_DURATION_MS = ALERT_LIMITS.maxDurationMinutes * MINUTE_MS;

function getDurationMs(input: AlertInput, nowMs: number): number {
  if (!input.expiresAt) return input.durationMinutes * MINUTE_MS;
  const durationMs = Date.parse(input.expiresAt) - nowMs;
  if (durationMs < MIN_DURATION_MS - EXPIRY_TOLERANCE_MS || durationMs > MAX_DURATION_MS + EXPIRY_TOLERANCE_MS) {
    throw createFieldError('expiresAt', ALERT_DURATION_MESSAGE);
  }
  return Math.min(durationMs, MAX_DURATION_MS);
}

// An all-clear must not look like a danger, even to a client that ignores `type`.
function getSeverity(input: AlertInput): AlertInput['severity'] {
  return input.type === 'all_clear' ? 'info' : input.severity;
}

function hasSameDetails(input: AlertInput, alert: ManagerAlert): boolean {
  const hasSameExpiry =
    input.expiresAt && alert.expiresAt
      ? Math.abs(Date.parse(input.expiresAt) - Date.parse(alert.expiresAt)) <= EXPIRY_TOLERANCE_MS
      : input.durationMinutes === alert.durationMinutes;
  return (
    hasSameExpiry &&
    input.title === alert.title &&
    input.message === alert.message &&
    getSeverity(input) === alert.severity
  );
}

function describePushCounts({ followerCount, alertsOnCount, connectionCount }: PushCounts): string {
  return (
    `${formatCount(followerCount, 'follower')}, ${alertsOnCount.toLocaleString('en-GB')} with alerts on. ` +
    `${formatCount(connectionCount, 'app')} connected when it was sent. Others get it when they next connect.`
  );
}

function createAlreadySentError(): ApiError {
  return new ApiError(
    'alert_already_sent',
    'This alert has been sent, so it cannot be changed or deleted. An active alert can be withdrawn.'
  );
}

export const alertsDefinition: ContentDefinition<ManagerAlert, AlertInput> = {
  table: alertsTable,
  itemSchema: managerAlertSchema,
  inputSchema: alertInputSchema,
  writeRoles: ['admin'],
  retainedFields: ['severity', 'title', 'message', 'durationMinutes', 'state', 'type', 'replacesId'],
  isDraft: (alert) => alert.state === 'draft',
  loadPublicList: loadPublicAlerts,

  handleReadOnlySave({ context, operation, input }, existing) {
    if (existing.state === 'draft') return undefined;
    if (operation === 'create') return existing;
    if (!hasSameDetails(input, existing)) throw createAlreadySentError();
    // `sent` is a retry of the request that sent the alert, which may have ended since.
    if (input.state === 'sent' || input.state === existing.state) return existing;
    if (input.state === 'withdrawn') return withdrawAlert(context, existing);
    throw createAlreadySentError();
  },

  buildItem({ context, community, input }, base) {
    if (input.state !== 'draft' && input.state !== 'sent') throw createFieldError('state', 'Choose draft or sent');
    if (input.replacesId && !findItem(context, alertsTable, community.id, input.replacesId)?.sentAt) {
      throw createFieldError('replacesId', 'Choose an alert that this community has sent');
    }

    const nowMs = Date.parse(base.updatedAt);
    const durationMs = getDurationMs(input, nowMs);
    const alert = {
      ...input,
      ...base,
      severity: getSeverity(input),
      durationMinutes: Math.round(durationMs / MINUTE_MS),
    };
    if (input.state === 'draft') return { ...alert, sentAt: null, expiresAt: null, pushCounts: null, pushResult: null };

    assertAlertAllowed(context, community);
    const pushCounts = {
      ...countFollowers(context.database, community.id),
      connectionCount: context.liveHub.countConnections(community.id),
    };
    return {
      ...alert,
      sentAt: base.updatedAt,
      expiresAt: new Date(nowMs + durationMs).toISOString(),
      pushCounts,
      pushResult: describePushCounts(pushCounts),
    };
  },

  afterSave({ context, community }, alert) {
    if (alert.state === 'draft') return;
    publishMessage(context, {
      type: 'alert',
      communityId: community.id,
      communityName: community.name,
      alert: toPublicAlert(alert),
    });
    if (alert.replacesId) withdrawAlert(context, getItem(context, alertsTable, community.id, alert.replacesId));
  },

  beforeDelete(_request, alert) {
    if (alert.state !== 'draft') throw createAlreadySentError();
  },
};
