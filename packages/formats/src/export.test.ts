import {
  buildAllDayTiming,
  buildTimedTiming,
  calendarEntity,
  createSeries,
  eventEntity,
  eventExceptionEntity,
  getDefaultCalendarSpaceId,
} from '@all-one/domain/calendar';
import { addDays, pickFields } from '@all-one/domain/common';
import {
  buildBlocks,
  exerciseEntity,
  logPastWorkout,
  workoutEntity,
  workoutExerciseEntity,
  workoutSetEntity,
} from '@all-one/domain/fitness';
import { addTransaction, budgetEntity, transactionEntity } from '@all-one/domain/money';
import { findNextOccurrence, PRESET_RULES } from '@all-one/domain/recurrence';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createTransferAccount, NOW } from '../../../test/support/transfer.ts';
import { exportCalendar, exportTransactions, exportWorkouts } from './index.ts';

const dateArbitrary = fc.nat(1000).map((dayCount) => addDays('2024-01-31', dayCount));
const textArbitrary = fc.string({ unit: fc.constantFrom(...'ab 1,;:"\'\\=+-@\t\né😀|'), maxLength: 12 });
const trimmedTextArbitrary = textArbitrary.map((text) => text.trim());
const nameArbitrary = textArbitrary.map((text) => `${text}x`.replace(/\s+/g, ' ').trim());

/** Checks that an export gives the same records in a new account, and nothing new in its own. */
function assertRoundTrip(itemArbitrary, { storeItem, exportFile, readRecords }) {
  const property = fc.asyncProperty(
    fc.array(itemArbitrary, { minLength: 1, maxLength: 5 }),
    async (items) => {
      const [source, target] = [await createTransferAccount(), await createTransferAccount()];
      for (const item of items) await source.transact(storeItem(source, item));
      const { name, parts } = await exportFile(source);
      const text = parts.join('');
      await target.importFile(text, { name });

      const expected = readRecords(source);
      expect(readRecords(target)).toHaveLength(expected.length);
      expect(readRecords(target)).toEqual(expect.arrayContaining(expected));
      expect((await source.planFile(text, { name })).changes).toEqual([]);
    },
  );
  return fc.assert(property, { numRuns: 60 });
}

describe('transactions', () => {
  const format = {
    storeItem: (account, fields) => addTransaction(account.context, account.readAll(budgetEntity)[0], fields),
    exportFile: (account) => exportTransactions(account.environment, account.readAll(budgetEntity)[0]),
    readRecords: (account) =>
      account.readAll(transactionEntity).map((row) => pickFields(transactionEntity, row)),
  };

  test.each([
    ['=1+1', "'=1+1"],
    ['+2', "'+2"],
    ['-x', "'-x"],
    ['@home', "'@home"],
    ['\tindented', "'\tindented"],
    ['a, "b"\nc', '"a, ""b""\nc"'],
  ])('the note %j is written safely beside a numeric amount, and read back', async (note, expectedCell) => {
    const [source, target] = [await createTransferAccount(), await createTransferAccount()];
    await source.transact(
      format.storeItem(source, { date: '2027-01-05', note, amount: { minorUnits: 280, currency: 'GBP' } }),
    );
    const text = (await format.exportFile(source)).parts.join('');
    await target.importFile(text);

    expect(text).toContain(`\r\n2027-01-05,-2.80,GBP,spending,,${expectedCell}\r\n`);
    expect(target.readAll(transactionEntity)[0].note).toBe(note);
  });

  test('read back as the same records', () =>
    assertRoundTrip(
      fc.record({
        date: dateArbitrary,
        note: textArbitrary,
        kind: fc.constantFrom('spending', 'refund', 'income', 'transfer'),
        categoryId: fc.constantFrom(null, 'food', 'fun'),
        amount: fc.record({
          minorUnits: fc.integer({ min: 1, max: 1e13 }),
          currency: fc.constantFrom('GBP', 'JPY', 'KWD'),
        }),
      }),
      format,
    ));
});

