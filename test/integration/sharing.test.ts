import { budgetEntity, transactionEntity } from '@all-one/domain/money';
import {
  acceptFriendRequest,
  addMember,
  friendshipEntity,
  removeFriendship,
  removeMember,
  sendFriendRequest,
} from '@all-one/domain/social';
import { deleteRecord, memberEntity, PROTOCOL_VERSION, restoreRecord, SYNC_PATH } from '@all-one/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { openNewUserDevice, setUpServer } from '../support/backend.ts';
import { makeFriends, shareItem } from '../support/device.ts';
import { buildSpending, getPersonalBudget } from '../support/money-records.ts';
import { PASSWORD, sendRequest } from '../support/server.ts';

const server = setUpServer();
let deviceA, deviceB, budgetA;

beforeEach(async () => {
  [deviceA, deviceB] = await Promise.all([
    openNewUserDevice(server, 'User A'),
    openNewUserDevice(server, 'User B'),
  ]);
  budgetA = getPersonalBudget(deviceA.context);
});

async function transactAndSync(device, operations) {
  await device.transact(operations);
  for (const syncingDevice of [device, deviceA, deviceB]) await syncingDevice.sync();
}

/** Bypasses the client's own checks. */
async function sendDirectly({ token }, operations) {
  const transactions = [{ id: 'direct', number: 1, editedAt: 0, minStamp: 0, operations }];
  return (
    await sendRequest(server, 'POST', SYNC_PATH, {
      token,
      body: { protocolVersion: PROTOCOL_VERSION, outboxId: 'direct', sentAt: 0, transactions, cursors: {} },
    })
  ).body;
}

const readStatuses = async (device) => (await device.readAll(friendshipEntity)).map(({ status }) => status);
const readBudgetOwnerIds = async (device) =>
  (await device.readAll(budgetEntity)).map(({ ownerId }) => ownerId);

describe('a friend request', () => {
  beforeEach(() => transactAndSync(deviceA, sendFriendRequest(deviceA.context, deviceB.user)));

  test("reaches its addressee with the sender's profile", async () => {
    expect(await deviceB.readAll(friendshipEntity)).toMatchObject([
      { id: deviceA.user.id, status: 'incoming', displayName: 'User A', handle: deviceA.user.handle },
    ]);
  });

  test('becomes a friendship on both sides when accepted', async () => {
    await transactAndSync(deviceB, acceptFriendRequest((await deviceB.readAll(friendshipEntity))[0]));
    expect([await readStatuses(deviceA), await readStatuses(deviceB)]).toEqual([['accepted'], ['accepted']]);
  });

  test('is declined without its sender being told', async () => {
    await transactAndSync(deviceB, removeFriendship((await deviceB.readAll(friendshipEntity))[0]));
    expect([await readStatuses(deviceA), await readStatuses(deviceB)]).toEqual([['outgoing'], []]);
  });

  test('cannot be accepted by its sender', async () => {
    await transactAndSync(deviceA, acceptFriendRequest((await deviceA.readAll(friendshipEntity))[0]));
    expect(deviceA.rejections).toMatchObject([{ reason: 'forbidden' }]);
    expect(await readStatuses(deviceA)).toEqual(['outgoing']);
  });

  test('does not allow sharing until it is accepted', async () => {
    await transactAndSync(deviceA, addMember(deviceA.context, budgetA, deviceB.user));
    expect(deviceA.rejections).toMatchObject([{ reason: 'forbidden' }]);
    expect(await readBudgetOwnerIds(deviceB)).toEqual([deviceB.user.id]);
  });
});

