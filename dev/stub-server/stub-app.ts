import { readFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import cors from 'cors';
import express, { type ErrorRequestHandler, type Express, type Request } from 'express';

import type { ApiSchemas } from '@/services/api/api-client';

import { StubError, type StubSwitches } from './core';
import type { StubHandlers } from './handlers';

const OPENAPI_PATH = path.join(__dirname, '../../server/openapi.json');

const REFUSAL_CODES: Record<number, string> = {
  401: 'unauthenticated',
  429: 'rate_limited',
  503: 'service_unavailable',
};

interface Operation {
  operationId: keyof StubHandlers;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  apiPath: string;
  successStatus: number;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Pick<Operation, 'operationId'> & { responses: object }>>;
}

export function readOperations(): Operation[] {
  const { paths } = JSON.parse(readFileSync(OPENAPI_PATH, 'utf8')) as OpenApiDocument;
  return Object.entries(paths).flatMap(([apiPath, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, { operationId, responses }]) => ({
      operationId,
      method: method as Operation['method'],
      apiPath,
      successStatus: Number(Object.keys(responses).find((status) => status.startsWith('2'))),
    })),
  );
}

const sendProblem: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof StubError)) {
    next(error);
    return;
  }
  const { status, code, message: detail } = error;
  const problem: ApiSchemas['Problem'] = {
    title: STATUS_CODES[status] ?? '',
    status,
    code,
    detail,
  };
  response.status(status).type('application/problem+json').json(problem);
};

export function createStubApp(switches: StubSwitches, handlers: StubHandlers): Express {
  const app = express().use(cors(), express.json());
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.patch('/switches', (request, response) =>
    response.json(Object.assign(switches, request.body)),
  );

  for (const { operationId, method, apiPath, successStatus } of readOperations()) {
    const expressPath = apiPath.replaceAll('{', ':').replaceAll('}', '');
    const handler = handlers[operationId] as ((request: Request) => unknown) | undefined;
    app[method](expressPath, async (request, response) => {
      const { latencyMs, refusalStatus } = switches;
      await setTimeout(latencyMs, undefined, { ref: false });
      if (refusalStatus)
        throw new StubError(refusalStatus, REFUSAL_CODES[refusalStatus] ?? 'internal_error');
      if (!handler) throw new StubError(404, 'route_not_found');
      response.status(successStatus).json(handler(request));
    });
  }
  return app.use(sendProblem);
}
