import { z } from 'zod/v3';

import { defineRoute } from './route';

export const healthRoute = defineRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the server can read its database',
  access: 'public',
  response: z.object({ status: z.string() }),
  handleRequest: ({ context }) => {
    context.database.hasRow('SELECT 1 FROM communities LIMIT 1');
    return { status: 'ok' };
  },
});
