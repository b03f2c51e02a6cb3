/**
 * Rejects with the code ETIMEDOUT after `timeoutMs`. It runs twice per statement, where p-timeout
 * is too slow because it captures a stack in every call.
 */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  message: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(Object.assign(new Error(`${message}: timeoutMs=${timeoutMs}`), { code: 'ETIMEDOUT' }));
    }, timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
