import { type ItemInput, listQuerySchema, MANAGER_PAGE_SIZE } from '@domain/common/input';
import { type ContentItem, createPageSchema, type Schema } from '@domain/common/schema';
import { MEMBER_ROLES } from '@domain/members/schema';
import { itemSchemas } from '@domain/sync/content-kinds';

import { defineCachedRoute } from '../http/cached-route';
import { defineCommunityRoute, getPathParameter, type Route } from '../http/route';
import type { ContentDefinition, ManagerListQuery } from './definition';
import { createItem, deleteItem, getPublishedItem, updateItem } from './service';
import { getItem, listItemPage, listItems } from './table';

interface ContentRoutes {
  publicListRoute: Route;
  itemRoutes: Route[];
}

/** The routes that every kind of content has. */
export function defineContentRoutes<Item extends ContentItem, Input extends ItemInput>(
  definition: ContentDefinition<Item, Input>
): ContentRoutes {
  const {
    table,
    itemSchema,
    inputSchema,
    querySchemas = {},
    retainedFields = [],
    writeRoles = MEMBER_ROLES,
  } = definition;
  const { kind } = table;
  // Parsing with the residents' schema drops the fields that only managers may read.
  const publicItemSchema: Schema<ContentItem> = itemSchemas[kind];
  const publicPageSchema = createPageSchema(publicItemSchema);
  const managerQuerySchema: Schema<ManagerListQuery> = querySchemas.managerList ?? listQuerySchema;

  const publicListRoute = defineCachedRoute({
    path: `/${kind}`,
    summary: `List published ${kind}`,
    kind,
    query: querySchemas.publicList,
    response: publicPageSchema,
    loadData: (context, community, query) => {
      const list = definition.loadPublicList?.(context, community.id, query?.cursor) ?? {
        data: { items: listItems(context, table, community.id) },
      };
      return { ...list, data: publicPageSchema.parse(list.data) };
    },
  });

  const itemRoutes = [
    defineCommunityRoute({
      method: 'get',
      path: `/${kind}/:itemId`,
      summary: `Get one published item of ${kind}`,
      access: 'public',
      response: publicItemSchema,
      handleRequest: ({ context, community, request }) => {
        const item = getPublishedItem(definition, { context, community }, getPathParameter(request, 'itemId'));
        return publicItemSchema.parse(item);
      },
    }),
    defineCommunityRoute({
      method: 'get',
      path: `/manage/${kind}`,
      summary: `List or search ${kind}, drafts included`,
      access: MEMBER_ROLES,
      query: managerQuerySchema,
      response: createPageSchema(itemSchema),
      handleRequest: ({ context, community, query }) => {
        const order = definition.getManagerOrder?.(query) ?? table.defaultOrder;
        return listItemPage(context, table, community.id, { ...query, order, pageSize: MANAGER_PAGE_SIZE });
      },
    }),
    defineCommunityRoute({
      method: 'get',
      path: `/manage/${kind}/:itemId`,
      summary: `Get one item of ${kind}, draft or not`,
      access: MEMBER_ROLES,
      response: itemSchema,
      handleRequest: ({ context, community, request }) =>
        getItem(context, table, community.id, getPathParameter(request, 'itemId')),
    }),
    defineCommunityRoute({
      method: 'post',
      path: `/${kind}`,
      summary: `Create an item of ${kind}. A repeated id answers 200`,
      access: writeRoles,
      body: inputSchema,
      response: itemSchema,
      status: 201,
      handleRequest: ({ context, community, caller, response, body }) => {
        const { item, isNew } = createItem(definition, { context, community, accountId: caller.account.id }, body);
        if (!isNew) response.status(200);
        return item;
      },
    }),
    defineCommunityRoute({
      method: 'put',
      path: `/${kind}/:itemId`,
      summary: `Update an item of ${kind}`,
      access: writeRoles,
      query: querySchemas.update,
      body: inputSchema,
      response: itemSchema,
      getBodyDefaults: ({ context, community, request }) => {
        const item = getItem(context, table, community.id, getPathParameter(request, 'itemId'));
        return Object.fromEntries(retainedFields.map((field) => [field, item[field]]));
      },
      handleRequest: ({ context, community, caller, request, query, body }) =>
        updateItem(
          definition,
          { context, community, accountId: caller.account.id, options: query },
          { itemId: getPathParameter(request, 'itemId'), input: body }
        ),
    }),
    defineCommunityRoute({
      method: 'delete',
      path: `/${kind}/:itemId`,
      summary: `Delete an item of ${kind}`,
      access: writeRoles,
      query: querySchemas.delete,
      handleRequest: ({ context, community, caller, request, query }) =>
        deleteItem(
          definition,
          { context, community, accountId: caller.account.id, options: query },
          getPathParameter(request, 'itemId')
        ),
    }),
  ];

  return { publicListRoute, itemRoutes };
}
