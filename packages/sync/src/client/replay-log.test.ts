import { expect, test } from 'vitest';
import { RecordLayer } from '../record-layer.ts';
import { ReplayLog } from './replay-log.ts';

const LIST = { spaceId: 'space', entity: 'list', id: 'list' };
const ITEM_A = { spaceId: 'space', entity: 'item', id: 'a', fields: { name: 'Milk' }, stamps: {} };
const RENAMED_ITEM_A = { ...ITEM_A, fields: { name: 'Oat milk' } };
const ITEM_B = { ...ITEM_A, id: 'b' };

/** The first transaction writes `ITEM_A`, and the second reads through `read`. */
function createLog(read) {
  const log = new ReplayLog();
  log.logTransaction('first', new RecordLayer(), () => [ITEM_A]);
  log.logTransaction('second', new RecordLayer(), (reader) => {
    read(reader);
    return [];
  });
  return log;
}

function createReplica(...records) {
  const replica = new RecordLayer();
  replica.putRecords(records);
  return replica;
}

test('a transaction that no later one depends on is dropped without a replay', () => {
  const log = createLog((reader) => reader.getRecord(ITEM_B));
  expect(log.dropSettled(['second'], [ITEM_A], createReplica(RENAMED_ITEM_A))).toEqual([ITEM_A]);
});

test('reading a record that the server confirmed with only new stamps needs no replay', () => {
  const log = createLog((reader) => reader.getRecord(ITEM_A));
  const replica = createReplica({ ...ITEM_A, stamps: { name: 1 } });
  expect(log.dropSettled(['second'], [ITEM_A], replica)).toEqual([ITEM_A]);
});

test('reading a record that the server confirmed with other fields needs a replay', () => {
  const log = createLog((reader) => reader.getRecord(ITEM_A));
  expect(log.dropSettled(['second'], [ITEM_A], createReplica(RENAMED_ITEM_A))).toBeUndefined();
});

test('reading what a rejected transaction wrote needs a replay', () => {
  const log = createLog((reader) => reader.getRecord(ITEM_A));
  expect(log.dropSettled(['second'], [], createReplica())).toBeUndefined();
});

test('reading a record that another device changed needs a replay', () => {
  const log = createLog((reader) => reader.getRecord(ITEM_B));
  expect(log.dropSettled(['first', 'second'], [ITEM_B], createReplica(ITEM_B))).toBeUndefined();
});

test('listing children needs a replay when a record of their entity arrives', () => {
  const log = createLog((reader) => reader.listChildren(LIST, 'item'));
  expect(log.dropSettled(['first', 'second'], [ITEM_B], createReplica(ITEM_B))).toBeUndefined();
});

test('a changed order needs a replay', () => {
  expect(createLog(() => {}).dropSettled(['second', 'first'], [], createReplica())).toBeUndefined();
});

test('a transaction that did not apply needs a replay', () => {
  const log = new ReplayLog();
  expect(() => log.logTransaction('first', new RecordLayer(), () => expect.unreachable())).toThrow();
  expect(log.dropSettled(['first'], [], createReplica())).toBeUndefined();
});
