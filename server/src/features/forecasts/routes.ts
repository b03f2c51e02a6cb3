import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getForecastResponse } from './forecast-response.ts';
import { forecastQuerySchema, spotForecastSchema } from './schemas.ts';

export const forecastRoutes: Route[] = [
  defineRoute({
    operationId: 'getForecast',
    summary: "Returns a spot's forecast for seven local days",
    method: 'get',
    path: '/spots/{id}/forecast',
    access: 'public',
    params: idParamsSchema,
    query: forecastQuerySchema,
    response: spotForecastSchema,
    errors: { 404: ['spot_not_found'] },
    handleRequest: (dependencies, { params, query }) =>
      getForecastResponse(dependencies, { spotId: params.id, ...query }),
  }),
];