test('workouts read back as the same records', () => {
  const buildMeasure = (...units) =>
    fc.option(
      fc.record({ value: fc.nat(400_000).map((value) => value / 1000), unit: fc.constantFrom(...units) }),
    );
  const setArbitrary = fc.record({
    kind: fc.constantFrom('normal', 'warmup', 'drop', 'failure'),
    reps: fc.option(fc.integer({ min: 1, max: 50 })),
    weight: buildMeasure('kg', 'lb'),
    distance: buildMeasure('km', 'mi'),
    durationSec: fc.option(fc.nat(5000)),
    rpe: fc.constantFrom(null, 7.5),
    isCompleted: fc.constant(true),
  });
  const blockArbitrary = fc.record({
    exerciseId: fc.constant('deleted'),
    name: fc.constantFrom('=Press', 'Row, "wide"', 'Élévation'),
    kind: fc.constantFrom('strength', 'cardio', 'other'),
    note: trimmedTextArbitrary,
    supersetId: fc.constantFrom(null, 'superset-1'),
    sets: fc.array(setArbitrary, { maxLength: 3 }),
  });
  const workoutArbitrary = fc.record({
    name: nameArbitrary,
    note: trimmedTextArbitrary,
    date: dateArbitrary,
    time: fc.constantFrom('00:00', '18:30'),
    durationSec: fc.option(fc.nat(9000)),
    rating: fc.integer({ min: 1, max: 5 }),
    calories: fc.option(fc.nat(900)),
    blocks: fc.array(blockArbitrary, { maxLength: 3 }),
  });

  function readBlocks(account, workout) {
    const entries = account.readAll(workoutExerciseEntity).filter(({ parentId }) => parentId === workout.id);
    return buildBlocks(entries, account.readAll(workoutSetEntity), account.readAll(exerciseEntity)).map(
      ({ entry, sets }) => ({
        ...pickFields(workoutExerciseEntity, entry),
        exerciseId: undefined,
        sets: sets.map((set) => pickFields(workoutSetEntity, set)),
      }),
    );
  }

  return assertRoundTrip(workoutArbitrary, {
    storeItem: (account, values) => logPastWorkout(account.context, values, values.blocks, NOW.timeZone),
    exportFile: (account) => exportWorkouts(account.environment),
    readRecords: (account) =>
      account
        .readAll(workoutEntity)
        .map((row) => ({ ...pickFields(workoutEntity, row), blocks: readBlocks(account, row) })),
  });
});

test('calendars read back as the same records', () => {
  const timingArbitrary = fc.oneof(
    fc.tuple(dateArbitrary, fc.integer({ min: 1, max: 20 })).map((values) => buildAllDayTiming(...values)),
    fc
      .tuple(
        dateArbitrary,
        fc.constantFrom('00:00', '02:30', '23:45'),
        fc.nat(3000),
        fc.constantFrom(null, 'UTC', 'America/New_York', 'Pacific/Auckland'),
      )
      .map((values) => buildTimedTiming(...values)),
  );
  const seriesArbitrary = fc.record({
    event: fc.record({
      title: nameArbitrary,
      place: textArbitrary,
      notes: textArbitrary.map((text) => text.repeat(9)),
      timing: timingArbitrary,
      repeat: fc.constantFrom(
        null,
        ...Object.values(PRESET_RULES),
        'FREQ=WEEKLY;INTERVAL=2;UNTIL=20280101',
        'FREQ=DAILY;COUNT=5',
      ),
    }),
    change: fc.constantFrom(
      null,
      { isCancelled: true },
      { title: 'Changed', place: 'Elsewhere' },
      { timing: buildAllDayTiming('2023-05-05') },
    ),
  });

  return assertRoundTrip(seriesArbitrary, {
    storeItem({ context }, { event, change }) {
      const { startDate } = event.timing;
      const exceptions =
        event.repeat && change
          ? [{ ...change, date: findNextOccurrence(event.repeat, startDate, startDate) }]
          : [];
      return createSeries(context, getDefaultCalendarSpaceId(context.userId), { event, exceptions });
    },
    exportFile: (account) => exportCalendar(account.environment, account.readAll(calendarEntity)[0]),
    readRecords: (account) =>
      account.readAll(eventEntity).map((event) => ({
        ...pickFields(eventEntity, event),
        uid: undefined,
        exceptions: account
          .readAll(eventExceptionEntity)
          .filter(({ parentId }) => parentId === event.id)
          .map((row) => pickFields(eventExceptionEntity, row)),
      })),
  });
});
