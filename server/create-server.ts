import type { Express } from 'express';
import { type Logger, pino } from 'pino';

import { HOUR_MS } from '@domain/common/durations';

import { loadTokenSecret } from './accounts/token-secret';
import type { ServerContext } from './context';
import { createApp } from './create-app';
import { openDatabase } from './database/database';
import { createResponseCache } from './http/response-cache';
import { LiveHub } from './live/live-hub';
import { createUpgradeHandler, type UpgradeHandler } from './live/upgrade';
import { runMaintenance } from './maintenance';
import type { Settings } from './settings';
import { findRevisions } from './sync/revisions';

const MAINTENANCE_INTERVAL_MS = HOUR_MS;

interface ServerDependencies {
  /** Epoch milliseconds. */
  now?: () => number;
  logger?: Logger;
}

interface BellcoteServer {
  app: Express;
  handleUpgrade: UpgradeHandler;
  context: ServerContext;
  /** Stops the timers, and closes live connections and the database. */
  close: () => void;
}

/** Builds the server without listening. The caller attaches `app` and `handleUpgrade` to an HTTP server. */
export function createServer(
  settings: Settings,
  { now = Date.now, logger = pino({ level: settings.logLevel }) }: ServerDependencies = {}
): BellcoteServer {
  const database = openDatabase(settings.databaseFile);
  const context: ServerContext = {
    settings,
    now,
    logger,
    database,
    tokenSecret: loadTokenSecret(database),
    liveHub: new LiveHub({ now }, (communityId) => findRevisions(database, communityId)),
    responseCache: createResponseCache({ now }),
    rateLimitStores: [],
  };

  runMaintenance(context);
  const maintenanceTimer = setInterval(() => runMaintenance(context), MAINTENANCE_INTERVAL_MS);

  return {
    app: createApp(context),
    handleUpgrade: createUpgradeHandler(context),
    context,
    close() {
      clearInterval(maintenanceTimer);
      context.rateLimitStores.forEach((store) => store.shutdown());
      context.liveHub.close();
      database.close();
    },
  };
}
