import type { PushCounts } from '@domain/alerts/manager-schema';
import { DAY_MS } from '@domain/common/durations';
import { type SubscriptionInput, subscriptionPreferenceSchema } from '@domain/subscriptions/input';

import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { formatCount } from '../lib/format-count';
import { getTimestamp } from '../lib/time';

const SUBSCRIPTION_LIFETIME_MS = 365 * DAY_MS;
const DEFAULT_PREFERENCE = subscriptionPreferenceSchema.parse({});

/** Bounds the storage that anonymous requests can use. Alerts are delivered with or without a subscription. */
export const MAX_TAG_COUNT = 200_000;

function countTags(database: Database, secretHash: string): number {
  return database.selectNumber('SELECT count(*) FROM subscription_tags WHERE secret_hash = @secretHash', {
    secretHash,
  });
}

function assertWithinTagLimit(database: Database): void {
  if (database.selectNumber('SELECT count(*) FROM subscription_tags') > MAX_TAG_COUNT) {
    throw new ApiError('item_limit_reached', `This server can count up to ${formatCount(MAX_TAG_COUNT, 'follower')}.`);
  }
}

export function hasSubscription(database: Database, secretHash: string): boolean {
  return database.hasRow('SELECT 1 FROM subscriptions WHERE secret_hash = @secretHash', { secretHash });
}

/** Updates only rows that differ, so a repeat on the same day writes nothing to disk. */
export function saveSubscription(context: ServerContext, secretHash: string, input: SubscriptionInput): void {
  const { database } = context;
  database.runTransaction(() => {
    const previousTagCount = countTags(database, secretHash);
    database.execute(
      `INSERT INTO subscriptions (secret_hash, last_seen_date) VALUES (@secretHash, date(@now))
       ON CONFLICT DO UPDATE SET last_seen_date = date(@now) WHERE last_seen_date != date(@now)`,
      { secretHash, now: getTimestamp(context) }
    );
    database.execute(
      `DELETE FROM subscription_tags
       WHERE secret_hash = @secretHash AND community_id NOT IN (SELECT value FROM json_each(@tags))`,
      { secretHash, tags: JSON.stringify(input.tags) }
    );
    for (const communityId of input.tags) {
      const { alertsOn, newsOn } = input.preferences[communityId] ?? DEFAULT_PREFERENCE;
      database.execute(
        `INSERT INTO subscription_tags (community_id, secret_hash, alerts_on, news_on)
         SELECT id, @secretHash, @alertsOn, @newsOn FROM communities WHERE id = @communityId
         ON CONFLICT DO UPDATE SET alerts_on = @alertsOn, news_on = @newsOn
         WHERE alerts_on != @alertsOn OR news_on != @newsOn`,
        { communityId, secretHash, alertsOn: Number(alertsOn), newsOn: Number(newsOn) }
      );
    }

    const tagCount = countTags(database, secretHash);
    if (tagCount === 0) deleteSubscription(database, secretHash);
    if (tagCount > previousTagCount) assertWithinTagLimit(database);
  });
}

export function deleteSubscription(database: Database, secretHash: string): void {
  database.execute('DELETE FROM subscriptions WHERE secret_hash = @secretHash', { secretHash });
}

export function deleteStaleSubscriptions(context: ServerContext): void {
  context.database.execute('DELETE FROM subscriptions WHERE last_seen_date < date(@cutoff)', {
    cutoff: getTimestamp(context, -SUBSCRIPTION_LIFETIME_MS),
  });
}

export function countFollowers(database: Database, communityId: string): Omit<PushCounts, 'connectionCount'> {
  const countSql = 'SELECT count(*) FROM subscription_tags WHERE community_id = @communityId';
  return {
    followerCount: database.selectNumber(countSql, { communityId }),
    alertsOnCount: database.selectNumber(`${countSql} AND alerts_on`, { communityId }),
  };
}
