import { scrypt, type ScryptOptions, timingSafeEqual } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '@domain/common/durations';
import { BYTES_PER_MEGABYTE } from '@domain/common/sizes';

import { createTaskQueue } from '../lib/task-queue';
import { generateToken } from '../lib/tokens';

// 32 MiB per hash. glibc returns a block of this size to the system, but keeps a smaller one in each thread's heap.
const SCRYPT_COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY_BYTES = 64 * BYTES_PER_MEGABYTE;
const KEY_BYTES = 32;
const SALT_BYTES = 16;
/** For a hash that no request caused. */
const INTERNAL_CLIENT_KEY = 'internal';
/** Allows for mistyped passwords and retries before a client loses priority. */
const ORDINARY_REQUEST_COUNT = 5;

interface DerivationTask {
  password: string;
  salt: string;
  cost: ScryptOptions;
  clientKey: string;
  requestedAtMs: number;
}

/** Hashes requested by each client, rejected ones included. A count expires `ttl` after the client's last request. */
const requestCounts = new LRUCache<string, number>({ max: 10_000, ttl: 15 * MINUTE_MS });

function getRequestCount(clientKey: string): number {
  return requestCounts.get(clientKey) ?? 0;
}

function countExcessRequests({ clientKey }: DerivationTask): number {
  return Math.max(0, getRequestCount(clientKey) - ORDINARY_REQUEST_COUNT);
}

/** Flooding clients go last. Among the rest the newest goes first, because a backlog outlasts the app's timeout. */
function compareTasks(first: DerivationTask, second: DerivationTask): number {
  return countExcessRequests(first) - countExcessRequests(second) || second.requestedAtMs - first.requestedAtMs;
}

const enqueueDerivation = createTaskQueue(
  ({ password, salt, cost }: DerivationTask) =>
    new Promise<Buffer>((resolve, reject) => {
      const options = { ...cost, maxmem: MAX_MEMORY_BYTES };
      // Keyboards differ in how they compose accented letters.
      scrypt(password.normalize('NFKC'), salt, KEY_BYTES, options, (error, key) =>
        error ? reject(error) : resolve(key)
      );
    }),
  { concurrency: 2, maxPendingCount: 100, compareTasks }
);

function deriveKey(task: Omit<DerivationTask, 'requestedAtMs'>): Promise<Buffer> {
  requestCounts.set(task.clientKey, getRequestCount(task.clientKey) + 1);
  return enqueueDerivation({ ...task, requestedAtMs: performance.now() });
}

/** Returns `scrypt$N$r$p$salt$key`. The cost is stored so that it can be raised later. */
export async function hashPassword(password: string, clientKey = INTERNAL_CLIENT_KEY): Promise<string> {
  const salt = generateToken(SALT_BYTES);
  const key = await deriveKey({ password, salt, cost: SCRYPT_COST, clientKey });
  return ['scrypt', SCRYPT_COST.N, SCRYPT_COST.r, SCRYPT_COST.p, salt, key.toString('base64url')].join('$');
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
  clientKey: string
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password, clientKey);
    return false;
  }
  const [, N, r, p, salt = '', expectedKey = ''] = passwordHash.split('$');
  const key = await deriveKey({ password, salt, cost: { N: Number(N), r: Number(r), p: Number(p) }, clientKey });
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64url'));
}
