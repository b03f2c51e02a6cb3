import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  newRatingSchema,
  ratingListQuerySchema,
  ratingListSchema,
  windowRatingSchema,
} from './schemas.ts';
import { listRatings, rateWindow } from './service.ts';

export const ratingRoutes: Route[] = [
  defineRoute({
    operationId: 'listRatings',
    summary: "Returns the windows that ended in the last 3 days, with the caller's ratings",
    method: 'get',
    path: '/spots/{id}/ratings',
    access: 'guest',
    params: idParamsSchema,
    query: ratingListQuerySchema,
    response: ratingListSchema,
    handleRequest: (dependencies, { caller, params, query }) =>
      listRatings(dependencies, params.id, caller.user?.id ?? null, query.sport),
  }),
  defineRoute({
    operationId: 'rateWindow',
    summary: "Rates a window that has ended, replacing the user's previous rating of it",
    method: 'put',
    path: '/spots/{id}/ratings',
    access: 'user',
    params: idParamsSchema,
    body: newRatingSchema,
    response: windowRatingSchema,
    errors: { 404: ['window_not_found'], 422: ['window_not_ended'] },
    handleRequest: (dependencies, { caller, params, body }) =>
      rateWindow(dependencies, params.id, caller.user.id, body),
  }),
];
