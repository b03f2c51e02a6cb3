import { omitBy } from 'es-toolkit';
import { type RequestHandler, Router } from 'express';
import type { z } from 'zod';

import type { Dependencies } from '../dependencies.ts';
import { type Access, authorizeRequest, type CallerByAccess } from './caller.ts';
import { parseInput } from './problem.ts';
import { sendSerializedJson, SerializedJson } from './serialized-json.ts';

interface RouteInput<RouteAccess extends Access, Params, Query, Body> {
  caller: CallerByAccess[RouteAccess];
  clientAddress: string;
  params: Params;
  query: Query;
  body: Body;
}

interface RouteDefinition<RouteAccess extends Access, Params, Query, Body, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/spots/{id}`. */
  path: string;
  access: RouteAccess;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  response?: z.ZodType<Result>;
  /** Defaults to 200 with a `response` schema and to 204 without one. */
  status?: number;
  /** The route's own problem codes by status, for the OpenAPI file. */
  errors?: Record<number, string[]>;
  handleRequest(
    dependencies: Dependencies,
    input: NoInfer<RouteInput<RouteAccess, Params, Query, Body>>,
  ): Promise<NoInfer<Result | SerializedJson<Result>>>;
}

export type Route = RouteDefinition<Access, unknown, unknown, unknown, unknown>;

/** Declares a route once for access control, input validation, handler types and OpenAPI. */
export function defineRoute<RouteAccess extends Access, Params, Query, Body, Result = void>(
  route: RouteDefinition<RouteAccess, Params, Query, Body, Result>,
): Route {
  return route;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}

/** An empty parameter, as in `?country=&limit=`, counts as a missing one. */
function omitEmptyParameters(query: Record<string, unknown>): Record<string, unknown> {
  return omitBy(query, (value) => value === '');
}

function createRequestHandler(dependencies: Dependencies, route: Route): RequestHandler {
  return async (request, response) => {
    response.locals.operationId = route.operationId;
    const result = await route.handleRequest(dependencies, {
      caller: await authorizeRequest(dependencies, request, route.access),
      clientAddress: request.ip ?? '',
      params: route.params && parseInput(route.params, request.params, 'path'),
      query: route.query && parseInput(route.query, omitEmptyParameters(request.query), 'query'),
      body: route.body && parseInput(route.body, request.body ?? {}, 'body'),
    });
    response.status(getSuccessStatus(route));
    if (result instanceof SerializedJson) sendSerializedJson(request, response, result);
    else if (route.response) response.set('Cache-Control', 'no-store').json(result);
    else response.end();
  };
}

export function createRouter(dependencies: Dependencies, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, createRequestHandler(dependencies, route));
  }
  return router;
}
