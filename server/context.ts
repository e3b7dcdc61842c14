import type { KeyObject } from 'node:crypto';

import type { MemoryStore } from 'express-rate-limit';
import type { Logger } from 'pino';

import type { Database } from './database/database';
import type { ResponseCache } from './http/response-cache';
import type { Clock } from './lib/time';
import type { LiveHub } from './live/live-hub';
import type { Settings } from './settings';

/** The state of one server instance, passed to every route handler. */
export interface ServerContext extends Clock {
  settings: Settings;
  database: Database;
  logger: Logger;
  liveHub: LiveHub;
  responseCache: ResponseCache;
  /** Each runs an interval until the server closes. */
  rateLimitStores: MemoryStore[];
  tokenSecret: KeyObject;
}
