import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  detailEditSchema,
  detailParamsSchema,
  detailRevertSchema,
  revisionPageQuerySchema,
  revisionPageSchema,
  spotDetailListSchema,
  spotDetailSchema,
} from './schemas.ts';
import { editDetail, getRevisionPage, listDetails, revertDetail } from './service.ts';

export const detailRoutes: Route[] = [
  defineRoute({
    operationId: 'listDetails',
    summary: "Returns the current revision of each of a spot's details",
    method: 'get',
    path: '/spots/{id}/details',
    access: 'public',
    params: idParamsSchema,
    response: spotDetailListSchema,
    errors: { 404: ['spot_not_found'] },
    handleRequest: ({ database }, { params }) => listDetails(database, params.id),
  }),
  defineRoute({
    operationId: 'editDetail',
    summary: 'Stores a new revision of a detail',
    method: 'put',
    path: '/spots/{id}/details/{field}',
    access: 'user',
    params: detailParamsSchema,
    body: detailEditSchema,
    response: spotDetailSchema,
    errors: { 404: ['spot_not_found'], 409: ['revision_conflict'] },
    handleRequest: (dependencies, { caller, params: { id, field }, body }) =>
      editDetail(dependencies, { spotId: id, field }, caller.user.id, body),
  }),
  defineRoute({
    operationId: 'listDetailRevisions',
    summary: "Returns a page of a detail's history; only moderators see reverted revisions",
    method: 'get',
    path: '/spots/{id}/details/{field}/revisions',
    access: 'guest',
    params: detailParamsSchema,
    query: revisionPageQuerySchema,
    response: revisionPageSchema,
    errors: { 404: ['spot_not_found'] },
    handleRequest: ({ database }, { caller, params: { id, field }, query }) =>
      getRevisionPage(database, { spotId: id, field }, caller.user, query),
  }),
  defineRoute({
    operationId: 'revertDetail',
    summary: 'Stores the value of an earlier revision as a new revision',
    method: 'post',
    path: '/spots/{id}/details/{field}/reverts',
    access: 'moderator',
    params: detailParamsSchema,
    body: detailRevertSchema,
    response: spotDetailSchema,
    errors: { 404: ['spot_not_found'], 409: ['revision_conflict'] },
    handleRequest: (dependencies, { caller, params: { id, field }, body }) =>
      revertDetail(dependencies, { spotId: id, field }, caller.user.id, body),
  }),
];
