import cookieParser from 'cookie-parser';
import type { RequestHandler } from 'express';

import {
  changePasswordInputSchema,
  emailSchema,
  linkTokenInputSchema,
  loginInputSchema,
  refreshInputSchema,
  setPasswordInputSchema,
} from '@domain/accounts/input';
import { profileSchema, resetPreviewSchema, sessionSchema } from '@domain/accounts/schema';

import type { ServerContext } from '../context';
import { createFailureLimiter, getClientKey } from '../http/rate-limit';
import { defineRoute, type Route } from '../http/route';
import { changePassword, signIn } from './credentials';
import { getPasswordReset, resetPassword } from './password-resets';
import { attachSessionCookie, clearSessionCookie, readSessionCookie } from './session-cookie';
import { deleteSession, refreshSession } from './sessions';
import { getProfile } from './store';

const FAILURES_PER_MINUTE_PER_EMAIL = 10;
const FAILURES_PER_MINUTE_PER_CLIENT = 60;

// Both keys include the client address, so failures from elsewhere cannot lock an account.
function createSignInLimiters(context: ServerContext): RequestHandler[] {
  return [
    createFailureLimiter(context, { limit: FAILURES_PER_MINUTE_PER_CLIENT }),
    createFailureLimiter(context, {
      limit: FAILURES_PER_MINUTE_PER_EMAIL,
      keyGenerator: (request) => `${getClientKey(request)} ${emailSchema.safeParse(request.body?.email).data}`,
    }),
  ];
}

export const authRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: loginInputSchema,
    response: sessionSchema,
    createMiddleware: createSignInLimiters,
    handleRequest: async ({ context, request, response, body }) =>
      attachSessionCookie(context.settings, response, await signIn(context, body, getClientKey(request))),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange the refresh token, from the body or the cookie, for new tokens',
    access: 'public',
    body: refreshInputSchema,
    response: sessionSchema,
    createMiddleware: () => [cookieParser()],
    handleRequest: ({ context, request, response, body }) => {
      const session = refreshSession(context, body.refreshToken ?? readSessionCookie(request));
      return attachSessionCookie(context.settings, response, session);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'Sign out the session of the refresh token in the body or the cookie',
    access: 'public',
    body: refreshInputSchema,
    createMiddleware: () => [cookieParser()],
    handleRequest: ({ context, request, response, body }) => {
      deleteSession(context, body.refreshToken ?? readSessionCookie(request));
      clearSessionCookie(context.settings, response);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/auth/me',
    summary: 'Get the signed-in account and its communities',
    access: 'authenticated',
    response: profileSchema,
    handleRequest: ({ context, caller }) => getProfile(context.database, caller.account.id),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/change-password',
    summary: 'Change the password and sign out other devices',
    access: 'authenticated',
    body: changePasswordInputSchema,
    createMiddleware: (context) => [createFailureLimiter(context, { limit: FAILURES_PER_MINUTE_PER_EMAIL })],
    handleRequest: ({ context, request, caller, body }) => changePassword(context, caller, body, getClientKey(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset-password/preview',
    summary: 'Check a password reset link without using it',
    access: 'public',
    body: linkTokenInputSchema,
    response: resetPreviewSchema,
    handleRequest: ({ context, body }) => {
      const { email, expiresAt } = getPasswordReset(context, body.token);
      return { email, expiresAt };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a password with a reset link and sign in',
    access: 'public',
    body: setPasswordInputSchema,
    response: sessionSchema,
    handleRequest: async ({ context, request, response, body }) =>
      attachSessionCookie(context.settings, response, await resetPassword(context, body, getClientKey(request))),
  }),
];
