import { randomUUID } from 'node:crypto';

import type { Session } from '@domain/accounts/schema';
import { type CommunityCreateFormValues, communityCreateSchema } from '@domain/communities/input';
import type { Community } from '@domain/communities/schema';
import type { MemberRole } from '@domain/members/schema';
import { hashPassword } from '@server/accounts/password-hash';
import { createSession } from '@server/accounts/sessions';
import { grantOperatorRole, insertAccount } from '@server/accounts/store';
import { createCommunity } from '@server/communities/service';
import { acceptInvitation, inviteMember } from '@server/members/invitations';

import type { ApiClient, TestServer } from './test-server';

export const TEST_PASSWORD = 'correct horse battery';

interface TestAccount {
  id: string;
  email: string;
  /** Signed in afresh on each access, so it still works after the clock has advanced. */
  client: ApiClient;
}

export type TestMember = TestAccount & { memberId: string };

export interface TestCommunity {
  community: Community;
  /** `/communities/<id>`. */
  path: string;
  admin: TestMember;
  editor: TestMember;
}

// Hashing is slow by design, so every fixture account shares one hash.
let passwordHash: Promise<string> | undefined;

export function getLinkToken(url: string): string {
  return new URL(url).hash.slice(1);
}

export async function createTestAccount(
  server: TestServer,
  email = `${randomUUID()}@example.org`
): Promise<TestAccount> {
  passwordHash ??= hashPassword(TEST_PASSWORD);
  const id = insertAccount(server.context.database, email, await passwordHash);
  return {
    id,
    email,
    get client() {
      return server.createClient(createSession(server.context, id));
    },
  };
}

export async function createTestOperator(server: TestServer, email?: string): Promise<TestAccount> {
  const account = await createTestAccount(server, email);
  grantOperatorRole(server.context.database, account.id);
  return account;
}

export async function createTestMember(
  server: TestServer,
  communityId: string,
  role: MemberRole,
  email?: string
): Promise<TestMember> {
  const account = await createTestAccount(server, email);
  const member = inviteMember(server.context, communityId, { invitedEmail: account.email, role });
  acceptInvitation(server.context, getLinkToken(member.invitationUrl), account);
  return Object.assign(account, { memberId: member.id });
}

export function buildCommunityInput(overrides: Partial<CommunityCreateFormValues> = {}): CommunityCreateFormValues {
  const slug = overrides.slug ?? `village-${randomUUID().slice(0, 8)}`;
  return {
    slug,
    name: 'Test Village',
    area: 'Aberdeenshire, AB36',
    centreLat: 57.2,
    centreLng: -3.07,
    adminEmail: `admin-${slug}@example.org`,
    ...overrides,
  };
}

/** A community with starter guidance, one admin and one editor. */
export async function createTestCommunity(
  server: TestServer,
  overrides: Partial<CommunityCreateFormValues> = {}
): Promise<TestCommunity> {
  const input = communityCreateSchema.parse(buildCommunityInput(overrides));
  const { invitationUrl, ...community } = createCommunity(server.context, input);
  return {
    community,
    path: `/communities/${community.id}`,
    admin: await createTestMember(server, community.id, 'admin', input.adminEmail),
    editor: await createTestMember(server, community.id, 'editor', `editor-${community.slug}@example.org`),
  };
}

/** Signs in over HTTP. */
export async function signIn(server: TestServer, email: string, password = TEST_PASSWORD): Promise<Session> {
  const response = await server.anonymous.post('/auth/login').send({ email, password }).expect(200);
  return response.body;
}
