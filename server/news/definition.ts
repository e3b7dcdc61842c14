import { listQuerySchema } from '@domain/common/input';
import type { Page } from '@domain/common/schema';
import { type NewsInput, newsInputSchema } from '@domain/news/input';
import { NEWS_PAGE_SIZE, type NewsItem, newsItemSchema } from '@domain/news/schema';

import type { ContentDefinition } from '../content/definition';
import { listItemPage } from '../content/table';
import type { ServerContext } from '../context';
import type { CacheableData } from '../http/cached-route';
import { publishAnnouncement } from '../live/publish';
import { assertOwnImage, deleteImageIfUnused } from '../media/store';
import { sanitizeBody, summarizeBody } from './sanitize-body';
import { newsTable, PUBLISHED_NEWS_ORDER } from './table';

function loadPublicNews(context: ServerContext, communityId: string, cursor?: string): CacheableData<Page<NewsItem>> {
  const query = { order: PUBLISHED_NEWS_ORDER, pageSize: NEWS_PAGE_SIZE, cursor };
  return { data: listItemPage(context, newsTable, communityId, query) };
}

export const newsDefinition: ContentDefinition<NewsItem, NewsInput> = {
  table: newsTable,
  itemSchema: newsItemSchema,
  inputSchema: newsInputSchema,
  retainedFields: ['status', 'imageDescription'],
  querySchemas: { publicList: listQuerySchema.pick({ cursor: true }) },
  isDraft: (item) => item.status === 'draft',
  loadPublicList: loadPublicNews,

  buildItem({ context, community, accountId, input, existing }, base) {
    assertOwnImage(context.database, community.id, input.imageUrl, 'imageUrl');
    const bodyHtml = sanitizeBody(input.bodyHtml);
    return {
      ...input,
      ...base,
      bodyHtml,
      summary: summarizeBody(bodyHtml),
      imageDescription: input.imageUrl ? input.imageDescription : null,
      publishedAt: existing?.publishedAt ?? (input.status === 'published' ? base.updatedAt : null),
      authorId: existing ? existing.authorId : accountId,
    };
  },

  afterSave({ context, community, existing }, item) {
    if (existing) deleteImageIfUnused(context.database, existing.imageUrl);
    if (item.publishedAt && !existing?.publishedAt) {
      publishAnnouncement(context, community, {
        kind: 'news',
        reason: 'published',
        itemId: item.id,
        title: item.title,
      });
    }
  },

  afterDelete: ({ context }, item) => deleteImageIfUnused(context.database, item.imageUrl),
};
