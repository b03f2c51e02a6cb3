import { z } from 'zod';

const fieldErrorSchema = z.object({ field: z.string(), message: z.string() });
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string().meta({ description: 'Stable identifier of the error.' }),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details.' });
export type Problem = z.infer<typeof problemSchema>;

interface ProblemOptions {
  errors?: FieldError[];
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An error that the client receives as problem details. `detail` is sent and may be logged. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly options: ProblemOptions = {},
  ) {
    super(detail, { cause: options.cause });
  }
}

export function createValidationError(errors: FieldError[]): ProblemError {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new ProblemError(400, 'invalid_request', detail, { errors });
}

/** `sourceName` names the input in an error that concerns no single field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  sourceName: string,
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw createValidationError(
    result.error.issues.map((issue) => ({
      field: issue.path.join('.') || sourceName,
      message: issue.message,
    })),
  );
}
