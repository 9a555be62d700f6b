/** New values by key; null deletes the key. */
export type StorageWrites = Map<string, string | null>;

/** One user's durable key-value store on this device. It fails with a `StorageError`. */
export interface DeviceStorage {
  readValues(keys: readonly string[]): Promise<(string | undefined)[]>;
  /** Returns the values whose keys start with `prefix`, in key order. */
  scanValues(prefix: string): Promise<string[]>;
  /** Atomic, and durable once resolved. */
  writeValues(writes: StorageWrites): Promise<void>;
  /** Makes `writes` the whole content. It works even where damage makes every other call fail. */
  replaceValues(writes: StorageWrites): Promise<void>;
  close(): Promise<void>;
  /** Closes the store and deletes it. */
  destroy(): Promise<void>;
}

/** The device store could not be read or written, for example because the disk is full. */
export class StorageError extends Error {
  constructor(message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'StorageError';
  }
}

/** What the device store holds is not what was written to it. A retry cannot succeed. */
export class DamagedStorageError extends StorageError {
  constructor(message: string, cause?: unknown) {
    super(message, cause);
    this.name = 'DamagedStorageError';
  }
}

/** Makes `storage` fail with a `StorageError`, or a `DamagedStorageError` where `isDamage` holds. */
export function convertStorageErrors(
  storage: DeviceStorage,
  isDamage: (error: unknown) => boolean,
): DeviceStorage {
  function throwStorageError(error: unknown): never {
    throw isDamage(error)
      ? new DamagedStorageError('Device store is damaged', error)
      : new StorageError('Device store could not be read or written', error);
  }

  return {
    ...storage,
    readValues: (keys) => storage.readValues(keys).catch(throwStorageError),
    scanValues: (prefix) => storage.scanValues(prefix).catch(throwStorageError),
    writeValues: (writes) => storage.writeValues(writes).catch(throwStorageError),
    replaceValues: (writes) => storage.replaceValues(writes).catch(throwStorageError),
  };
}
