import { getOrInsert } from './collections.ts';
import type { RecordKey } from './record.ts';

function createMap<Value>(): Map<string, Value> {
  return new Map();
}

/** A map by record key. Nested maps are several times faster than hashing a joined key on each access. */
export class RecordMap<Value> {
  private readonly spaces = new Map<string, Map<string, Map<string, Value>>>();

  get({ spaceId, entity, id }: RecordKey): Value | undefined {
    return this.spaces.get(spaceId)?.get(entity)?.get(id);
  }

  set({ spaceId, entity, id }: RecordKey, value: Value): void {
    getOrInsert(getOrInsert(this.spaces, spaceId, createMap), entity, createMap).set(id, value);
  }

  delete({ spaceId, entity, id }: RecordKey): void {
    this.spaces.get(spaceId)?.get(entity)?.delete(id);
  }

  listValues(): Value[] {
    const values: Value[] = [];
    for (const tables of this.spaces.values())
      for (const table of tables.values()) table.forEach((value) => values.push(value));
    return values;
  }
}
