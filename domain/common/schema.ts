import { z } from 'zod';

export const idSchema = z.guid();

/** A UTC instant as `Date.prototype.toISOString` writes it, so timestamps also sort as strings. */
export const timestampSchema = z.iso.datetime();

/** Fields of every content item. `version` rises with each save and detects stale writes. */
export const contentItemSchema = z.object({
  id: idSchema,
  communityId: idSchema,
  version: z.int(),
  updatedAt: timestampSchema,
});

export type ContentItem = z.infer<typeof contentItemSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}
