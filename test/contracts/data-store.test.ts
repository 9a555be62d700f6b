import {
  budgetEntity,
  categoryEntity,
  categoryLimitEntity,
  setCategoryLimit,
  transactionEntity,
} from '@all-one/domain/money';
import { schema } from '@all-one/domain/schema';
import {
  createRecord,
  deleteRecord,
  editRecord,
  eraseRecord,
  linkRecord,
  MAX_OPERATIONS_PER_TRANSACTION,
  readRows,
  restoreRecord,
  selectAll,
  selectChildren,
  selectRange,
  TOMBSTONE_RETENTION_MS,
} from '@all-one/sync';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { openDevice, setUpServer } from '../support/backend.ts';
import { insertUser } from '../support/insert-user.ts';
import { createMemoryAccount } from '../support/memory-account.ts';
import { buildPounds, buildSpending, getPersonalBudget } from '../support/money-records.ts';

const server = setUpServer();

// `getReader` returns the store in which the outcome of the writes is checked.
const IMPLEMENTATIONS = {
  async 'in-memory store'() {
    let clockOffsetMs = 0;
    const { store, context } = await createMemoryAccount({ getTime: () => Date.now() + clockOffsetMs });
    return { store, context, getReader: async () => store, advanceClock: (ms) => (clockOffsetMs += ms) };
  },
  async 'client, offline'() {
    const device = await openDevice(await insertUser(server));
    device.isOnline = false;
    return {
      store: device.store,
      context: device.context,
      getReader: async () => device.store,
      advanceClock: (ms) => (device.clockOffsetMs += ms),
    };
  },
  async 'client and server, read on a second device'() {
    const device = await openDevice(await insertUser(server));
    const secondDevice = await openDevice(device.user);
    async function getReader() {
      await device.sync();
      await secondDevice.sync();
      expect(device.rejections).toEqual([]);
      return secondDevice.store;
    }
    return {
      store: device.store,
      context: device.context,
      getReader,
      advanceClock: (ms) => (secondDevice.clockOffsetMs += ms),
    };
  },
};

