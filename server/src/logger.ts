import { type DestinationStream, type Logger, pino } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  message: string;
  stackFrames?: string[];
  cause?: SerializedError;
}

const EMAIL_PATTERN = /[^\s'"<>]+@[^\s'"<>]+/g;

/** An AggregateError has no message of its own, so its first error serves as the cause. */
function getCause(error: Error): unknown {
  return error instanceof AggregateError ? error.errors[0] : error.cause;
}

/**
 * Keeps only listed properties: database and SMTP errors also carry the statement with its values
 * or the recipients, and their messages can quote an e-mail address.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: 'Thrown value is no Error' };
  const cause = getCause(error);
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.replaceAll(EMAIL_PATTERN, '[redacted]'),
    stackFrames: error.stack?.match(/(?<=^ +at ).+/gm) ?? undefined,
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
