import { z } from 'zod';

import { selectRow } from '../../db/database.ts';
import { defineRoute, type Route } from '../../http/route.ts';

export const healthRoutes: Route[] = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Succeeds when the database answers',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handleRequest({ database }) {
      await selectRow(database, 'SELECT 1');
      return { status: 'ok' as const };
    },
  }),
];
