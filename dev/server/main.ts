// Usage: npm run dev:api -- [--stand-in] [--metro-url <url>]
import { parseArgs } from 'node:util';

import { exitWithError } from '@server/lib/errors';

import { loadDevSettings } from './dev-settings';
import { createFaultSwitch } from './fault-switch';
import { startDevServer } from './start-dev-server';
import { buildStartupMessage } from './startup-message';

async function runDevServer(): Promise<void> {
  const { values } = parseArgs({ options: { 'stand-in': { type: 'boolean' }, 'metro-url': { type: 'string' } } });
  const isStandIn = values['stand-in'];

  const settings = loadDevSettings(process.env);
  if (isStandIn) settings.databaseFile = ':memory:';

  const { port } = await startDevServer(settings, {
    faultSwitch: isStandIn ? createFaultSwitch() : undefined,
    metroUrl: values['metro-url'],
  });
  process.stdout.write(`${await buildStartupMessage({ ...settings, port })}\n`);
}

runDevServer().catch(exitWithError);
