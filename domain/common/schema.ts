import { z } from 'zod/v3';

/** Any schema that parses `Input` into `Output`. */
export type Schema<Output = unknown, Input = unknown> = z.ZodType<Output, z.ZodTypeDef, Input>;

export const idSchema = z.string().uuid();

export const integerSchema = z.number().int().safe();

/** A UTC instant as `Date.prototype.toISOString` writes it, so timestamps also sort as strings. */
export const timestampSchema = z.string().datetime();

/** Fields of every content item. `version` rises with each save and detects stale writes. */
export const contentItemSchema = z.object({
  id: idSchema,
  communityId: idSchema,
  version: integerSchema,
  updatedAt: timestampSchema,
});

export type ContentItem = z.infer<typeof contentItemSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export function createPageSchema<Item>(itemSchema: Schema<Item>): Schema<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}
