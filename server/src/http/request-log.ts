import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the operation, not the URL or headers, which hold positions, search text and tokens. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('finish', () => {
      const operationId: unknown = response.locals.operationId;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info(
        { method: request.method, operationId, status: response.statusCode, durationMs },
        'Request completed',
      );
    });
    next();
  };
}
