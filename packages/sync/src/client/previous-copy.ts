import { type } from 'arktype';
import { groupBy, splitIntoChunks } from '../collections.ts';
import { isLive, type StoredRecord } from '../record.ts';
import type { DeviceStorage, StorageWrites } from './device-storage.ts';
import { salvageValues } from './stored-values.ts';

// What the device had when it found the server restored, kept until the user saves or discards it.

const CHUNK_PREFIX = 'previous/';
const RECORDS_PER_CHUNK = 256;

const chunkType = type({ key: 'string', replacedAt: 'string', records: 'object[]' });

function readChunks(storage: DeviceStorage): Promise<(typeof chunkType.infer)[]> {
  return salvageValues(storage, CHUNK_PREFIX, chunkType.allows);
}

export function encodePreviousCopy(records: readonly StoredRecord[], now: Date): StorageWrites {
  const replacedAt = now.toISOString();
  const liveRecords = records
    .filter(isLive)
    .map(({ entity, spaceId, id, parentId, fields }) => ({ entity, spaceId, id, parentId, fields }));
  return new Map(
    splitIntoChunks(liveRecords, RECORDS_PER_CHUNK).map((chunkRecords, index) => {
      const key = `${CHUNK_PREFIX}${replacedAt}/${String(index).padStart(6, '0')}`;
      return [key, JSON.stringify({ key, replacedAt, records: chunkRecords })];
    }),
  );
}

/** Adds the stored copies to `writes`, for a store that is being rebuilt. */
export async function keepPreviousCopies(storage: DeviceStorage, writes: StorageWrites): Promise<void> {
  for (const chunk of await readChunks(storage)) writes.set(chunk.key, JSON.stringify(chunk));
}

export async function deletePreviousCopies(storage: DeviceStorage, writes: StorageWrites): Promise<void> {
  for (const { key } of await readChunks(storage)) writes.set(key, null);
}

export async function formatPreviousCopies(storage: DeviceStorage): Promise<string> {
  const copies = [...groupBy(await readChunks(storage), (chunk) => chunk.replacedAt)].map(
    ([replacedAt, chunks]) => ({ replacedAt, records: chunks.flatMap((chunk) => chunk.records) }),
  );
  return JSON.stringify({ format: 'all-one-device-copy', version: 1, copies }, null, 1);
}
