import { z } from 'zod';

import { defineRoute, type Route } from '../../http/route.ts';
import { sportSchema } from '../../http/schemas.ts';
import { followListSchema, followOptionsSchema, followParamsSchema } from './schemas.ts';
import { followSpot, listFollows, unfollowSpot } from './service.ts';

export const followRoutes: Route[] = [
  defineRoute({
    operationId: 'listFollows',
    summary: "Returns the caller's followed spots with their week and the best upcoming windows",
    method: 'get',
    path: '/follows',
    access: 'guest',
    query: z.object({ sport: sportSchema.default('windsurf') }),
    response: followListSchema,
    handleRequest: (dependencies, { caller, query }) =>
      listFollows(dependencies, caller, query.sport),
  }),
  defineRoute({
    operationId: 'followSpot',
    summary: 'Follows a spot or changes its alert grade',
    method: 'put',
    path: '/follows/{spotId}',
    access: 'guest',
    params: followParamsSchema,
    body: followOptionsSchema,
    errors: { 403: ['follow_limit_reached'] },
    handleRequest: ({ database }, { caller, params, body }) =>
      followSpot(database, caller, { ...params, ...body }),
  }),
  defineRoute({
    operationId: 'unfollowSpot',
    summary: 'Stops following a spot',
    method: 'delete',
    path: '/follows/{spotId}',
    access: 'guest',
    params: followParamsSchema,
    handleRequest: ({ database }, { caller, params }) =>
      unfollowSpot(database, caller, params.spotId),
  }),
];
