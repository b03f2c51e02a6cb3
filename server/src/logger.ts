import { type DestinationStream, type Logger, pino } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  message: string;
  stackFrames?: string[];
  cause?: SerializedError;
}

const EMAIL_PATTERN = /[^\s'"<>]+@[^\s'"<>]+/g;

/**
 * Keeps only listed properties: database and SMTP errors also carry the statement with its values
 * or the recipients, and their messages can quote an e-mail address.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: 'Thrown value is no Error' };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.replaceAll(EMAIL_PATTERN, '[redacted]'),
    stackFrames: error.stack?.match(/(?<=^ +at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
