import type { TFunction } from 'i18next';

import { ApiError, isNetworkError, isServerError } from './api/api-error';
import { StorageError } from './storage/storage-error';

const TEXT_KEYS_BY_STATUS = new Map([
  [400, 'errors.invalid' as const],
  [401, 'errors.unauthorized' as const],
  [403, 'errors.forbidden' as const],
  [404, 'errors.notFound' as const],
  [409, 'errors.conflict' as const],
  [413, 'errors.tooLarge' as const],
  [422, 'errors.invalid' as const],
  [429, 'errors.rateLimited' as const],
]);

/** Returns what to tell the user. A screen checks the error codes that it knows before this. */
export function getErrorText(error: unknown, t: TFunction): string {
  if (error instanceof StorageError) return t('errors.storage');
  if (isNetworkError(error)) return t('errors.network');
  if (isServerError(error)) return t('errors.server');
  const textKey = error instanceof ApiError ? TEXT_KEYS_BY_STATUS.get(error.status) : undefined;
  return t(textKey ?? 'errors.unknown');
}
