// Usage: npm run dev:alert -- [slug]
import { exitWithError } from '@server/lib/errors';

import { GLENORRIN } from './server/demo/glenorrin/community';
import { sendDemoAlert } from './server/demo-alert';
import { loadDevSettings } from './server/dev-settings';

async function runAlertCommand(): Promise<void> {
  const [slug = GLENORRIN.details.slug] = process.argv.slice(2);
  const alert = await sendDemoAlert(loadDevSettings(process.env), slug);
  process.stdout.write(`Sent "${alert.title}" to ${slug}.\n${alert.pushResult}\n`);
}

runAlertCommand().catch(exitWithError);
