import type { ContentKind } from '@domain/sync/content-kinds';

import { createTestCommunity, type TestCommunity } from './fixtures';
import { VALID_INPUTS } from './inputs';
import { connectLiveClient } from './live-client';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

export const START_TIME = '2027-01-08T10:00:00.000Z';

export function offsetStartTime(offsetMs: number): string {
  return new Date(Date.parse(START_TIME) + offsetMs).toISOString();
}

/** Gives each Jest test in the file a fresh server, frozen at `START_TIME`, with one community. */
export function setUpCommunityFixture(options: TestServerOptions = {}) {
  const state = {} as TestCommunity & { server: TestServer };

  beforeEach(async () => {
    const server = await startTestServer({ startTime: START_TIME, ...options });
    Object.assign(state, { server }, await createTestCommunity(server));
  });
  afterEach(() => state.server.close());

  function postItem(kind: ContentKind, overrides: object = {}) {
    return state.admin.client.post(`${state.path}/${kind}`).send({ ...VALID_INPUTS[kind], ...overrides });
  }

  return Object.assign(state, {
    postItem,
    createItem: async (kind: ContentKind, overrides?: object) => (await postItem(kind, overrides).expect(201)).body,
    putItem: (kind: ContentKind, item: { id: string }, changes: object = {}) =>
      state.admin.client.put(`${state.path}/${kind}/${item.id}`).send({ ...item, ...changes }),
    deleteItem: (kind: ContentKind, item: { id: string }) =>
      state.admin.client.delete(`${state.path}/${kind}/${item.id}`),
    putCommunity: (changes: object) => state.admin.client.put(state.path).send({ ...state.community, ...changes }),
    listPublicItems: async (kind: ContentKind) =>
      (await state.server.anonymous.get(`${state.path}/${kind}`).expect(200)).body.items,
    getRevisions: async () => (await state.server.anonymous.get(`${state.path}/sync`).expect(200)).body.revisions,
    getOverview: async () => (await state.admin.client.get(`${state.path}/overview`).expect(200)).body,
    openLiveConnection: () => connectLiveClient(state.server.url, [state.community.id]),
  });
}
