import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { activateSpot } from './activation.ts';
import { requireSpot } from './queries.ts';
import { spotListSchema, spotSchema, spotSearchSchema } from './schemas.ts';
import { getSearchResponse } from './search-response.ts';

export const spotRoutes: Route[] = [
  defineRoute({
    operationId: 'searchSpots',
    summary: 'Searches the catalogue by text, country, status and map bounds',
    method: 'get',
    path: '/spots',
    access: 'public',
    query: spotSearchSchema,
    response: spotListSchema,
    handleRequest: (dependencies, { query }) => getSearchResponse(dependencies, query),
  }),
  defineRoute({
    operationId: 'getSpot',
    summary: 'Returns one spot',
    method: 'get',
    path: '/spots/{id}',
    access: 'public',
    params: idParamsSchema,
    response: spotSchema,
    errors: { 404: ['spot_not_found'] },
    handleRequest: ({ database }, { params }) => requireSpot(database, params.id),
  }),
  defineRoute({
    operationId: 'activateSpot',
    summary: 'Starts forecasting for a catalogue spot; an active spot is returned unchanged',
    method: 'post',
    path: '/spots/{id}/activation',
    access: 'user',
    params: idParamsSchema,
    response: spotSchema,
    errors: { 404: ['spot_not_found'] },
    handleRequest: (dependencies, { params, caller }) =>
      activateSpot(dependencies, params.id, caller.user.id),
  }),
];
