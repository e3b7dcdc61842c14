import { profileSchema, resetLinkSchema } from '@domain/accounts/schema';
import { listQuerySchema } from '@domain/common/input';
import { createPageSchema } from '@domain/common/schema';

import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { defineRoute, getPathParameter, type Route } from '../http/route';
import { expireIssuedInvitations, isLastAdmin } from '../members/store';
import { createResetLink } from './password-resets';
import { getAccount, getProfile, listProfiles } from './store';

function deleteAccount(context: ServerContext, accountId: string): void {
  const { database } = context;
  database.runTransaction(() => {
    const { account, memberships } = getProfile(database, accountId);
    const soleMembership = memberships.find(({ community }) => isLastAdmin(database, community.id, accountId));
    if (soleMembership) {
      throw new ApiError(
        'last_admin',
        `This is the only admin of ${soleMembership.community.name}. Give it another admin first.`
      );
    }
    for (const { community } of memberships) expireIssuedInvitations(context, community.id, accountId);
    database.execute('DELETE FROM password_resets WHERE email = @email', account);
    database.execute('DELETE FROM accounts WHERE id = @id', account);
  });
}

export const operatorRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/accounts',
    summary: 'List accounts, or search them by email address',
    access: ['operator'],
    query: listQuerySchema,
    response: createPageSchema(profileSchema),
    handleRequest: ({ context, query }) => listProfiles(context.database, query),
  }),
  defineRoute({
    method: 'post',
    path: '/accounts/:accountId/reset-link',
    summary: 'Issue a password reset link',
    access: ['operator'],
    response: resetLinkSchema,
    status: 201,
    handleRequest: ({ context, request }) => {
      const { email } = getAccount(context.database, getPathParameter(request, 'accountId'));
      return createResetLink(context, email, { grantsOperator: false });
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/accounts/:accountId',
    summary: 'Delete an account and free its email address',
    access: ['operator'],
    handleRequest: ({ context, request, caller }) => {
      const accountId = getPathParameter(request, 'accountId');
      if (accountId === caller.account.id) throw new ApiError('own_account', 'You cannot delete your own account.');
      deleteAccount(context, accountId);
    },
  }),
];
