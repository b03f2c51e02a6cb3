import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { mapValues } from 'es-toolkit';

import { clientFrameSchema, serverEventSchema } from '../realtime/schemas.ts';
import type { Access } from './caller.ts';
import { problemSchema } from './problem.ts';
import { getSuccessStatus, type Route } from './route.ts';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

const SECURITY_BY_ACCESS: Record<Access, RouteConfig['security']> = {
  public: [],
  guest: [{ sessionToken: [] }, { deviceId: [] }, {}],
  user: [{ sessionToken: [] }],
  moderator: [{ sessionToken: [] }],
};

const COMMON_ERRORS_DESCRIPTION =
  '400 invalid_request, 401 unauthenticated, 403 moderator_required, 404 spot_not_found, ' +
  '413 body_too_large, 429 rate_limited, 500 internal_error, 503 service_unavailable';

function describeProblem(description: string): ResponseConfig {
  return { description, content: { 'application/problem+json': { schema: problemSchema } } };
}

function describeRoute(route: Route): RouteConfig {
  const { operationId, summary, method, path, params, query, body, response } = route;
  return {
    operationId,
    summary,
    method,
    path,
    security: SECURITY_BY_ACCESS[route.access],
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        content: response && { 'application/json': { schema: response } },
      },
      ...mapValues(route.errors ?? {}, (codes) => describeProblem(codes.join(', '))),
      default: describeProblem(COMMON_ERRORS_DESCRIPTION),
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): OpenApiDocument {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  registry.registerComponent('securitySchemes', 'deviceId', {
    type: 'apiKey',
    in: 'header',
    name: 'X-Device-Id',
    description: 'Random UUID that identifies a guest.',
  });
  for (const route of routes) registry.registerPath(describeRoute(route));

  const definitions = [...registry.definitions, clientFrameSchema, serverEventSchema];
  return new OpenApiGeneratorV31(definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Whitecap API',
      version: '1.0.0',
      description:
        'Speeds are knots, temperatures °C and times UTC. The WebSocket at /events receives ' +
        'ClientFrame and sends ServerEvent objects as JSON text.',
    },
  });
}
