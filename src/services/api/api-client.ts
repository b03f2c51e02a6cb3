import createClient, { type Client } from 'openapi-fetch';

import { SECOND_MS } from '@/domain/time/time';

import { createNetworkError, createResponseError } from './api-error';
import type { components, paths } from './api-schema';

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  getDeviceId: () => string;
  /** Called when the server refuses the current session's token. */
  onUnauthorized: () => void;
  timeoutMs?: number;
}

export function createApiClient({
  baseUrl,
  getToken,
  getDeviceId,
  onUnauthorized,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  function getAuthorization(): string | undefined {
    const token = getToken();
    return token && `Bearer ${token}`;
  }

  const client = createClient<paths>({
    baseUrl,
    fetch: (request) =>
      fetch(request, { signal: AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]) }),
  });
  client.use({
    onRequest({ request }) {
      const authorization = getAuthorization();
      if (authorization) request.headers.set('Authorization', authorization);
      request.headers.set('X-Device-Id', getDeviceId());
    },
    onResponse({ request, response }) {
      // A late 401 for an earlier session's token must not end the current session.
      const hasCurrentToken = request.headers.get('Authorization') === getAuthorization();
      if (response.status === 401 && hasCurrentToken) onUnauthorized();
    },
  });
  return client;
}

interface ApiResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

/** Resolves to the body of a 2xx response. Every other outcome rejects with an ApiError. */
export async function unwrapResponse<Result extends ApiResult>(
  request: Promise<Result>,
): Promise<Extract<Result, { data: unknown }>['data']> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw createNetworkError(cause);
  });
  if (!response.ok) throw createResponseError(response.status, error);
  return data;
}
