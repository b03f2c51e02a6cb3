import { z } from 'zod';

const problemSchema = z.object({
  code: z.string(),
  detail: z.string().optional(),
});
type Problem = z.infer<typeof problemSchema>;

const NO_RESPONSE_STATUS = 0;

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The HTTP status, or 0 when no complete response arrived. */
  readonly status: number;
  /** The server's stable error code, `network_error` or `unexpected_response`. */
  readonly code: string;

  constructor(status: number, problem: Problem, options?: ErrorOptions) {
    super(problem.detail ?? `Request failed: status=${status}, code=${problem.code}`, options);
    this.status = status;
    this.code = problem.code;
  }
}

/** `body` holds RFC 9457 problem details, unless a proxy answered instead of the server. */
export function createResponseError(status: number, body: unknown): ApiError {
  return new ApiError(
    status,
    problemSchema.safeParse(body).data ?? { code: 'unexpected_response' },
  );
}

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError(NO_RESPONSE_STATUS, { code: 'network_error' }, { cause });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.status === NO_RESPONSE_STATUS;
}

export function isRateLimitError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 429;
}

export function isServerError(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 500;
}
