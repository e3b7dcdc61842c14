import type { Request } from 'express';

import type { Role } from '@domain/members/schema';

import type { ServerContext } from '../context';
import { ApiError, createForbiddenError } from '../http/api-error';
import { findMemberRole } from '../members/store';
import { type Caller, findCaller } from './sessions';

/** Who may call a route: anyone, any signed-in account, or an account with one of the listed roles. */
export type Access = 'public' | 'authenticated' | readonly Role[];

/** The one access check. Roles are read from the database on every request, so a removal takes effect at once. */
export function authorizeRequest(
  context: ServerContext,
  request: Request,
  access: Access,
  communityId?: string
): Caller | null {
  if (access === 'public') return null;

  const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = accessToken ? findCaller(context, accessToken) : undefined;
  if (!caller) throw new ApiError('unauthenticated', 'Sign in to continue.');
  if (access === 'authenticated' || (caller.account.isOperator && access.includes('operator'))) return caller;

  const role = communityId ? findMemberRole(context.database, communityId, caller.account.id) : undefined;
  if (!role || !access.includes(role)) throw createForbiddenError();
  return caller;
}
