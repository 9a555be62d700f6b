import { StorageError } from '@all-one/sync/client';

/** A device's disk. It outlives the app's processes, and fails on request. */
export class SimulatedDisk {
  values = new Map();
  /** The ids of the transactions that have ever been stored, by the prefix of their keys. */
  storedIds = { queued: new Set(), deferred: new Set() };
  /** Each write takes the first: undefined, "full", "crash-before" or "crash-after". */
  writeFaults = [];

  /** Returns one process's `DeviceStorage`. After a crash, every call on it fails. */
  openStorage() {
    const assertRunning = () => {
      if (storage.hasCrashed) throw new StorageError('Simulated crash');
    };
    const commitWrites = async (writes, keptValues) => {
      assertRunning();
      const fault = this.writeFaults.shift();
      if (fault === 'full') throw new StorageError('Simulated full disk');
      if (fault !== 'crash-before') this.#applyWrites(writes, keptValues);
      storage.hasCrashed = fault !== undefined;
      assertRunning();
    };
    const storage = {
      hasCrashed: false,
      readValues: async (keys) => {
        assertRunning();
        return keys.map((key) => this.values.get(key));
      },
      scanValues: (prefix) => storage.readValues(this.listKeys(prefix)),
      writeValues: (writes) => commitWrites(writes, this.values),
      replaceValues: (writes) => commitWrites(writes, new Map()),
    };
    return storage;
  }

  listKeys(prefix) {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix)).sort();
  }

  #applyWrites(writes, keptValues) {
    this.values = keptValues;
    for (const [key, value] of writes) {
      if (value === null) {
        this.values.delete(key);
      } else {
        this.values.set(key, value);
        this.storedIds[key.split('/')[0]]?.add(JSON.parse(value).id);
      }
    }
  }
}
