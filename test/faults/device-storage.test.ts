import { open, readFile, writeFile } from 'node:fs/promises';
import { categoryEntity, transactionEntity } from '@all-one/domain/money';
import { deleteRecord } from '@all-one/sync';
import { StorageError } from '@all-one/sync/client';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { openDevice, setUpServer } from '../support/backend.ts';
import { insertUser } from '../support/insert-user.ts';
import { buildSpending } from '../support/money-records.ts';
import { openNodeSqliteStorage } from '../support/node-sqlite.ts';
import { commitTransactions } from '../support/sync-requests.ts';

const ALL_NOTES = ['Synced', 'Queued 1', 'Queued 2', 'Queued 3'];
const server = setUpServer();
let device;

const addSpending = (note) => device.transact(buildSpending(device.context, { note }));
const readNotes = async (reader = device) =>
  (await reader.readAll(transactionEntity)).map(({ note }) => note);
const getNotices = () => device.store.recovery.notices.getSnapshot();
const overwriteValue = (key, value) => device.storage.writeValues(new Map([[key, value]]));

async function findPageId({ name }) {
  const headers = (await device.storage.scanValues('header/')).map((json) => JSON.parse(json));
  return headers.find(({ entity }) => entity === name).pageId;
}

async function expectNotesAfterSync(expectedNotes) {
  await device.sync();
  expect(await readNotes()).toEqual(expectedNotes);
  expect(await readNotes(await openDevice(device.user))).toEqual(expectedNotes);
}

beforeEach(async () => {
  device = await openDevice(await insertUser(server));
  await addSpending(ALL_NOTES[0]);
  await device.sync();
  device.isOnline = false;
  for (const note of ALL_NOTES.slice(1)) await addSpending(note);
});

describe.each([
  ['truncated', '[{"'],
  ['of the wrong shape', '[7]'],
  ['missing', null],
])('a stored value that is %s', (_damage, value) => {
  test.each([
    ['a page header', async () => `header/${await findPageId(transactionEntity)}`],
    ['a page that the queue needs', async () => `page/${await findPageId(transactionEntity.parent)}`],
    ["the outbox's counter", () => 'outbox'],
    ['the metadata', () => 'metadata'],
  ])('in %s is reported and repaired, with the queue kept', async (_part, findKey) => {
    await overwriteValue(await findKey(), value);
    await device.restart();
    expect(getNotices()).toHaveLength(1);
    await expectNotesAfterSync(ALL_NOTES);
  });

  test('in a queued edit is reported as a loss, and the other edits are sent', async () => {
    await overwriteValue('queued/000000000003', value);
    await device.restart();
    expect(getNotices()).toEqual(['edits-lost']);
    await expectNotesAfterSync(['Synced', 'Queued 1', 'Queued 3']);
  });
});

describe('a damaged page that a query meets', () => {
  beforeEach(async () => {
    await overwriteValue(`page/${await findPageId(categoryEntity)}`, '[');
    await device.restart();
    await expect(device.readAll(categoryEntity)).rejects.toMatchObject({ name: 'DamagedStorageError' });
  });

  test('leaves the rest usable while the device is offline', async () => {
    expect(device.getStatus()).toMatchObject({ isDamaged: true, isInitialized: true });
    expect(await readNotes()).toEqual(ALL_NOTES);
  });

  test('is repaired once the server answers', async () => {
    device.isOnline = true;
    await device.store.syncNow();
    expect(getNotices()).toEqual(['storage-repaired']);
    expect(await device.readAll(categoryEntity)).toContainEqual(expect.objectContaining({ name: 'Food' }));
    await expectNotesAfterSync(ALL_NOTES);
  });
});

describe('a damaged SQLite file', () => {
  const SQLITE_PAGE_BYTES = 4096;

  async function overwriteFilePage(path, offset) {
    await using file = await open(path, 'r+');
    await file.write(Buffer.alloc(SQLITE_PAGE_BYTES, 0xff), {
      position: offset - (offset % SQLITE_PAGE_BYTES),
    });
  }

  test('keeps its queue where the damage is in the records', async () => {
    const longNote = 'x'.repeat(20_000);
    await device.sync();
    await addSpending(longNote);
    await device.sync();
    device.isOnline = false;
    await addSpending('Queued 4');
    await device.restart(async (path) => {
      const content = await readFile(path);
      const fullPage = longNote.slice(0, SQLITE_PAGE_BYTES - 4);
      for (let offset = 0; offset < content.length; offset += SQLITE_PAGE_BYTES)
        if (content.subarray(offset, offset + SQLITE_PAGE_BYTES).includes(fullPage))
          await overwriteFilePage(path, offset);
    });
    await expect(readNotes()).rejects.toBeInstanceOf(StorageError);
    await expectNotesAfterSync([...ALL_NOTES, longNote, 'Queued 4']);
  });

  test('that cannot be read at all is replaced, and the loss of its queue is reported', async () => {
    await device.restart((path) => overwriteFilePage(path, 0));
    expect(getNotices()).toEqual(['edits-lost']);
    await expectNotesAfterSync(['Synced']);
  });
});

test("a newer release's store is refused and left untouched", async () => {
  const [metadataJson] = await device.storage.readValues(['metadata']);
  await overwriteValue('metadata', JSON.stringify({ formatVersion: 1000 }));
  await expect(device.restart()).rejects.toThrow('format 1000');
  await device.reopen(async (path) => {
    const storage = await openNodeSqliteStorage(path);
    await storage.writeValues(new Map([['metadata', metadataJson]]));
    await storage.close();
  });
  expect([getNotices(), await readNotes()]).toEqual([[], ALL_NOTES]);
});

test("a phone restored from its own backup does not lose new edits as the old ones' retries", async () => {
  let backup;
  await device.sync();
  await device.restart(async (path) => (backup = await readFile(path)));
  await addSpending('After the backup');
  await device.sync();
  await device.restart((path) => writeFile(path, backup));
  await addSpending('After the restore');
  await expectNotesAfterSync([...ALL_NOTES, 'After the backup', 'After the restore']);
});

describe('full storage', () => {
  const failWrites = () =>
    vi.spyOn(device.storage, 'writeValues').mockRejectedValue(new StorageError('Disk full'));

  test('never shows an unsaved edit, even if reads then fail too', async () => {
    const [record] = await device.readAll(transactionEntity);
    failWrites().mockImplementation(() => {
      vi.spyOn(device.storage, 'readValues').mockRejectedValue(new StorageError('Disk failed'));
      return Promise.reject(new StorageError('Disk failed'));
    });
    await expect(device.transact(deleteRecord(transactionEntity, record))).rejects.toBeInstanceOf(
      StorageError,
    );
    expect(await readNotes()).toEqual(ALL_NOTES);
  });

  test('is reported while a download cannot be stored, which arrives once there is room', async () => {
    await commitTransactions(server, device.user, [
      [buildSpending(device.context, { note: 'From elsewhere' })],
    ]);
    const writeValues = failWrites();
    device.isOnline = true;
    await device.store.syncNow();
    expect(device.getStatus()).toMatchObject({ connection: 'storage-error', pendingCount: 3 });
    writeValues.mockRestore();
    await expectNotesAfterSync([...ALL_NOTES, 'From elsewhere']);
  });
});
