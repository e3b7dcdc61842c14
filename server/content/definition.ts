import type { ItemInput, ListQuery } from '@domain/common/input';
import type { ContentItem, Page, Schema } from '@domain/common/schema';
import type { Community } from '@domain/communities/schema';
import type { EventListQuery, SeriesScope } from '@domain/events/input';
import type { MemberRole } from '@domain/members/schema';

import type { ServerContext } from '../context';
import type { ListOrder } from '../database/pagination';
import type { CacheableData } from '../http/cached-route';
import type { ContentTable } from './table';

/** Query parameters that some kinds accept on PUT or DELETE. */
export interface WriteOptions {
  scope?: SeriesScope;
  confirm?: boolean;
}

export type ManagerListQuery = ListQuery & Partial<EventListQuery>;

export interface WriteRequest {
  context: ServerContext;
  community: Community;
  accountId: string | null;
  options?: WriteOptions;
}

export interface SaveRequest<Item, Input> extends WriteRequest {
  operation: 'create' | 'update';
  input: Input;
  /** The stored item: on an update, and on a create that repeats an ID. */
  existing: Item | undefined;
}

/** Everything that differs between kinds of content. Write hooks run inside the transaction and throw to refuse. */
export interface ContentDefinition<Item extends ContentItem, Input extends ItemInput> {
  table: ContentTable<Item>;
  /** The item as managers receive it. */
  itemSchema: Schema<Item>;
  inputSchema: Schema<Input>;
  /** Defaults to editors and admins. */
  writeRoles?: readonly MemberRole[];
  /** Fields that keep their stored value when a PUT omits them. */
  retainedFields?: readonly (keyof Item & keyof Input)[];
  querySchemas?: {
    publicList?: Schema<{ cursor?: string }>;
    managerList?: Schema<ManagerListQuery>;
    update?: Schema<WriteOptions>;
    delete?: Schema<WriteOptions>;
  };

  /** Residents never receive a draft. */
  isDraft?: (item: Item) => boolean;
  /** Defaults to every item, in the table's order. */
  loadPublicList?: (context: ServerContext, communityId: string, cursor?: string) => CacheableData<Page<ContentItem>>;
  getManagerOrder?: (query: ManagerListQuery) => ListOrder;

  /** Answers a save of an item that can no longer be edited. Returns undefined if `existing` is still editable. */
  handleReadOnlySave?: (request: SaveRequest<Item, Input>, existing: Item) => Item | undefined;
  /** Checks the input against stored data and returns the item to store. It must not write. */
  buildItem: (request: SaveRequest<Item, Input>, base: ContentItem) => Item;
  /** True if the request would change other rows, although `item` itself equals what is stored. */
  hasRelatedChanges?: (request: SaveRequest<Item, Input>, item: Item) => boolean;
  afterSave?: (request: SaveRequest<Item, Input>, item: Item) => void;
  beforeDelete?: (request: WriteRequest, item: Item) => void;
  afterDelete?: (request: WriteRequest, item: Item) => void;
}
