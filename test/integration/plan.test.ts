import { deleteEntry, isDone, planStepEntity, storeCompletion } from '@all-one/domain/plan';
import { PRESET_RULES } from '@all-one/domain/recurrence';
import { getLocalTime } from '@all-one/domain/common';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { buildPlanSample } from '../../dev/sample/plan.ts';
import { createRandom } from '../../dev/sample/sample-options.ts';
import { storeSample } from '../../dev/sample/store-sample.ts';
import { openDevice, openNewUserDevice, setUpServer } from '../support/backend.ts';
import { createPlanDriver } from '../support/plan-records.ts';

const MONDAY = '2027-02-01';
const server = setUpServer();
let deviceA, deviceB, planA, planB;

beforeEach(async () => {
  deviceA = await openNewUserDevice(server, 'User A');
  deviceB = await openDevice(deviceA.user);
  planA = createPlanDriver(deviceA, MONDAY);
  planB = createPlanDriver(deviceB, MONDAY);
});

async function syncDevices() {
  for (const device of [deviceA, deviceB, deviceA]) await device.sync();
}

async function addRoutineAndDisconnect(values) {
  await planA.addItem({ title: 'Routine', ...values }, ['First', 'Second']);
  await syncDevices();
  deviceA.isOnline = deviceB.isOnline = false;
}

/** Advances the clock of `device`, so that its queued edits are stamped before the other device's. */
function backdateQueuedEdits(device) {
  device.clockOffsetMs += 60_000;
}

async function expectOpenOnBothDevices(expectedEntries) {
  expect(await planA.readOpenEntries()).toMatchObject(expectedEntries);
  expect(await planB.readOpenEntries()).toMatchObject(expectedEntries);
}

test.each([
  ['Europe/London', '00:05Z'],
  ['America/New_York', '23:55-05:00'],
  ['Pacific/Auckland', '00:05+13:00'],
  ['Asia/Kolkata', '00:05+05:30'],
])('in %s, two offline ticks of a daily task give one next task with two steps', async (timeZone, time) => {
  await addRoutineAndDisconnect({ date: '2027-01-31', rule: PRESET_RULES.daily });
  const { date } = getLocalTime(Date.parse(`${MONDAY}T${time}`), timeZone);
  await planA.toggleDone('Routine', { date });
  await planB.toggleDone('Routine', { date });
  await syncDevices();
  await expectOpenOnBothDevices([
    { deadline: { date: MONDAY }, steps: [{ completedAt: null }, { completedAt: null }] },
  ]);
  expect(await deviceB.readAll(planStepEntity)).toHaveLength(4);
});

test('offline ticks on different days give one next occurrence of a repeat from completion', async () => {
  await addRoutineAndDisconnect({ rule: PRESET_RULES.weekly, anchor: 'completion' });
  await planA.toggleDone('Routine');
  await planB.toggleDone('Routine', { date: '2027-02-03' });
  await syncDevices();
  await expectOpenOnBothDevices([{ deadline: { date: '2027-02-08' } }]);
});

test('a late tick does not reopen an occurrence that the other device has since finished', async () => {
  await addRoutineAndDisconnect({ rule: PRESET_RULES.daily });
  await planA.toggleDone('Routine');
  await planA.toggleDone('Routine', { date: '2027-02-02' });
  await planB.toggleDone('Routine');
  await syncDevices();
  await expectOpenOnBothDevices([{ deadline: { date: '2027-02-03' } }]);
});

test('a parent is done when each device ticks a different last step', async () => {
  await addRoutineAndDisconnect();
  await planA.toggleDone('First');
  await planB.toggleDone('Second');
  await syncDevices();
  await expectOpenOnBothDevices([]);
  expect(await planB.readEntries({ from: 0, to: Date.now() })).toMatchObject([{ title: 'Routine' }]);
});

