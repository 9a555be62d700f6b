import assert from 'node:assert/strict';
import { inspect, isDeepStrictEqual } from 'node:util';
import { schema } from '@all-one/domain/schema';
import { getKey, getOwnerId } from './record-model.ts';

const isLive = ({ deletionMark }) => deletionMark === null;
const isRejection = (outcome) => outcome !== 'applied' && outcome !== 'superseded';

function assertSameRecords(message, actualRecords, expectedRecords) {
  const [actual, expected] = [actualRecords, expectedRecords].map(
    (records) => new Map(records.map((record) => [getKey(record), record])),
  );
  assert.equal(actual.size, actualRecords.length, `${message}: a record is there twice`);
  for (const key of new Set([...actual.keys(), ...expected.keys()])) {
    const difference = { actual: actual.get(key), expected: expected.get(key) };
    if (!isDeepStrictEqual(difference.actual, difference.expected))
      assert.fail(`${message}: ${inspect(difference, { depth: 5 })}`);
  }
}

export function checkServerAgainstModel(serverRecords, { records, social }) {
  const describeRecord = ({ spaceId, entity, id, parentId, fields, addedBy }, deletedAt) => ({
    spaceId,
    entity,
    id,
    parentId,
    fields,
    addedBy,
    deletedAt,
  });
  assertSameRecords(
    'Server differs from the model',
    serverRecords
      .filter(({ entity }) => !schema.findEntity(entity).serverManaged)
      .map((record) => describeRecord(record, record.deletedAt)),
    records.listRecords().map((record) => describeRecord(record, record.deletion?.arrivedAt ?? null)),
  );

  const { friendship = [], member = [] } = Object.groupBy(
    serverRecords.filter(isLive),
    ({ entity }) => entity,
  );
  assert.deepEqual(
    friendship.map(({ spaceId, id, fields }) => `${spaceId} ${id} ${fields.status}`).sort(),
    social.listVisibleFriendships().sort(),
  );
  assertSameRecords(
    'Shares differ from the model',
    member
      .filter(({ spaceId, id }) => id !== getOwnerId(spaceId))
      .map(({ spaceId, id }) => ({ spaceId, id })),
    social.shares.map(({ spaceId, userId }) => ({ spaceId, id: userId })),
  );
}

export function checkIntegrity(serverRecords) {
  const liveKeys = new Set(serverRecords.filter(isLive).map(getKey));
  for (const record of serverRecords.filter(isLive)) {
    const { parent, validateFields } = schema.findEntity(record.entity);
    assert(!validateFields(record.fields).issues, `Record is invalid: ${getKey(record)}`);
    const hasParent =
      !parent || liveKeys.has(getKey({ ...record, entity: parent.name, id: record.parentId }));
    assert(hasParent, `Record lacks its parent: ${getKey(record)}`);
  }
}

export async function checkDeviceAgainstServer(device, serverRecords, { social }) {
  const userId = device.user.id;
  const expectedRecords = serverRecords
    .filter(({ spaceId }) => social.hasAccess(userId, spaceId))
    .map((record) =>
      isLive(record) || getOwnerId(record.spaceId) === userId ? record : { ...record, fields: null },
    );
  const storedRecords = await device.store.database.replica.salvageRecords();
  assertSameRecords(`Replica of ${device.name} differs from the server`, storedRecords, expectedRecords);

  const rows = [];
  for (const entity of schema.entities)
    for (const row of await device.readAll(entity)) rows.push({ ...row, entity: entity.name });
  const expectedRows = expectedRecords
    .filter(isLive)
    .map(({ spaceId, entity, id, parentId, addedBy, fields }) => ({
      ...fields,
      spaceId,
      entity,
      id,
      parentId,
      addedBy,
      ownerId: getOwnerId(spaceId),
    }));
  assertSameRecords(`Queries of ${device.name} differ from the server`, rows, expectedRows);
}

export function checkOutcomes({ name, disk, cancelledIds, reportedRejections }, { outcomes }) {
  const { queued, deferred } = disk.storedIds;
  for (const id of queued.union(deferred.difference(cancelledIds))) {
    const outcome = outcomes.get(id);
    assert(outcome, `An edit that ${name} stored never reached the server`);
    const reportedReason = reportedRejections.get(id);
    assert(
      reportedReason === (isRejection(outcome) ? outcome : undefined),
      `Outcome differs from the model: ${name} was told "${reportedReason ?? 'applied'}", expected "${outcome}"`,
    );
  }
}
