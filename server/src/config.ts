import { existsSync } from 'node:fs';

import { attempt, pickBy } from 'es-toolkit';
import { z } from 'zod';

import { receiptConfigSchema } from './clients/receipts/receipt-config.ts';
import { resolveInvocationPath } from './invocation-path.ts';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

/** mysql2 percent-decodes the parts of the URL, and its errors do not name the variable. */
function isDecodableUrl(url: string): boolean {
  const [error] = attempt(() => decodeURIComponent(new URL(url).href));
  return error === null;
}

/** The environment variables of the production server; docs/deployment.md describes them. */
export const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^mysql:\/\/.+\/[^/]+$/, 'Expected mysql://user:password@host:port/database')
    .refine(isDecodableUrl, 'Expected a valid URL; percent-encode # % / ? in the password'),
  SESSION_SECRET: z.string().min(32),
  WEATHER_API_URL: httpUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().optional(),
  APPLE_CLIENT_IDS: listSchema,
  GOOGLE_CLIENT_IDS: listSchema,
  ...receiptConfigSchema.shape,
  AI_API_URL: httpUrlSchema.optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_REASONING_EFFORT: z.string().optional(),
  TERRAIN_DATA_DIRECTORY: z
    .string()
    .transform(resolveInvocationPath)
    .refine(existsSync, 'Directory does not exist')
    .optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  CORS_ORIGINS: listSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** The variables that do not configure a client for which the dev entry has a stand-in. */
export const commonConfigSchema = configSchema.omit({
  WEATHER_API_URL: true,
  SMTP_URL: true,
  MAIL_FROM: true,
  APPLE_CLIENT_IDS: true,
  GOOGLE_CLIENT_IDS: true,
  STORE_APP_ID: true,
  PRO_PRODUCT_ID: true,
  APPLE_ROOT_CERTIFICATE_FILE: true,
  APPLE_ACCEPT_SANDBOX: true,
  GOOGLE_PLAY_PUBLIC_KEY: true,
});
export type Config = z.infer<typeof commonConfigSchema>;

/** An empty variable counts as unset. The error names each invalid variable but not its value. */
export function parseConfig<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(pickBy(environment, Boolean), {
    error: (issue) => (issue.input === undefined ? 'Required but not set' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}
