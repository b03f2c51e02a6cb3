import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  newReportSchema,
  reportPageQuerySchema,
  reportPageSchema,
  windReportSchema,
} from './schemas.ts';
import { getReportPage, submitReport } from './service.ts';

export const reportRoutes: Route[] = [
  defineRoute({
    operationId: 'listReports',
    summary: "Returns a page of a spot's wind reports",
    method: 'get',
    path: '/spots/{id}/reports',
    access: 'guest',
    params: idParamsSchema,
    query: reportPageQuerySchema,
    response: reportPageSchema,
    handleRequest: (dependencies, { caller, params, query }) =>
      getReportPage(dependencies, params.id, caller.user?.id ?? null, query),
  }),
  defineRoute({
    operationId: 'submitReport',
    summary: "Stores a wind report, at most 10 per user, spot and day in the spot's time zone",
    method: 'post',
    path: '/spots/{id}/reports',
    access: 'user',
    params: idParamsSchema,
    body: newReportSchema,
    response: windReportSchema,
    status: 201,
    errors: {
      409: ['report_id_conflict'],
      422: ['report_too_old', 'report_in_future'],
      429: ['report_limit_reached'],
    },
    handleRequest: (dependencies, { caller, params, body }) =>
      submitReport(dependencies, params.id, caller.user.id, body),
  }),
];
