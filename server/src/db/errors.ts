const CONNECTION_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
  'ER_CON_COUNT_ERROR',
  'ER_SERVER_SHUTDOWN',
  'PROTOCOL_CONNECTION_LOST',
];

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, CONNECTION_ERROR_CODES);
}

export function isDeadlockError(error: unknown): boolean {
  return hasErrorCode(error, ['ER_LOCK_DEADLOCK']);
}

export function isDuplicateKeyError(error: unknown): boolean {
  return hasErrorCode(error, ['ER_DUP_ENTRY']);
}
