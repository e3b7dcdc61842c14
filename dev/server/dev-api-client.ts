import { errorResponseSchema } from '@domain/common/api-error';
import { SECOND_MS } from '@domain/common/durations';
import type { Settings } from '@server/settings';

import { ALL_INTERFACES_HOST } from './dev-settings';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export type ServerAddress = Pick<Settings, 'host' | 'port'>;

interface DevRequest {
  method: 'POST' | 'PUT' | 'DELETE';
  path: string;
  expectedStatus: number;
  body?: object;
  accessToken?: string;
}

/** Sends a request to a running dev server. Throws, with the server's reason, on any status but `expectedStatus`. */
export async function sendDevRequest({ host, port }: ServerAddress, request: DevRequest): Promise<Response> {
  const { method, path, expectedStatus, body, accessToken } = request;
  const origin = `http://${host === ALL_INTERFACES_HOST ? '127.0.0.1' : host}:${port}`;
  const response = await fetch(origin + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new Error(`No response from ${origin}. Check that the dev server is running on this PORT.`, { cause });
  });
  if (response.status === expectedStatus) return response;

  const error = errorResponseSchema.safeParse(await response.json().catch(() => null)).data?.error;
  throw new Error(`${method} ${path} returned ${response.status}: ${error?.message ?? `expected ${expectedStatus}`}`);
}