test('both devices storing that merged completion bring one next occurrence', async () => {
  await addRoutineAndDisconnect({ rule: PRESET_RULES.daily });
  await planA.toggleDone('First');
  await planB.toggleDone('Second');
  await syncDevices();
  const entry = await planA.findEntry('Routine');
  for (const device of [deviceA, deviceB])
    await device.transact(storeCompletion(device.context, entry, MONDAY));
  await syncDevices();
  await expectOpenOnBothDevices([{ deadline: { date: '2027-02-02' }, steps: [{}, {}] }]);
});

describe.each(['untick', 'tick'])(
  'a tick after a concurrent untick, when the %s syncs first',
  (firstToSync) => {
    async function tickAndUntick() {
      await planA.toggleDone('Routine');
      await planA.toggleDone('Routine', { index: 0 });
    }

    async function raceTickAgainstUntick() {
      deviceA.isOnline = deviceB.isOnline = false;
      await tickAndUntick();
      backdateQueuedEdits(deviceA);
      await planB.toggleDone('Routine');
      await (firstToSync === 'untick' ? deviceA : deviceB).sync();
      await syncDevices();
      await planA.storeMergedCompletions();
      await planB.storeMergedCompletions();
      await syncDevices();
    }

    test('brings the next occurrence', async () => {
      await addRoutineAndDisconnect({ rule: PRESET_RULES.daily });
      await raceTickAgainstUntick();
      await expectOpenOnBothDevices([{ deadline: { date: '2027-02-02' }, steps: [{}, {}] }]);
    });

    test('brings the next occurrence of an item that was reopened before', async () => {
      await addRoutineAndDisconnect({ rule: PRESET_RULES.daily });
      await tickAndUntick();
      await syncDevices();
      await raceTickAgainstUntick();
      await expectOpenOnBothDevices([{ deadline: { date: '2027-02-02' }, steps: [{}, {}] }]);
    });
  },
);

test('an untick after two concurrent ticks removes the next occurrence', async () => {
  await addRoutineAndDisconnect({ rule: PRESET_RULES.daily });
  await planA.toggleDone('Routine');
  backdateQueuedEdits(deviceA);
  await planB.toggleDone('Routine');
  await syncDevices();
  await planA.toggleDone('Routine', { index: 0 });
  await syncDevices();
  await expectOpenOnBothDevices([{ deadline: { date: MONDAY } }]);
});

test('a late tick does not revive a next occurrence that the other device deleted', async () => {
  await addRoutineAndDisconnect({ rule: PRESET_RULES.daily });
  await planA.toggleDone('Routine');
  await deviceA.transact(deleteEntry(deviceA.context, await planA.findEntry('Routine'), MONDAY));
  await planB.toggleDone('Routine');
  await syncDevices();
  await planB.storeMergedCompletions();
  await expectOpenOnBothDevices([]);
});

test('a parent is open when one device adds a step while the other finishes it', async () => {
  await addRoutineAndDisconnect();
  await planB.addStep('Routine', 'Third');
  await planA.toggleDone('Routine');
  await syncDevices();
  await expectOpenOnBothDevices([{ title: 'Routine' }]);
  expect((await planA.findEntry('Routine')).steps.map(isDone)).toEqual([true, true, false]);
});

test('reading the open items of a ten-year account loads only a few pages', async () => {
  const options = { context: deviceA.context, today: MONDAY, timeZone: 'UTC', random: createRandom(1) };
  deviceB.isOnline = false;
  await storeSample(deviceA.store, buildPlanSample({ ...options, dayCount: 3650, density: 'heavy' }));
  await deviceA.sync();
  await deviceA.restart();

  const readValues = vi.spyOn(deviceA.storage, 'readValues');
  expect((await createPlanDriver(deviceA, MONDAY).readOpenEntries()).length).toBeGreaterThan(10);
  const pageKeys = readValues.mock.calls.flat(2).filter((key) => key.startsWith('page/'));
  expect(pageKeys.length).toBeGreaterThan(0);
  expect(pageKeys.length).toBeLessThanOrEqual(4);
});
