import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { ItemInput } from '@domain/common/input';
import type { ContentItem } from '@domain/common/schema';

import { createIdConflictError, createNotFoundError, createVersionConflictError } from '../http/api-error';
import { getTimestamp } from '../lib/time';
import { recordChange } from '../sync/revisions';
import type { ContentDefinition, SaveRequest, WriteRequest } from './definition';
import { assertWithinItemLimit, findItem, getItem, upsertItem } from './table';

const FIRST_VERSION = 1;

function hasSameContent(item: ContentItem, existing: ContentItem): boolean {
  return isDeepStrictEqual({ ...item, version: existing.version, updatedAt: existing.updatedAt }, existing);
}

/** Throws a 404 for a draft, and for an item of another community. */
export function getPublishedItem<Item extends ContentItem, Input extends ItemInput>(
  { table, isDraft }: ContentDefinition<Item, Input>,
  { context, community }: Pick<WriteRequest, 'context' | 'community'>,
  itemId: string
): Item {
  const item = getItem(context, table, community.id, itemId);
  if (isDraft?.(item)) throw createNotFoundError();
  return item;
}

/** The item that `request` would store. Writes nothing. */
export function buildStoredItem<Item extends ContentItem, Input extends ItemInput>(
  definition: ContentDefinition<Item, Input>,
  request: SaveRequest<Item, Input>
): Item {
  const { context, community, input, existing } = request;
  const base = {
    id: existing?.id ?? input.id ?? randomUUID(),
    communityId: community.id,
    version: existing ? existing.version + 1 : FIRST_VERSION,
    updatedAt: getTimestamp(context),
  };
  // Parsing drops input-only fields, such as confirmation flags.
  return definition.itemSchema.parse(definition.buildItem(request, base));
}

function saveItem<Item extends ContentItem, Input extends ItemInput>(
  definition: ContentDefinition<Item, Input>,
  request: SaveRequest<Item, Input>
): Item {
  const { table, isDraft } = definition;
  const { context, community, operation, input, existing } = request;
  const readOnlyItem = existing && definition.handleReadOnlySave?.(request, existing);
  if (readOnlyItem) return readOnlyItem;

  const item = buildStoredItem(definition, request);

  if (existing) {
    const expectedVersion = input.version ?? (operation === 'create' ? FIRST_VERSION : existing.version);
    const isStale = expectedVersion !== existing.version;
    // A retry after a lost response finds its own content already stored.
    const mayBeRetry = isStale || operation === 'create';
    if (mayBeRetry && hasSameContent(item, existing) && !definition.hasRelatedChanges?.(request, item)) return existing;
    if (isStale) throw createVersionConflictError();
  }

  upsertItem(context, table, item);
  if (!isDraft?.(item) || (existing && !isDraft(existing))) recordChange(context, community.id, table.kind);
  definition.afterSave?.(request, item);
  assertWithinItemLimit(context, table, community.id);
  return item;
}

/** Repeating `input.id` creates no duplicate. A repeat with corrected fields saves them, unless that would undo an edit. */
export function createItem<Item extends ContentItem, Input extends ItemInput>(
  definition: ContentDefinition<Item, Input>,
  request: WriteRequest,
  input: Input
): { item: Item; isNew: boolean } {
  const { table } = definition;
  const { context, community } = request;
  const { id } = input;
  return context.database.runTransaction(() => {
    const existing = id ? findItem(context, table, community.id, id) : undefined;
    if (id && !existing && context.database.hasRow(`SELECT 1 FROM ${table.kind} WHERE id = @id`, { id })) {
      throw createIdConflictError();
    }
    return { item: saveItem(definition, { ...request, operation: 'create', input, existing }), isNew: !existing };
  });
}

export function updateItem<Item extends ContentItem, Input extends ItemInput>(
  definition: ContentDefinition<Item, Input>,
  request: WriteRequest,
  { itemId, input }: { itemId: string; input: Input }
): Item {
  const { context, community } = request;
  return context.database.runTransaction(() => {
    const existing = getItem(context, definition.table, community.id, itemId);
    return saveItem(definition, { ...request, operation: 'update', input, existing });
  });
}

export function deleteItem<Item extends ContentItem, Input extends ItemInput>(
  definition: ContentDefinition<Item, Input>,
  request: WriteRequest,
  itemId: string
): void {
  const { table } = definition;
  const { context, community } = request;
  context.database.runTransaction(() => {
    const item = getItem(context, table, community.id, itemId);
    definition.beforeDelete?.(request, item);
    context.database.execute(`DELETE FROM ${table.kind} WHERE id = @id`, { id: item.id });
    definition.afterDelete?.(request, item);
    if (!definition.isDraft?.(item)) recordChange(context, community.id, table.kind);
  });
}
