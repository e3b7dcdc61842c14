import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@domain/common/durations';
import type { UploadedImage } from '@domain/media/input';

import { getCommunity } from '../communities/store';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { ApiError, createFieldError } from '../http/api-error';
import { getTimestamp } from '../lib/time';
import type { ResizedImage } from './resize-image';

const UPLOADS_PER_DAY = 200;
// Leaves time to finish the form that an image was uploaded for.
const UNUSED_IMAGE_LIFETIME_MS = 7 * DAY_MS;

const UNUSED_IMAGE_CONDITION = `NOT EXISTS (SELECT 1 FROM news WHERE image_url = media.url)
  AND NOT EXISTS (SELECT 1 FROM communities WHERE id = media.community_id AND logo_url = media.url)`;

export function assertUploadAllowed(context: ServerContext, communityId: string): void {
  const recentCount = context.database.selectNumber(
    'SELECT count(*) FROM media WHERE community_id = @communityId AND created_at > @since',
    { communityId, since: getTimestamp(context, -DAY_MS) }
  );
  if (recentCount >= UPLOADS_PER_DAY) {
    throw new ApiError('item_limit_reached', `A community can upload up to ${UPLOADS_PER_DAY} pictures in 24 hours.`);
  }
}

export function insertImage(context: ServerContext, communityId: string, image: ResizedImage): UploadedImage {
  const { database } = context;
  const url = `/media/${randomUUID()}.webp`;
  database.runTransaction(() => {
    // The community may have been deleted during the resize.
    getCommunity(database, communityId);
    assertUploadAllowed(context, communityId);
    database.execute(
      'INSERT INTO media (url, community_id, created_at, data) VALUES (@url, @communityId, @now, @data)',
      {
        url,
        communityId,
        now: getTimestamp(context),
        data: image.data,
      }
    );
  });
  return { url, width: image.width, height: image.height };
}

export function findImageData(database: Database, url: string): Buffer | undefined {
  return database.selectRow<{ data: Buffer }>('SELECT data FROM media WHERE url = @url', { url })?.data;
}

/** Throws a 400 for `field` unless `url` is null or one of the community's own uploads. */
export function assertOwnImage(database: Database, communityId: string, url: string | null, field: string): void {
  if (url === null) return;
  if (!database.hasRow('SELECT 1 FROM media WHERE url = @url AND community_id = @communityId', { url, communityId })) {
    throw createFieldError(field, 'This picture is no longer available. Upload it again');
  }
}

/** Call after removing a reference to `url`, so that an unreferenced image is no longer served. */
export function deleteImageIfUnused(database: Database, url: string | null): void {
  database.execute(`DELETE FROM media WHERE url = @url AND ${UNUSED_IMAGE_CONDITION}`, { url });
}

export function deleteUnusedImages(context: ServerContext): void {
  context.database.execute(`DELETE FROM media WHERE created_at < @cutoff AND ${UNUSED_IMAGE_CONDITION}`, {
    cutoff: getTimestamp(context, -UNUSED_IMAGE_LIFETIME_MS),
  });
}
