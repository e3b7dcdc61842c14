import type { ItemInput } from '@domain/common/input';
import type { ContentItem } from '@domain/common/schema';

import type { ContentDefinition } from '../content/definition';
import { getItem } from '../content/table';
import { createNotFoundError } from '../http/api-error';
import type { RenderScope } from './public-route';

/** Throws a 404 for a draft, and for an item of another community. */
export function getPublishedItem<Item extends ContentItem, Input extends ItemInput>(
  { context, community }: RenderScope,
  { table, isDraft }: ContentDefinition<Item, Input>,
  itemId: string
): Item {
  const item = getItem(context, table, community.id, itemId);
  if (isDraft?.(item)) throw createNotFoundError();
  return item;
}
