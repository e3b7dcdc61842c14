import type { NewsItem } from '@domain/news/schema';

import { type ContentTable, ITEM_COLUMNS } from '../content/table';
import type { ListOrder } from '../database/pagination';

export const PUBLISHED_NEWS_ORDER: ListOrder = {
  condition: "status = 'published'",
  sortKey: 'published_at',
  direction: 'DESC',
};

export const newsTable: ContentTable<NewsItem> = {
  kind: 'news',
  columns: `${ITEM_COLUMNS}, title, body_html AS bodyHtml, summary, image_url AS imageUrl,
    image_description AS imageDescription, status, published_at AS publishedAt, author_id AS authorId`,
  upsertSql: `
    INSERT INTO news (id, community_id, version, created_at, updated_at, title, body_html, summary, image_url,
      image_description, status, published_at, author_id)
    VALUES (@id, @communityId, @version, @updatedAt, @updatedAt, @title, @bodyHtml, @summary, @imageUrl,
      @imageDescription, @status, @publishedAt, @authorId)
    ON CONFLICT (id) DO UPDATE SET version = @version, updated_at = @updatedAt, title = @title, body_html = @bodyHtml,
      summary = @summary, image_url = @imageUrl, image_description = @imageDescription, status = @status,
      published_at = @publishedAt`,
  searchExpression: "concat_ws(' ', title, summary)",
  defaultOrder: { condition: 'TRUE', sortKey: 'created_at', direction: 'DESC' },
};
