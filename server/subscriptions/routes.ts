import { randomUUID } from 'node:crypto';

import type { Request } from 'express';

import {
  SUBSCRIPTION_SECRET_HEADER,
  subscriptionInputSchema,
  subscriptionSecretSchema,
  testNotificationResultSchema,
} from '@domain/subscriptions/input';

import { createFieldError } from '../http/api-error';
import { createRateLimiter } from '../http/rate-limit';
import { defineRoute, type Route } from '../http/route';
import { hashToken } from '../lib/tokens';
import { deleteSubscription, hasSubscription, saveSubscription } from './store';

// Per client address, which many devices can share through NAT. Known devices are not limited.
const NEW_SUBSCRIPTIONS_PER_MINUTE = 600;

function getSecretHash(request: Request): string {
  const { data: secret } = subscriptionSecretSchema.safeParse(request.get(SUBSCRIPTION_SECRET_HEADER));
  if (!secret) {
    throw createFieldError(SUBSCRIPTION_SECRET_HEADER, 'Expected 32 to 128 letters, digits, hyphens or underscores');
  }
  return hashToken(secret);
}

export const subscriptionRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/subscriptions',
    summary: 'Create or replace this device’s anonymous subscription',
    access: 'public',
    requiredHeader: SUBSCRIPTION_SECRET_HEADER,
    body: subscriptionInputSchema,
    createMiddleware: (context) => [
      createRateLimiter(context, {
        limit: NEW_SUBSCRIPTIONS_PER_MINUTE,
        skip: (request) => hasSubscription(context.database, getSecretHash(request)),
      }),
    ],
    handleRequest: ({ context, request, body }) => saveSubscription(context, getSecretHash(request), body),
  }),
  defineRoute({
    method: 'delete',
    path: '/subscriptions',
    summary: 'Delete this device’s subscription',
    access: 'public',
    requiredHeader: SUBSCRIPTION_SECRET_HEADER,
    handleRequest: ({ context, request }) => deleteSubscription(context.database, getSecretHash(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/subscriptions/test',
    summary: 'Send a test message to this device’s live connections',
    access: 'public',
    requiredHeader: SUBSCRIPTION_SECRET_HEADER,
    response: testNotificationResultSchema,
    handleRequest: ({ context: { liveHub }, request }) => {
      const secretHash = getSecretHash(request);
      liveHub.broadcastMessage(secretHash, { type: 'test', id: randomUUID() });
      return { connectionCount: liveHub.countConnections(secretHash) };
    },
  }),
];
