import { z } from 'zod/v3';

import { contentItemSchema, timestampSchema } from '../common/schema';

export const NEWS_STATUSES = ['draft', 'published'] as const;

/** Items per page. The first page is the one that devices cache. */
export const NEWS_PAGE_SIZE = 50;

export const newsItemSchema = contentItemSchema.extend({
  title: z.string(),
  /** Sanitised by the server against an allow-list. */
  bodyHtml: z.string(),
  /** The start of the body as plain text, derived by the server. */
  summary: z.string(),
  /** A server-relative path under `/media`. */
  imageUrl: z.string().nullable(),
  imageDescription: z.string().nullable(),
  status: z.enum(NEWS_STATUSES),
  publishedAt: timestampSchema.nullable(),
  authorId: z.string().nullable(),
});

export type NewsItem = z.infer<typeof newsItemSchema>;
