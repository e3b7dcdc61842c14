import { reorderInputSchema } from '@domain/common/input';
import { MAX_SORT_ORDER } from '@domain/contacts/input';
import { MEMBER_ROLES } from '@domain/members/schema';

import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { createVersionConflictError } from '../http/api-error';
import { defineCommunityRoute, type Route } from '../http/route';
import { recordChange } from '../sync/revisions';

type OrderedKind = 'contacts' | 'guidance';

/** Stays within the input limit, so that the item can be saved again. Ties sort by insertion order. */
export function getNextSortOrder(database: Database, kind: OrderedKind, communityId: string): number {
  const sql = `SELECT max(sort_order) + 1 FROM ${kind} WHERE community_id = @communityId`;
  return Math.min(database.selectNumber(sql, { communityId }), MAX_SORT_ORDER);
}

/** Does not increment `version`, so that reordering causes no version conflict in an open form. */
function reorderItems(context: ServerContext, kind: OrderedKind, communityId: string, orderedIds: string[]): void {
  const { database } = context;
  database.runTransaction(() => {
    const rows = database.selectRows<{ id: string }>(
      `SELECT id FROM ${kind} WHERE community_id = @communityId ORDER BY sort_order, rowid`,
      { communityId }
    );
    const movedIds = new Set(orderedIds);
    if (rows.filter(({ id }) => movedIds.has(id)).length !== movedIds.size) throw createVersionConflictError();

    const remainingIds = [...orderedIds];
    rows.forEach((row, sortOrder) => {
      database.execute(`UPDATE ${kind} SET sort_order = @sortOrder WHERE id = @id AND sort_order != @sortOrder`, {
        id: movedIds.has(row.id) ? remainingIds.shift() : row.id,
        sortOrder,
      });
    });
    recordChange(context, communityId, kind);
  });
}

export function defineReorderRoute(kind: OrderedKind): Route {
  return defineCommunityRoute({
    method: 'put',
    path: `/${kind}/order`,
    summary: `Reorder ${kind}`,
    access: MEMBER_ROLES,
    body: reorderInputSchema,
    handleRequest: ({ context, community, body }) => reorderItems(context, kind, community.id, body.ids),
  });
}
