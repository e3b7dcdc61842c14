import { createServer } from '../create-server';
import { loadSettings } from '../settings';

// Even an unreferenced interval keeps a closed server, and every module that was loaded with it, in memory.
test('closing the server stops all of its intervals', () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout'] });
  const server = createServer({ ...loadSettings({ LOG_LEVEL: 'silent' }), databaseFile: ':memory:' });

  server.close();

  expect(jest.getTimerCount()).toBe(0);
});
