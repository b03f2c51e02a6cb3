const CONNECTION_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_WAIT_TIMEOUT',
  // The server has become read-only, as after a failover.
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_SERVER_SHUTDOWN',
  'POOL_ENQUEUELIMIT',
  'PROTOCOL_CONNECTION_LOST',
];

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

/** mysql2 sets `fatal` but no code on the error for a statement on a closed connection. */
function isFatalError(error: unknown): boolean {
  return error instanceof Error && 'fatal' in error && error.fatal === true;
}

/** The database is unreachable, stalled or overloaded, so a later attempt can succeed. */
export function isConnectionError(error: unknown): boolean {
  return isFatalError(error) || hasErrorCode(error, CONNECTION_ERROR_CODES);
}

export function isDeadlockError(error: unknown): boolean {
  return hasErrorCode(error, ['ER_LOCK_DEADLOCK']);
}

export function isDuplicateKeyError(error: unknown): boolean {
  return hasErrorCode(error, ['ER_DUP_ENTRY']);
}
