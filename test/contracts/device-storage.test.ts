import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openIndexedDbStorage } from '@all-one/sync/client/web';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { openNodeSqliteStorage } from '../support/node-sqlite.ts';

describe.each([
  ['SQLite', (name) => openNodeSqliteStorage(join(tmpdir(), name))],
  ['IndexedDB', openIndexedDbStorage],
])('DeviceStorage: %s', (_adapter, openStorage) => {
  let name, storage;
  beforeEach(async () => {
    name = `all-one-${randomUUID()}`;
    storage = await openStorage(name);
  });
  afterEach(() => storage.destroy());

  const writeValues = (values) => storage.writeValues(new Map(Object.entries(values)));

  test('reads values in the order of the keys, with undefined for a missing one', async () => {
    await writeValues({ a: '1', b: '{"text":"千 \\" 🙂"}' });
    expect(await storage.readValues(['b', 'missing', 'a'])).toEqual(['{"text":"千 \\" 🙂"}', undefined, '1']);
  });

  test('scans one prefix in key order', async () => {
    await writeValues({ 'queued/2': 'second', 'queued/1': 'first', queue: 'other', 'r/1': 'other' });
    expect(await storage.scanValues('queued/')).toEqual(['first', 'second']);
  });

  test('null deletes a key', async () => {
    await writeValues({ a: '1' });
    await writeValues({ a: null });
    expect(await storage.readValues(['a'])).toEqual([undefined]);
  });

  test.each([
    { method: 'close', expected: '1' },
    { method: 'destroy', expected: undefined },
  ])('reopening after $method finds $expected', async ({ method, expected }) => {
    await writeValues({ a: '1' });
    await storage[method]();
    storage = await openStorage(name);
    expect(await storage.readValues(['a'])).toEqual([expected]);
  });
});