describe('a shared item', () => {
  beforeEach(async () => {
    await makeFriends(deviceA, deviceB);
    await shareItem(deviceA, budgetA, deviceB);
  });

  test("shows a collaborator's edit to the owner live, with its author", async () => {
    await deviceB.transact(buildSpending(deviceB.context, {}, { parent: budgetA }));
    await expect
      .poll(() => deviceA.readAll(transactionEntity))
      .toMatchObject([{ ownerId: deviceA.user.id, addedBy: deviceB.user.id }]);
  });

  test('lists its owner and collaborator as members', async () => {
    expect((await deviceB.readAll(memberEntity)).map(({ displayName }) => displayName).sort()).toEqual([
      'User A',
      'User B',
    ]);
  });

  test.each([
    ['delete it', () => [deleteRecord(budgetEntity, budgetA)]],
    [
      'share it further',
      () => addMember(deviceB.context, budgetA, { id: 'other', displayName: 'Other', handle: 'other' }),
    ],
    ['remove its owner', () => removeMember(budgetA, deviceA.user.id)],
  ])('does not let a collaborator %s', async (_action, buildOperations) => {
    expect((await sendDirectly(deviceB.user, buildOperations())).rejections).toMatchObject([
      { reason: 'forbidden' },
    ]);
  });

  test("withholds a deleted record's content from a collaborator", async () => {
    const record = buildSpending(deviceA.context, { note: 'Private marker' });
    await transactAndSync(deviceA, [record, deleteRecord(transactionEntity, record)]);
    const responseJson = JSON.stringify(await sendDirectly(deviceB.user, []));
    expect(responseJson).toContain(record.id);
    expect(responseJson).not.toContain('Private marker');
  });

  test('leaves the device at once when a collaborator leaves it offline', async () => {
    deviceB.isOnline = false;
    await deviceB.transact(removeMember(budgetA, deviceB.user.id));
    expect(await readBudgetOwnerIds(deviceB)).toEqual([deviceB.user.id]);
    await deviceB.sync();
    expect(await readBudgetOwnerIds(deviceB)).toEqual([deviceB.user.id]);
  });

  test("rolls back a former collaborator's queued edit, and sends those behind it", async () => {
    deviceB.isOnline = false;
    await deviceB.transact(buildSpending(deviceB.context, { note: 'Shared' }, { parent: budgetA }));
    await deviceB.transact(buildSpending(deviceB.context, { note: 'Own' }));
    await transactAndSync(deviceA, removeMember(budgetA, deviceB.user.id));
    expect(deviceB.rejections).toMatchObject([{ reason: 'forbidden' }]);
    expect(await deviceB.readAll(transactionEntity)).toMatchObject([{ note: 'Own' }]);
  });

  test('is unshared in both directions when the friendship ends', async () => {
    await shareItem(deviceB, getPersonalBudget(deviceB.context), deviceA);
    await deviceA.transact(removeFriendship((await deviceA.readAll(friendshipEntity))[0]));
    await expect.poll(() => readBudgetOwnerIds(deviceA)).toEqual([deviceA.user.id]);
    await expect.poll(() => readBudgetOwnerIds(deviceB)).toEqual([deviceB.user.id]);
  });

  test('stays unshared when it is deleted and restored', async () => {
    await deviceA.transact(deleteRecord(budgetEntity, budgetA));
    await transactAndSync(deviceA, restoreRecord(budgetEntity, budgetA));
    expect([await readBudgetOwnerIds(deviceA), await readBudgetOwnerIds(deviceB)]).toEqual([
      [deviceA.user.id],
      [deviceB.user.id],
    ]);
  });

  describe('whose collaborator deletes their account', () => {
    beforeEach(async () => {
      await deviceB.transact(buildSpending(deviceB.context, { note: 'Added by B' }, { parent: budgetA }));
      await shareItem(deviceB, getPersonalBudget(deviceB.context), deviceA);
      await sendRequest(server, 'DELETE', '/api/account', {
        token: deviceB.user.token,
        body: { password: PASSWORD },
      });
    });

    test('keeps what they added, unnamed', async () => {
      await expect
        .poll(() => deviceA.readAll(transactionEntity))
        .toMatchObject([{ note: 'Added by B', addedBy: null }]);
      expect(JSON.stringify(await sendDirectly(deviceA.user, []))).not.toMatch(/User B|userb_/);
    });

    test('removes the items that they owned from the other device', async () => {
      await expect.poll(() => readBudgetOwnerIds(deviceA)).toEqual([deviceA.user.id]);
    });
  });
});
