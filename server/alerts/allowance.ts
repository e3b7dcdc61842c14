import { ALERT_LIMITS } from '@domain/alerts/input';
import type { AlertAllowance } from '@domain/alerts/manager-schema';
import { formatDay, formatTime } from '@domain/common/date-format';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import type { Community } from '@domain/communities/schema';

import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { getTimestamp } from '../lib/time';

/** The limit is a rolling 24 hours, and counts every sent alert, whether active, expired or withdrawn. */
export function getAlertAllowance(context: ServerContext, communityId: string): AlertAllowance {
  const recentSends = context.database.selectRows<{ sentAt: string }>(
    'SELECT sent_at AS sentAt FROM alerts WHERE community_id = @communityId AND sent_at > @since ORDER BY sent_at DESC',
    { communityId, since: getTimestamp(context, -DAY_MS) }
  );
  const blockingSend = recentSends[ALERT_LIMITS.sendsPerDay - 1];
  return blockingSend
    ? { remainingCount: 0, nextAllowedAt: new Date(Date.parse(blockingSend.sentAt) + DAY_MS).toISOString() }
    : { remainingCount: ALERT_LIMITS.sendsPerDay - recentSends.length, nextAllowedAt: null };
}

export function assertAlertAllowed(context: ServerContext, { id, timeZone }: Community): void {
  const { nextAllowedAt } = getAlertAllowance(context, id);
  if (!nextAllowedAt) return;

  const nextAllowedMs = Date.parse(nextAllowedAt);
  // Rounded up, so that sending at the stated minute succeeds.
  const displayMs = Math.ceil(nextAllowedMs / MINUTE_MS) * MINUTE_MS;
  throw new ApiError(
    'alert_limit_reached',
    `This community has reached its limit of ${ALERT_LIMITS.sendsPerDay} alerts in 24 hours. ` +
      `The next can be sent at ${formatTime(displayMs, timeZone)} on ${formatDay(displayMs, timeZone)}.`,
    { retryAfterSeconds: Math.ceil((nextAllowedMs - context.now()) / SECOND_MS) }
  );
}
