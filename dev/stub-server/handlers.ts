import type { Request } from 'express';

import type { operations } from '@/services/api/api-schema';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

type OperationId = keyof operations;
type Responses<Id extends OperationId> = operations[Id]['responses'];
type Parameters<Id extends OperationId> = operations[Id]['parameters'];

export interface StubRequest<Id extends OperationId> extends Pick<Request, 'headers'> {
  params: Parameters<Id>['path'];
  /** Query values are not converted, so numbers arrive as text. */
  query: Partial<Record<keyof NonNullable<Parameters<Id>['query']>, string>>;
  body: JsonContent<operations[Id]['requestBody']>;
}

/**
 * A handler per operation id of the OpenAPI file, which also gives each one its method, path and
 * success status. A handler returns the response body or throws a StubError.
 */
export type StubHandlers = {
  [Id in OperationId]?: (
    request: StubRequest<Id>,
  ) => JsonContent<Responses<Id>[Extract<keyof Responses<Id>, 200 | 201 | 202 | 204>]>;
};

export interface FeatureStub<State> {
  /** Tests read and change its members in place. */
  state: State;
  handlers: StubHandlers;
}
