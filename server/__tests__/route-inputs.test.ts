import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { errorResponseSchema } from '@domain/common/api-error';
import type { Schema } from '@domain/common/schema';
import { CONTENT_KINDS } from '@domain/sync/content-kinds';
import { setUpCommunityFixture } from '@test/server/community-fixture';
import { buildCommunityInput } from '@test/server/fixtures';
import { VALID_INPUTS } from '@test/server/inputs';

import { grantOperatorRole } from '../accounts/store';
import { toJsonSchema } from '../http/json-schema';
import { COMMUNITY_PATH } from '../http/route';
import { allRoutes } from '../routes';

const RUNS_WITH_BODY = 40;
const RUNS_WITHOUT_BODY = 6;

const fixture = setUpCommunityFixture();

const EDGE_VALUES = [
  ...[null, true, 0, -1, 0.5, 1e308, 2 ** 53, [], {}, [null], [''], { toString: 1 }],
  ...['', ' ', '\u0000', '\ud800', "'; DROP TABLE news; --", '<script>', '/media/../x', 'x'.repeat(21_000)],
  ...['draft', 'cancelled', 'all_clear', 'constructor', 'UTC', '+05:00', '00000000-0000-0000-0000-000000000000'],
  ...['0000-01-01T00:00:00Z', '2000-01-01T00:00:00Z', '2027-02-30T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...['9999-12-31', '2090-04-01', 'never'].map((until) => ({ frequency: 'weekly', until })),
];
const arbitraryValue = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_VALUES), weight: 3 },
  fc.jsonValue({ maxDepth: 2 })
);
const arbitraryText = fc.oneof(
  fc.string({ unit: 'binary', minLength: 3 }),
  fc.jsonValue({ maxDepth: 1 }).map((value) => Buffer.from(JSON.stringify([value, 1])).toString('base64url'))
);

/** Overrides up to two fields, so that the rest of a valid request carries them past validation of the others. */
function createOverrides(schema: Schema | undefined, value: fc.Arbitrary<unknown>) {
  const fields = Object.keys((schema && toJsonSchema(schema).properties) ?? { unknown: true });
  return fc.dictionary(fc.constantFrom(...fields), value, { maxKeys: 2, noNullPrototype: true });
}

test.each(allRoutes)('$method $path answers any input with its declared response or a client error', async (route) => {
  const { server, admin, editor, community } = fixture;
  grantOperatorRole(server.context.database, admin.id);
  const { client } = admin;
  const kind = CONTENT_KINDS.find((candidate) => route.path.includes(`/${candidate}`));
  const itemId = kind ? (await fixture.createItem(kind, { state: 'draft' })).id : editor.memberId;
  const validBody = kind
    ? { ids: [itemId], status: 'open', ...VALID_INPUTS[kind] }
    : { ...buildCommunityInput(), invitedEmail: 'a@example.org', role: 'editor', token: 'x', tags: [community.id] };

  const property = fc.asyncProperty(
    fc.oneof({ arbitrary: fc.constant(itemId), weight: 4 }, arbitraryText),
    createOverrides(route.query, fc.oneof(arbitraryText, fc.array(arbitraryText))),
    fc.boolean(),
    createOverrides(route.body, arbitraryValue),
    async (pathParameter, query, hasQuery, bodyOverrides) => {
      const url = route.path.replace(COMMUNITY_PATH, fixture.path).replace(/:\w+/g, encodeURIComponent(pathParameter));
      const request = client[route.method](url).query(hasQuery ? query : {});
      if (route.requiredHeader) request.set(route.requiredHeader, randomUUID());

      const response = await request.send(route.body && { ...validBody, ...bodyOverrides });

      expect(response.status).toBeLessThan(500);
      if (response.ok) route.response?.parse(response.body);
      else if (response.type === 'application/json') errorResponseSchema.parse(response.body);
    }
  );
  await fc.assert(property, { numRuns: route.body ? RUNS_WITH_BODY : RUNS_WITHOUT_BODY });

  if (kind) await server.anonymous.get(`${fixture.path}/${kind}`).expect(200);
});
