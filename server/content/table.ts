import type { ListQuery } from '@domain/common/input';
import type { ContentItem, Page } from '@domain/common/schema';
import type { ContentKind } from '@domain/sync/content-kinds';

import type { ServerContext } from '../context';
import { type ListOrder, selectPage } from '../database/pagination';
import { ApiError, createNotFoundError } from '../http/api-error';
import { formatCount } from '../lib/format-count';
import { getTimestamp } from '../lib/time';

export const ITEM_COLUMNS = 'id, community_id AS communityId, version, updated_at AS updatedAt';

type Row = Record<string, unknown>;

/** The SQL of one kind of content. Fragments may use `@communityId` and `@now`. */
export interface ContentTable<Item extends ContentItem> {
  /** Also the name of the table. */
  kind: ContentKind;
  /** A select list that names each column as its field in `Item`. */
  columns: string;
  /** Inserts or updates a row, with the fields of `Item` as named parameters. */
  upsertSql: string;
  /** The text that a manager's search matches. */
  searchExpression: string;
  /** The order of lists, unless the kind's definition overrides it. */
  defaultOrder: ListOrder;
  /** The most rows matching `condition` that one community may hold. */
  limit?: { maxCount: number; condition: string; noun: string };
  /** Converts the fields that SQLite has no type for, such as booleans and arrays. */
  encodeFields?: (item: Item) => Row;
  decodeFields?: (row: Row) => Partial<Item>;
}

function decodeRow<Item extends ContentItem>(table: ContentTable<Item>, row: Row): Item {
  return { ...row, ...table.decodeFields?.(row) } as Item;
}

/** Lists a community's items, drafts included unless `filter.condition` excludes them. */
export function listItems<Item extends ContentItem>(
  context: ServerContext,
  table: ContentTable<Item>,
  communityId: string,
  filter: Partial<ListOrder> & { parameters?: object } = {}
): Item[] {
  const { condition, sortKey, direction } = { ...table.defaultOrder, ...filter };
  return context.database
    .selectRows<Row>(
      `SELECT ${table.columns} FROM ${table.kind} WHERE community_id = @communityId AND (${condition})
       ORDER BY ${sortKey} ${direction}, rowid ${direction}`,
      { ...filter.parameters, communityId, now: getTimestamp(context) }
    )
    .map((row) => decodeRow(table, row));
}

export function listItemPage<Item extends ContentItem>(
  context: ServerContext,
  table: ContentTable<Item>,
  communityId: string,
  { order, pageSize, q = '', cursor }: Partial<ListQuery> & { order: ListOrder; pageSize: number }
): Page<Item> {
  const searchCondition = q ? `matches_search(${table.searchExpression}, @q)` : 'TRUE';
  const page = selectPage<Row>(context.database, {
    ...order,
    table: table.kind,
    columns: table.columns,
    condition: `community_id = @communityId AND (${order.condition}) AND ${searchCondition}`,
    parameters: { communityId, q, now: getTimestamp(context) },
    cursor,
    pageSize,
  });
  return { ...page, items: page.items.map((row) => decodeRow(table, row)) };
}

export function findItem<Item extends ContentItem>(
  context: ServerContext,
  table: ContentTable<Item>,
  communityId: string,
  itemId: string
): Item | undefined {
  return listItems(context, table, communityId, { condition: 'id = lower(@itemId)', parameters: { itemId } })[0];
}

export function getItem<Item extends ContentItem>(
  context: ServerContext,
  table: ContentTable<Item>,
  communityId: string,
  itemId: string
): Item {
  const item = findItem(context, table, communityId, itemId);
  if (!item) throw createNotFoundError();
  return item;
}

/** Writes the row and nothing else. The caller owns the transaction and calls `recordChange`. */
export function upsertItem<Item extends ContentItem>(
  context: ServerContext,
  table: ContentTable<Item>,
  item: Item
): void {
  context.database.execute(table.upsertSql, { ...item, ...table.encodeFields?.(item) });
}

/** Writes `item` with `changes` applied as its next version, and returns the result. */
export function patchItem<Item extends ContentItem>(
  context: ServerContext,
  table: ContentTable<Item>,
  item: Item,
  changes: Partial<Item>
): Item {
  const patchedItem = { ...item, ...changes, version: item.version + 1, updatedAt: getTimestamp(context) };
  upsertItem(context, table, patchedItem);
  return patchedItem;
}

export function countItems(context: ServerContext, kind: ContentKind, communityId: string, condition = 'TRUE'): number {
  return context.database.selectNumber(
    `SELECT count(*) FROM ${kind} WHERE community_id = @communityId AND (${condition})`,
    { communityId, now: getTimestamp(context) }
  );
}

/** Call before the commit, so that exceeding `table.limit` rolls back. `pendingCount` is the rows not yet written. */
export function assertWithinItemLimit<Item extends ContentItem>(
  context: ServerContext,
  { kind, limit }: ContentTable<Item>,
  communityId: string,
  pendingCount = 0
): void {
  if (limit && countItems(context, kind, communityId, limit.condition) + pendingCount > limit.maxCount) {
    throw new ApiError(
      'item_limit_reached',
      `A community can have up to ${formatCount(limit.maxCount, limit.noun)}. Delete some first.`
    );
  }
}
