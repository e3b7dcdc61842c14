import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { seedDatabase } from '@dev/server/seed/seed-demo-content';
import type { Community } from '@domain/communities/schema';
import { createTestCommunity, type TestCommunity } from '@test/server/fixtures';
import { startTestServer, type TestServer } from '@test/server/test-server';

export const WEB_DIRECTORY = path.resolve(process.env.WEB_DIR ?? 'dist/web');

// Chromium logs these itself whenever a request is refused or the network is down.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

interface Fixtures {
  /** The real server on an empty database, serving the release web build. */
  server: TestServer;
  /** `testvillage`, with starter guidance, an admin and an editor. */
  village: TestCommunity;
  /** Glenorrin, after seeding all the demo content and dev/logins.json. Use it instead of `village`. */
  demoCommunity: Community;
  browserProblems: string[];
}

export const test = baseTest.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startTestServer({ settings: { webDirectory: WEB_DIRECTORY } });
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  village: async ({ server }, provide) => provide(await createTestCommunity(server, { slug: 'testvillage' })),

  demoCommunity: async ({ server }, provide) => {
    await seedDatabase(server.context);
    const response = await server.anonymous.get('/communities/glenorrin').expect(200);
    await provide(response.body);
  },

  // Every test fails on a console warning, an uncaught error or a request to another host.
  browserProblems: [
    async ({ context, server }, provide) => {
      const problems: string[] = [];
      context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
      context.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text());
        if (isProblem) problems.push(message.text());
      });
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol.startsWith('http') && url.origin !== server.url) problems.push(`Request to ${url.href}`);
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
