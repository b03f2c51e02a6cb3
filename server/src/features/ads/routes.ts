import { defineRoute, type Route } from '../../http/route.ts';
import { adQuerySchema, currentAdSchema } from './schemas.ts';
import { getCurrentAd } from './service.ts';

export const adRoutes: Route[] = [
  defineRoute({
    operationId: 'getCurrentAd',
    summary: 'Returns a scheduled ad or the Pro promotion, and no ad for a Pro user',
    method: 'get',
    path: '/ads/current',
    access: 'guest',
    query: adQuerySchema,
    response: currentAdSchema,
    handleRequest: async (dependencies, { caller, query }) => ({
      ad: await getCurrentAd(dependencies, caller, query.language),
    }),
  }),
];