describe.each(Object.keys(IMPLEMENTATIONS))('DataStore: %s', (name) => {
  let store, context, getReader, advanceClock;
  beforeEach(async () => {
    ({ store, context, getReader, advanceClock } = await IMPLEMENTATIONS[name]());
  });

  const readQuery = async (query) => readRows(await getReader(), query);
  const readTransactions = () => readQuery(selectAll(transactionEntity));
  const readNotes = async () => (await readTransactions()).map(({ note }) => note);

  test('a scan gives the matching rows in id order', async () => {
    const [first, second, third] = ['2027-01-06', '2026-12-31', '2027-01-05'].map((date) =>
      buildSpending(context, { date }),
    );
    await store.transact([third, second, first]);
    const rows = await (
      await getReader()
    ).scanRows(selectRange(transactionEntity, 'date', { from: '2027-01-01' }));
    expect([...rows].map(({ id }) => id)).toEqual([first.id, third.id]);
  });

  test('a scan does not see an edit made while it is iterated', async () => {
    const spending = buildSpending(context, { note: 'Before' });
    await store.transact([spending]);
    const rows = await store.scanRows(selectAll(transactionEntity));
    await store.transact([editRecord(transactionEntity, spending, { note: 'After' })]);
    expect([...rows]).toMatchObject([{ note: 'Before' }]);
  });

  async function addSpending(fields, options) {
    const creation = buildSpending(context, fields, options);
    await store.transact([creation]);
    return creation;
  }

  async function addBudget() {
    const creation = createRecord(context, budgetEntity, { name: 'Household', currency: 'GBP' });
    await store.transact([creation]);
    return creation;
  }

  test('a created record has its defaults, owner and author', async () => {
    const { id, spaceId } = await addSpending();
    expect(await readTransactions()).toEqual([
      {
        ...transactionEntity.defaults,
        id,
        spaceId,
        parentId: 'default',
        ownerId: context.userId,
        addedBy: context.userId,
        kind: 'spending',
        amount: buildPounds(500),
        categoryId: null,
        date: '2027-01-05',
        note: '',
      },
    ]);
  });

  test('an edit changes only the fields that it names', async () => {
    const spending = await addSpending({ note: 'Lunch' });
    await store.transact([editRecord(transactionEntity, spending, { date: '2027-02-01' })]);
    expect(await readTransactions()).toMatchObject([{ note: 'Lunch', date: '2027-02-01' }]);
  });

  test('creating a live id changes nothing', async () => {
    await addSpending({ note: 'First' }, { id: 'fixed' });
    await addSpending({ note: 'Second' }, { id: 'fixed' });
    expect(await readNotes()).toEqual(['First']);
  });

  test('link sets a reference, which outlives its target', async () => {
    const spending = await addSpending();
    await store.transact([linkRecord(transactionEntity, spending, 'categoryId', 'food')]);
    await store.transact([deleteRecord(categoryEntity, { ...spending, id: 'food' })]);
    expect(await readTransactions()).toMatchObject([{ categoryId: 'food' }]);
  });

  test('deleting a parent deletes its descendants', async () => {
    const budget = getPersonalBudget(context);
    await addSpending();
    await store.transact(setCategoryLimit(context, { ...budget, id: 'food' }, '2027-01', buildPounds(100)));
    await store.transact([deleteRecord(budgetEntity, budget)]);
    expect(await readTransactions()).toEqual([]);
    expect(await readQuery(selectAll(categoryLimitEntity))).toEqual([]);
  });

  test('restoring a parent brings back only the children deleted with it', async () => {
    const budget = await addBudget();
    const earlierDeleted = await addSpending({ note: 'Earlier' }, { parent: budget });
    await addSpending({ note: 'With parent' }, { parent: budget });
    await store.transact([deleteRecord(transactionEntity, earlierDeleted)]);
    await store.transact([deleteRecord(budgetEntity, budget)]);
    await getReader();
    await store.transact([restoreRecord(budgetEntity, budget)]);
    expect(await readNotes()).toEqual(['With parent']);
  });

  test('a purged record cannot be restored', async () => {
    const spending = await addSpending();
    await store.transact([deleteRecord(transactionEntity, spending, { purge: true })]);
    await expect(store.transact([restoreRecord(transactionEntity, spending)])).rejects.toMatchObject({
      reason: 'not-found',
    });
  });

  test('a conditional delete applies only where its condition holds', async () => {
    const records = [await addSpending({ note: 'Keep' }), await addSpending({ note: 'Drop' })];
    await store.transact(
      records.map((record) => deleteRecord(transactionEntity, record, { condition: { note: 'Drop' } })),
    );
    expect(await readNotes()).toEqual(['Keep']);
  });

  test.each([
    { kind: "the user's create revives", automatic: undefined, expected: ['Again'] },
    { kind: 'an automatic create does not revive', automatic: true, expected: [] },
  ])('$kind a deleted id', async ({ automatic, expected }) => {
    await store.transact([deleteRecord(transactionEntity, await addSpending({}, { id: 'fixed' }))]);
    await addSpending({ note: 'Again' }, { id: 'fixed', automatic });
    expect(await readNotes()).toEqual(expected);
  });

  test('one transaction can delete a parent and create it again with its child', async () => {
    const budget = await addBudget();
    const spending = await addSpending({ note: 'Child' }, { parent: budget });
    await store.transact([deleteRecord(budgetEntity, budget), budget, spending]);
    expect(await readNotes()).toEqual(['Child']);
  });

  test('a transaction with one invalid operation applies none', async () => {
    const operations = [buildSpending(context), buildSpending(context, { amount: buildPounds(0) })];
    await expect(store.transact(operations)).rejects.toMatchObject({ reason: 'invalid' });
    expect(await readTransactions()).toEqual([]);
  });

  test.each([
    [
      'an edit of an unknown id',
      'not-found',
      () => [editRecord(transactionEntity, { ...getPersonalBudget(context), id: 'unknown' }, { note: 'x' })],
    ],
    [
      'a child without a parent',
      'not-found',
      () => [buildSpending(context, {}, { parent: { ...getPersonalBudget(context), id: 'unknown' } })],
    ],
    [
      "a write to a stranger's space",
      'forbidden',
      () => [buildSpending(context, {}, { parent: getPersonalBudget({ userId: 'stranger' }) })],
    ],
    ['a forged ownerId', 'invalid', () => [buildSpending(context, { ownerId: 'stranger' })]],
    ['text with a NUL', 'invalid', () => [buildSpending(context, { note: 'a\0b' })]],
    [
      'too many operations',
      'limit-exceeded',
      () => Array.from({ length: MAX_OPERATIONS_PER_TRANSACTION + 1 }, () => buildSpending(context)),
    ],
  ])('rejects %s as %s', async (_description, reason, buildOperations) => {
    await expect(store.transact(buildOperations())).rejects.toMatchObject({ reason });
  });

  test('a range query includes both bounds', async () => {
    for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) await addSpending({ date });
    const rows = await readQuery(
      selectRange(transactionEntity, 'date', { from: '2027-01-01', to: '2027-01-31' }),
    );
    expect(rows.map(({ date }) => date)).toEqual(['2027-01-01', '2027-01-31']);
  });

  test("a children query returns only that parent's", async () => {
    const budget = await addBudget();
    await addSpending({ note: 'Personal' });
    await addSpending({ note: 'Household' }, { parent: budget });
    expect(await readQuery(selectChildren(transactionEntity, budget))).toMatchObject([{ note: 'Household' }]);
  });

  test('a live query is notified once, and only of changes to its rows', async () => {
    const listener = vi.fn();
    store.query(selectRange(transactionEntity, 'date', { from: '2027-01-01' })).subscribe(listener);
    await addSpending({ date: '2026-06-01' });
    await addSpending({ date: '2027-06-01' });
    await getReader();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('unchanged rows keep their identity', async () => {
    await addSpending();
    const edited = await addSpending();
    const liveQuery = store.query(selectAll(transactionEntity));
    liveQuery.subscribe(() => {});
    const [unchangedRow] = liveQuery.getSnapshot();
    await store.transact([editRecord(transactionEntity, edited, { note: 'Edited' })]);
    await getReader();
    expect(liveQuery.getSnapshot()[0]).toBe(unchangedRow);
  });

  test('a deferred delete hides the record at once', async () => {
    await store.transactDeferred([deleteRecord(transactionEntity, await addSpending())]);
    expect(await readRows(store, selectAll(transactionEntity))).toEqual([]);
  });

  test.each([
    { action: 'cancel', expected: ['Lunch'] },
    { action: 'commit', expected: [] },
  ])('$action of a deferred delete leaves $expected', async ({ action, expected }) => {
    const deferred = await store.transactDeferred([
      deleteRecord(transactionEntity, await addSpending({ note: 'Lunch' })),
    ]);
    await deferred[action]();
    expect(await readNotes()).toEqual(expected);
  });

  test('a record added again during its deferred delete survives the commit', async () => {
    const deferred = await store.transactDeferred([
      deleteRecord(transactionEntity, await addSpending({}, { id: 'fixed' })),
    ]);
    await addSpending({ note: 'Again' }, { id: 'fixed' });
    await deferred.commit();
    expect(await readNotes()).toEqual(['Again']);
  });

  test('an edit of a record that a deferred transaction creates is kept', async () => {
    const creation = buildSpending(context, { note: 'Created' });
    const deferred = await store.transactDeferred([creation]);
    await store.transact([editRecord(transactionEntity, creation, { note: 'Edited' })]);
    await deferred.commit();
    expect(await readNotes()).toEqual(['Edited']);
  });

  test('an edit is not overwritten by the commit of an earlier deferred edit', async () => {
    const spending = await addSpending();
    const deferred = await store.transactDeferred([
      editRecord(transactionEntity, spending, { note: 'Earlier' }),
    ]);
    await store.transact([editRecord(transactionEntity, spending, { note: 'Later' })]);
    await deferred.commit();
    expect(await readNotes()).toEqual(['Later']);
  });

  test('two deferred edits of one field can both be cancelled', async () => {
    const spending = await addSpending({ note: 'Original' });
    const deferEdit = (note) => store.transactDeferred([editRecord(transactionEntity, spending, { note })]);
    for (const deferred of [await deferEdit('First'), await deferEdit('Second')]) await deferred.cancel();
    expect(await readNotes()).toEqual(['Original']);
  });

  test('a record restored during its deferred delete survives the commit', async () => {
    const spending = await addSpending({ note: 'Lunch' });
    const deferred = await store.transactDeferred([deleteRecord(transactionEntity, spending)]);
    await store.transact([restoreRecord(transactionEntity, spending)]);
    await deferred.commit();
    expect(await readNotes()).toEqual(['Lunch']);
  });

  describe('recently deleted', () => {
    async function readDeleted(entities = schema.entities) {
      const deletedQuery = (await getReader()).queryDeleted(entities);
      return vi.waitUntil(() => deletedQuery.getSnapshot(), { timeout: 60_000, interval: 5 });
    }

    const readDeletedNames = async () => (await readDeleted()).map(({ row }) => row.name ?? row.note);

    async function addDeletedSpending(note, options) {
      const spending = await addSpending({ note }, options);
      await store.transact([deleteRecord(transactionEntity, spending)]);
      return spending;
    }

    test('has the entity, content and deletion time of a deleted record', async () => {
      const startTime = Date.now();
      await addDeletedSpending('Lunch');
      expect(await readDeleted()).toEqual([
        {
          entity: transactionEntity,
          row: expect.objectContaining({ note: 'Lunch' }),
          deletedAt: expect.toSatisfy((time) => time >= startTime && time <= Date.now()),
        },
      ]);
    });

    test('has only the entities that were asked for', async () => {
      await addDeletedSpending('Lunch');
      expect(await readDeleted([budgetEntity])).toEqual([]);
    });

    test('has a deleted parent and none of its children', async () => {
      const budget = await addBudget();
      await addSpending({ note: 'With parent' }, { parent: budget });
      await addDeletedSpending('Earlier', { parent: budget });
      await store.transact([deleteRecord(budgetEntity, budget)]);
      expect(await readDeletedNames()).toEqual(['Household']);
    });

    test('has a child that was deleted earlier again once its parent is restored', async () => {
      const budget = await addBudget();
      await addDeletedSpending('Earlier', { parent: budget });
      await store.transact([deleteRecord(budgetEntity, budget)]);
      await store.transact([restoreRecord(budgetEntity, budget)]);
      expect(await readDeletedNames()).toEqual(['Earlier']);
    });

    test.each([
      { age: 'under 30 days', elapsedMs: TOMBSTONE_RETENTION_MS - 3_600_000, expected: ['Lunch'] },
      { age: 'over 30 days', elapsedMs: TOMBSTONE_RETENTION_MS + 3_600_000, expected: [] },
    ])('is $expected after $age', async ({ elapsedMs, expected }) => {
      await addDeletedSpending('Lunch');
      advanceClock(elapsedMs);
      expect(await readDeletedNames()).toEqual(expected);
    });

    test('notifies its subscriber of a delete', async () => {
      const deletedQuery = store.queryDeleted([transactionEntity]);
      const observedCounts = [];
      deletedQuery.subscribe(() => observedCounts.push(deletedQuery.getSnapshot().length));
      await addDeletedSpending('Lunch');
      expect(observedCounts).toContain(1);
    });

    test('loses a record that is erased', async () => {
      await store.transact([eraseRecord(transactionEntity, await addDeletedSpending('Lunch'))]);
      expect(await readDeleted()).toEqual([]);
    });

    test.each([
      ['erased', (budget) => [deleteRecord(budgetEntity, budget), eraseRecord(budgetEntity, budget)]],
      ['purged', (budget) => [deleteRecord(budgetEntity, budget, { purge: true })]],
    ])('loses every descendant of a parent that is %s', async (_verb, buildOperations) => {
      const budget = await addBudget();
      await addSpending({ note: 'With parent' }, { parent: budget });
      await addDeletedSpending('Earlier', { parent: budget });
      await store.transact(buildOperations(budget));
      // Creating the parent again would make any child that kept its content restorable.
      await store.transact([budget]);
      expect(await readDeleted()).toEqual([]);
    });

    test('an erase spares a live record', async () => {
      await store.transact([eraseRecord(transactionEntity, await addSpending({ note: 'Lunch' }))]);
      expect(await readNotes()).toEqual(['Lunch']);
    });
  });
});
