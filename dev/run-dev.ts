// Usage: npm run dev -- [--stand-in] [--metro-port <port>]
import { cpSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

const PUBLIC_DIRECTORY = '.expo/public';

const { values } = parseArgs({
  options: { 'stand-in': { type: 'boolean' }, 'metro-port': { type: 'string', default: '8081' } },
});
const metroPort = Number(values['metro-port']);
const standInFlag = values['stand-in'] ? '--stand-in' : '';
// A loopback HOST keeps Metro off the network too.
const metroHostMode = ['127.0.0.1', 'localhost'].includes(process.env.HOST ?? '') ? 'localhost' : 'lan';

// Expo refuses a public directory outside its project, even through a symbolic link.
cpSync(path.join(__dirname, '../public'), path.join(__dirname, PUBLIC_DIRECTORY), { recursive: true });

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
      // dev/ is an npm workspace so that Metro serves from the repository root, as lazy imports from src/ require.
      cwd: __dirname,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
        // Outside headless mode, Expo downloads the React Native DevTools app at startup, even with EXPO_OFFLINE.
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
  { killOthersOn: ['success', 'failure'], padPrefix: true }
);

// concurrently has already logged the command that failed.
result.catch(() => {
  process.exitCode = 1;
});
