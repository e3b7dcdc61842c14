import { exitWithError } from '@server/lib/errors';

import { sendDevRequest } from './server/dev-api-client';
import { loadDevSettings } from './server/dev-settings';
import { FAULT_COMMAND_USAGE, FAULT_ROUTE, faultSchema } from './server/fault-switch';

async function runFaultCommand(): Promise<void> {
  const [type, pathIncludes, method] = process.argv.slice(2);
  const settings = loadDevSettings(process.env);

  if (type === 'off') {
    await sendDevRequest(settings, { method: 'DELETE', path: FAULT_ROUTE, expectedStatus: 204 });
  } else {
    const { data: fault } = faultSchema.safeParse({ type, pathIncludes, method });
    if (!fault) throw new Error(`Usage: ${FAULT_COMMAND_USAGE}`);
    await sendDevRequest(settings, { method: 'PUT', path: FAULT_ROUTE, expectedStatus: 204, body: fault });
  }
  process.stdout.write(`Fault: ${type}\n`);
}

runFaultCommand().catch(exitWithError);
