import type { SyncKind, SyncManifest } from '@domain/sync/schema';

import { COMMUNITY_ID_EXPRESSION, createCommunityNotFoundError } from '../communities/store';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { generateToken } from '../lib/tokens';
import { publishMessage } from '../live/publish';

const REVISION_BYTES = 9;

const SELECT_REVISION = `SELECT token FROM revisions WHERE community_id = ${COMMUNITY_ID_EXPRESSION} AND kind = @kind`;
const SELECT_REVISIONS = `SELECT kind, token FROM revisions WHERE community_id = ${COMMUNITY_ID_EXPRESSION}`;

/**
 * Call in the transaction of every write that residents can see. The new revision invalidates cached responses, in
 * other processes too, and connected apps are notified after the commit.
 */
export function recordChange(context: ServerContext, communityId: string, ...kinds: SyncKind[]): void {
  for (const kind of kinds) {
    context.database.execute(
      'INSERT OR REPLACE INTO revisions (community_id, kind, token) VALUES (@communityId, @kind, @token)',
      { communityId, kind, token: generateToken(REVISION_BYTES) }
    );
  }
  // Alerts have their own messages, and a second broadcast would double the cost of a send.
  const changedKinds = kinds.filter((kind) => kind !== 'alerts');
  if (changedKinds.length > 0) publishMessage(context, { type: 'changed', communityId, kinds: changedKinds });
}

export function getRevision(database: Database, idOrSlug: string, kind: SyncKind): string {
  const row = database.selectRow<{ token: string }>(SELECT_REVISION, { idOrSlug: idOrSlug.toLowerCase(), kind });
  if (!row) throw createCommunityNotFoundError();
  return row.token;
}

export function findRevisions(database: Database, idOrSlug: string): SyncManifest['revisions'] | undefined {
  const rows = database.selectRows<{ kind: SyncKind; token: string }>(SELECT_REVISIONS, {
    idOrSlug: idOrSlug.toLowerCase(),
  });
  if (rows.length === 0) return undefined;
  return Object.fromEntries(rows.map(({ kind, token }) => [kind, token])) as SyncManifest['revisions'];
}

export function getRevisions(database: Database, idOrSlug: string): SyncManifest['revisions'] {
  const revisions = findRevisions(database, idOrSlug);
  if (!revisions) throw createCommunityNotFoundError();
  return revisions;
}
