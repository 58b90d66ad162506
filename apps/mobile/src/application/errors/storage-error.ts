/** A read of the journal failed, or the database could not be opened. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super('Database read failed', { cause });
    this.name = 'StorageError';
  }
}
