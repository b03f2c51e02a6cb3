import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.ts';
import { MINUTE_MS } from './domain/time.ts';
import { BODY_LIMIT_BYTES, createErrorHandler } from './http/error-handler.ts';
import { ProblemError } from './http/problem.ts';
import { createRequestLogger } from './http/request-log.ts';
import { createRouter } from './http/route.ts';
import { routes } from './routes.ts';

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  // Only pre-serialised responses are cacheable, and they carry their own ETag.
  app.set('etag', false);

  app.use(createRequestLogger(logger), helmet());
  if (config.CORS_ORIGINS.length > 0) {
    const origin = config.CORS_ORIGINS.includes('*') ? '*' : config.CORS_ORIGINS;
    app.use(cors({ origin, exposedHeaders: ['Retry-After'], maxAge: 600 }));
  }
  app.use(
    rateLimit({
      windowMs: MINUTE_MS,
      limit: config.RATE_LIMIT_PER_MINUTE,
      standardHeaders: true,
      legacyHeaders: false,
      handler: (_request, _response, next) => {
        const detail = `More than ${config.RATE_LIMIT_PER_MINUTE} requests per minute`;
        next(new ProblemError(429, 'rate_limited', detail));
      },
    }),
  );
  // Every body is JSON. One with another Content-Type would otherwise be ignored without an error.
  app.use(compression(), express.json({ limit: BODY_LIMIT_BYTES, type: () => true }));

  app.use(createRouter(dependencies, routes));
  app.use((request) => {
    throw new ProblemError(404, 'route_not_found', `No route for ${request.method} on this path`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
