import { defineRoute, type Route } from '../../http/route.ts';
import { recommendationListSchema, recommendationQuerySchema } from './schemas.ts';
import { listRecommendations, MAX_RECOMMENDATION_COUNT } from './service.ts';

export const recommendationRoutes: Route[] = [
  defineRoute({
    operationId: 'listRecommendations',
    summary: `Ranks up to ${MAX_RECOMMENDATION_COUNT} spots of an area by window score and tide fit`,
    method: 'get',
    path: '/recommendations',
    access: 'public',
    query: recommendationQuerySchema,
    response: recommendationListSchema,
    handleRequest: (dependencies, { query }) => listRecommendations(dependencies, query),
  }),
];
