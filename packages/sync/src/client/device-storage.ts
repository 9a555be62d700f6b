/** New values by key; null deletes the key. */
export type StorageWrites = Map<string, string | null>;

/** One user's durable key-value store on this device. */
export interface DeviceStorage {
  readValues(keys: readonly string[]): Promise<(string | undefined)[]>;
  /** Returns the values whose keys start with `prefix`, in key order. */
  scanValues(prefix: string): Promise<string[]>;
  /** Atomic, and durable once resolved. */
  writeValues(writes: StorageWrites): Promise<void>;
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
