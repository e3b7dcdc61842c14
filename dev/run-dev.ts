// Usage: npm run dev -- [--stand-in] [--metro-port <port>]
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

const { values } = parseArgs({
  options: { 'stand-in': { type: 'boolean' }, 'metro-port': { type: 'string', default: '8081' } },
});
const metroPort = Number(values['metro-port']);
const standInFlag = values['stand-in'] ? '--stand-in' : '';
// A loopback HOST keeps Metro off the network too.
const metroHostMode = ['127.0.0.1', 'localhost'].includes(process.env.HOST ?? '') ? 'localhost' : 'lan';

const { result } = concurrently(
  [
    {
      name: 'server',
      prefixColor: 'yellow',
      command: `tsx dev/server/main.ts --metro-url http://localhost:${metroPort} ${standInFlag}`,
    },
    {
      name: 'metro',
      prefixColor: 'cyan',
      command: `expo start --dev-client --host ${metroHostMode} --port ${metroPort}`,
      cwd: __dirname,
      // Outside headless mode, Expo downloads the React Native DevTools app at startup, even with EXPO_OFFLINE.
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
  { killOthersOn: ['success', 'failure'], padPrefix: true }
);

// concurrently has already logged the command that failed.
result.catch(() => {
  process.exitCode = 1;
});
