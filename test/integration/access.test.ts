import { schema } from '@all-one/domain/schema';
import { addMember, friendshipEntity, removeMember, sendFriendRequest } from '@all-one/domain/social';
import {
  createRecord,
  deleteRecord,
  editRecord,
  eraseRecord,
  generateId,
  getSpaceRoot,
  isPrivateSpace,
  linkRecord,
  memberEntity,
  restoreRecord,
} from '@all-one/sync';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpServer } from '../support/backend.ts';
import { insertUser } from '../support/insert-user.ts';
import {
  buildSyncRequest,
  commitTransactions,
  listOutcomes,
  sendOverHttp,
  sendOverSocket,
} from '../support/sync-requests.ts';
import { buildValidFields } from '../support/valid-records.ts';

const ROLES = ['owner', 'collaborator', 'former collaborator', 'friend', 'stranger', 'signed out'];
const FRIEND_ROLES = ['collaborator', 'former collaborator', 'friend'];
const userEntities = schema.entities.filter((entity) => !entity.serverManaged);
const server = setUpServer();

const getDepth = (entity) => (entity.parent ? 1 + getDepth(entity.parent) : 0);

async function makeFriends(userA, userB) {
  await commitTransactions(server, userA, [sendFriendRequest(userA.context, userB)]);
  await commitTransactions(server, userB, [sendFriendRequest(userB.context, userA)]);
}

/** Gives an owner one record of every entity, and returns an actor who has `role` towards all of them. */
async function setUpScenario(role) {
  const [owner, otherUser, bystander] = await Promise.all([1, 2, 3].map(() => insertUser(server)));
  const records = new Map();
  for (const entity of userEntities.toSorted((left, right) => getDepth(left) - getDepth(right))) {
    const parent = records.get(entity.parent);
    records.set(entity, createRecord(owner.context, entity, buildValidFields(entity), { parent }));
  }
  await commitTransactions(server, owner, [[...records.values()]]);
  await makeFriends(owner, bystander);
  await makeFriends(otherUser, bystander);

  const items = userEntities.filter((entity) => entity.shareable).map((entity) => records.get(entity));
  if (FRIEND_ROLES.includes(role)) await makeFriends(owner, otherUser);
  if (role.endsWith('collaborator'))
    await commitTransactions(
      server,
      owner,
      items.map((item) => addMember(owner.context, item, otherUser)),
    );
  if (role === 'former collaborator')
    await commitTransactions(
      server,
      owner,
      items.map((item) => removeMember(item, otherUser.id)),
    );

  const actor = { owner, 'signed out': {} }[role] ?? otherUser;
  return { owner, actor, bystander, records, items };
}

/** In this order, each operation finds the record in a state in which its owner may apply it. */
function listOperations(entity, record) {
  return [
    ['create', record],
    ['edit', editRecord(entity, record, record.fields)],
    ...Object.keys(entity.references).map((field) => [
      'link',
      linkRecord(entity, record, field, generateId()),
    ]),
    ['delete', deleteRecord(entity, record)],
    ['restore', restoreRecord(entity, record)],
    ['erase', eraseRecord(entity, record)],
  ].map(([kind, operation]) => ({ entity, kind, operation }));
}

function listAttempts({ owner, bystander, records, items }) {
  const childrenFirst = [...records].reverse();
  const newRecords = childrenFirst.map(([entity]) => ({
    entity,
    kind: 'create',
    operation: createRecord(owner.context, entity, buildValidFields(entity), {
      parent: records.get(entity.parent),
    }),
  }));
  return [
    ...items.flatMap((item) => listOperations(memberEntity, addMember(owner.context, item, bystander)[0])),
    ...listOperations(friendshipEntity, sendFriendRequest(owner.context, bystander)[0]),
    ...newRecords,
    ...childrenFirst.flatMap(([entity, record]) => listOperations(entity, record)),
  ];
}

function getExpectedOutcome(role, { entity, kind, operation }) {
  if (role === 'signed out') return 401;
  if (role === 'owner') {
    const isServerOnly = entity.serverManaged && !['create', 'delete'].includes(kind);
    return isServerOnly ? expect.toBeOneOf(['forbidden', 'not-found']) : 'applied';
  }
  if (role !== 'collaborator' || isPrivateSpace(operation.spaceId) || entity.serverManaged)
    return 'forbidden';
  const allowedKinds = entity.shareable ? ['edit', 'link'] : ['create', 'edit', 'link', 'delete'];
  return allowedKinds.includes(kind) ? 'applied' : 'forbidden';
}

function readOwnedRecords({ id }) {
  return server.services.database
    .selectFrom('records')
    .selectAll()
    .where('space_id', 'like', `${id}%`)
    .orderBy('space_id')
    .orderBy('version')
    .execute();
}

describe.each([
  ['HTTP', sendOverHttp],
  ['the socket', sendOverSocket],
])('over %s', (_channel, send) => {
  describe.each(ROLES)('as %s', (role) => {
    let scenario, attempts, recordsBefore, download, outcomes;

    beforeAll(async () => {
      scenario = await setUpScenario(role);
      attempts = listAttempts(scenario);
      recordsBefore = await readOwnedRecords(scenario.owner);
      const cursors = Object.fromEntries(recordsBefore.map((record) => [record.space_id, 0]));
      download = await send(server, scenario.actor.token, buildSyncRequest([], { cursors }));
      const upload = buildSyncRequest(attempts.map(({ operation }) => [operation]));
      outcomes = listOutcomes(upload, await send(server, scenario.actor.token, upload));
    });

    test('every operation on every entity has the outcome of that role', () => {
      const labelOutcome = ({ entity, kind }, outcome) => ({ attempt: `${kind} ${entity.name}`, outcome });
      expect(new Set(attempts.map(({ entity }) => entity.name))).toEqual(
        new Set(schema.entities.map(({ name }) => name)),
      );
      expect(attempts.map((attempt, index) => labelOutcome(attempt, outcomes[index]))).toEqual(
        attempts.map((attempt) => labelOutcome(attempt, getExpectedOutcome(role, attempt))),
      );
    });

    test("asking for all of the owner's spaces returns only those of that role", () => {
      const { owner, items } = scenario;
      const sharedIds = items.map(({ spaceId }) => spaceId);
      const expectedIds = { owner: [owner.id, ...sharedIds], collaborator: sharedIds }[role] ?? [];
      const receivedIds = (download.body?.spaces ?? [])
        .map(({ id }) => id)
        .filter((id) => id.startsWith(owner.id) && (role !== 'owner' || getSpaceRoot(id)?.id !== 'default'));
      expect(receivedIds.sort()).toEqual(expectedIds.sort());
    });

    if (role === 'owner') return;

    test('the records that the role may not write are unchanged', async () => {
      const sharedIds = role === 'collaborator' ? scenario.items.map(({ spaceId }) => spaceId) : [];
      const isProtected = (record) => !sharedIds.includes(record.space_id);
      expect((await readOwnedRecords(scenario.owner)).filter(isProtected)).toEqual(
        recordsBefore.filter(isProtected),
      );
    });
  });
});
