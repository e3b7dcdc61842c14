import type { ContentKind, ItemByKind } from '@domain/sync/content-kinds';

import type { TestCommunity } from './fixtures';
import { VALID_INPUTS } from './inputs';

/** Creates a valid item over HTTP as the community's admin. */
export async function publishItem<Kind extends ContentKind>(
  { admin, path }: TestCommunity,
  kind: Kind,
  overrides: object = {}
): Promise<ItemByKind[Kind]> {
  const response = await admin.client
    .post(`${path}/${kind}`)
    .send({ ...VALID_INPUTS[kind], ...overrides })
    .expect(201);
  return response.body;
}
