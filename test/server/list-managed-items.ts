import type { ContentKind, ItemByKind } from '@domain/sync/content-kinds';

import type { TestCommunity } from './fixtures';

/** The first page of the manager's list, drafts included. */
export async function listManagedItems<Kind extends ContentKind>(
  { admin, path }: TestCommunity,
  kind: Kind
): Promise<ItemByKind[Kind][]> {
  return (await admin.client.get(`${path}/manage/${kind}`).expect(200)).body.items;
}
