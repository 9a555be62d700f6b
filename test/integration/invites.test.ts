import { INVITE_LIFETIME_DAYS, MAX_OPEN_INVITES } from '@all-one/domain/invites';
import { shoppingListEntity } from '@all-one/domain/shopping';
import { friendshipEntity, sendFriendRequest } from '@all-one/domain/social';
import { createRecord, deleteRecord, restoreRecord } from '@all-one/sync';
import { beforeEach, expect, test } from 'vitest';
import { searchDatabase } from '../support/account-api.ts';
import { openNewUserDevice, setUpServer } from '../support/backend.ts';
import { makeFriends, shareItem } from '../support/device.ts';
import { PASSWORD, sendRequest } from '../support/server.ts';

const logLines = [];
let clockOffsetMs = 0;
const server = setUpServer({
  getTime: () => Date.now() + clockOffsetMs,
  environment: { LOG_LEVEL: 'debug' },
  logStream: { write: (line) => logLines.push(line) },
});
let inviter, invitee, list;

beforeEach(async () => {
  clockOffsetMs = 0;
  [inviter, invitee] = await Promise.all([
    openNewUserDevice(server, 'User A'),
    openNewUserDevice(server, 'User B'),
  ]);
  list = createRecord(inviter.context, shoppingListEntity, { name: 'Party' });
  await inviter.transact(list);
  await inviter.sync();
});

const callApi = ({ user }, method, path, body) =>
  sendRequest(server, method, `/api/invites${path}`, { token: user.token, body });
const requestInvite = (device, spaceId = null) => callApi(device, 'POST', '', { spaceId });
const createInvite = async (spaceId) => (await requestInvite(inviter, spaceId)).body;
const acceptInvite = (device, { token }) => callApi(device, 'POST', '/accept', { token });
const listInvites = async (device) => (await callApi(device, 'GET', '')).body.invites;

async function readSyncedField(device, entity, field) {
  await device.sync();
  return (await device.readAll(entity)).map((row) => row[field]);
}
const readStatuses = (device) => readSyncedField(device, friendshipEntity, 'status');
const readListNames = (device) => readSyncedField(device, shoppingListEntity, 'name');

test('a preview names the inviter and the item, and makes no friendship', async () => {
  const { token } = await createInvite(list.spaceId);
  const { id, handle } = inviter.user;
  expect((await callApi(invitee, 'POST', '/preview', { token })).body).toEqual({
    inviter: { id, handle, displayName: 'User A' },
    item: { spaceId: list.spaceId, name: 'Party' },
  });
  expect(await readStatuses(inviter)).toEqual([]);
});

test('accepting makes both users friends', async () => {
  await acceptInvite(invitee, await createInvite());
  for (const device of [inviter, invitee]) expect(await readStatuses(device)).toEqual(['accepted']);
});

test('accepting settles a pending request between the two', async () => {
  await invitee.transact(sendFriendRequest(invitee.context, inviter.user));
  await invitee.sync();
  await acceptInvite(invitee, await createInvite());
  for (const device of [inviter, invitee]) expect(await readStatuses(device)).toEqual(['accepted']);
});

test('accepting shares the item with someone who is already a friend', async () => {
  await makeFriends(inviter, invitee);
  await acceptInvite(invitee, await createInvite(list.spaceId));
  expect(await readListNames(invitee)).toContain('Party');
});

test('an invite to a deleted item makes only the friendship', async () => {
  const invite = await createInvite(list.spaceId);
  await inviter.transact(deleteRecord(shoppingListEntity, list));
  await inviter.sync();
  expect((await acceptInvite(invitee, invite)).body.item).toBeNull();
  expect(await readStatuses(invitee)).toEqual(['accepted']);
});

test('an invite does not share an item that was deleted and restored', async () => {
  const invite = await createInvite(list.spaceId);
  await inviter.transact(deleteRecord(shoppingListEntity, list));
  await inviter.transact(restoreRecord(shoppingListEntity, list));
  await inviter.sync();
  await acceptInvite(invitee, invite);
  expect(await readListNames(invitee)).toEqual([]);
});

test('of two users who accept at once, exactly one succeeds', async () => {
  const otherInvitee = await openNewUserDevice(server, 'User C');
  const invite = await createInvite();
  const responses = await Promise.all([invitee, otherInvitee].map((device) => acceptInvite(device, invite)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  expect(await readStatuses(inviter)).toEqual(['accepted']);
});

test('an expired invite is refused and no longer listed', async () => {
  const invite = await createInvite();
  clockOffsetMs = INVITE_LIFETIME_DAYS * 86_400_000;
  expect((await acceptInvite(invitee, invite)).body.code).toBe('INVITE_NOT_FOUND');
  expect(await listInvites(inviter)).toEqual([]);
});

test('a withdrawn invite is refused', async () => {
  const invite = await createInvite();
  await callApi(inviter, 'DELETE', `/${invite.id}`);
  expect((await acceptInvite(invitee, invite)).body.code).toBe('INVITE_NOT_FOUND');
});

test('another user can neither list nor withdraw an invite', async () => {
  const { id } = await createInvite();
  await callApi(invitee, 'DELETE', `/${id}`);
  expect(await listInvites(invitee)).toEqual([]);
  expect(await listInvites(inviter)).toMatchObject([{ id }]);
});

test('the inviter cannot use up their own invite', async () => {
  expect((await acceptInvite(inviter, await createInvite())).body.code).toBe('OWN_INVITE');
  expect(await listInvites(inviter)).toHaveLength(1);
});

test('a collaborator cannot invite anyone to an item', async () => {
  await makeFriends(inviter, invitee);
  await shareItem(inviter, list, invitee);
  expect((await requestInvite(invitee, list.spaceId)).body.code).toBe('ITEM_NOT_FOUND');
});

test('a private space cannot be offered', async () => {
  expect((await requestInvite(inviter, inviter.user.id)).body.code).toBe('ITEM_NOT_FOUND');
});

test('a preview needs a session', async () => {
  const { token } = await createInvite();
  expect((await callApi({ user: {} }, 'POST', '/preview', { token })).status).toBe(401);
});

test('the number of open invites is limited', async () => {
  for (let count = 0; count < MAX_OPEN_INVITES; count += 1) await createInvite();
  expect((await requestInvite(inviter)).body.code).toBe('TOO_MANY_INVITES');
});

test('the token is in neither the database nor the log', async () => {
  const { token } = await createInvite();
  await callApi(invitee, 'POST', '/preview', { token });
  expect(await searchDatabase(server, token)).toEqual([]);
  expect(logLines.join('')).toContain('/api/invites/preview');
  expect(logLines.join('')).not.toContain(token);
});

test('deleting an account deletes its invites', async () => {
  const { id } = await createInvite(list.spaceId);
  await sendRequest(server, 'DELETE', '/api/account', {
    token: inviter.user.token,
    body: { password: PASSWORD },
  });
  expect(await searchDatabase(server, id)).toEqual([]);
});
