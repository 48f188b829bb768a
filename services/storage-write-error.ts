/** A write to the key-value store or the file store failed. Neither reports a cause; full storage is the usual one. */
export class StorageWriteError extends Error {
  constructor(target: string, cause: unknown) {
    super(`Write to ${target} failed`, { cause });
    this.name = "StorageWriteError";
  }
}

/** Runs `write` and rejects with a StorageWriteError that names `target` when it fails. */
export async function runStorageWrite<Result>(target: string, write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw new StorageWriteError(target, error);
  }
}
