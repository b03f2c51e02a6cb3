import { STATUS_CODES } from 'node:http';

import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { isConnectionError } from '../db/errors.ts';
import { createValidationError, type Problem, ProblemError } from './problem.ts';

export const BODY_LIMIT_BYTES = 32 * 1024;

/** The errors that Express and its body parser raise for a malformed request. */
const requestErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  message: z.string(),
});

function convertToProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isConnectionError(error)) {
    return new ProblemError(503, 'service_unavailable', 'The database is unreachable', {
      retryAfterSeconds: 5,
    });
  }
  const requestError = requestErrorSchema.safeParse(error).data;
  if (!requestError) return new ProblemError(500, 'internal_error', 'Unexpected server error');
  if (requestError.type === 'entity.too.large') {
    return new ProblemError(413, 'body_too_large', `body exceeds ${BODY_LIMIT_BYTES} bytes`);
  }
  if (requestError.type === 'entity.parse.failed') {
    return createValidationError([{ field: 'body', message: 'Expected a JSON object' }]);
  }
  return new ProblemError(requestError.status, 'invalid_request', requestError.message);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, code, message, options } = convertToProblemError(error);
    if (status >= 500) logger.error({ err: error, method: request.method }, 'Request failed');
    if (options.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(options.retryAfterSeconds));
    }
    const problem: Problem = {
      title: STATUS_CODES[status] ?? 'Error',
      status,
      code,
      detail: message,
      errors: options.errors,
    };
    response.status(status).type('application/problem+json').json(problem);
  };
}
