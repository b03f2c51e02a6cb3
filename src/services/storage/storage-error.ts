export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(key: string, cause: unknown) {
    super(`Could not write storage key "${key}"`, { cause });
  }
}
