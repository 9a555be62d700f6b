import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildAllDaySpan, compareItems, getPeriodRange, layOutBars, layOutDay, stepPeriod } from './index.ts';

const DATE = '2027-01-13';
const WEEK = getPeriodRange('week', DATE);

function buildTimedItem(key, startMinute, endMinute) {
  return { key, startDate: DATE, endDate: DATE, startMinute, endMinute };
}

describe('layOutBars', () => {
  test('clips a bar to the week', () => {
    expect(layOutBars([buildAllDaySpan('2027-01-08', '2027-01-12')], WEEK, 3).bars).toMatchObject([
      { firstColumn: 0, lastColumn: 1 },
    ]);
  });

  test('gives a multi-day bar a lane before single days', () => {
    const trip = buildAllDaySpan(DATE, '2027-01-20');
    expect(layOutBars([buildAllDaySpan(DATE), trip], WEEK, 1).bars).toMatchObject([
      { item: trip, lastColumn: 6 },
    ]);
  });

  test("gives an event a lane before another module's item", () => {
    const deadline = { ...buildAllDaySpan(DATE), isReadOnly: true };
    const event = buildTimedItem('event', 600, 660);
    expect(layOutBars([deadline, event], WEEK, 1).bars).toMatchObject([{ item: event }]);
  });

  test('counts the items that find no lane', () => {
    const items = Array.from({ length: 5 }, () => buildAllDaySpan(DATE));
    expect(layOutBars(items, WEEK, 3).columns[2]).toMatchObject({ date: DATE, itemCount: 5, hiddenCount: 2 });
  });
});

describe('layOutDay', () => {
  const anyItems = fc
    .array(fc.tuple(fc.nat(1439), fc.nat(300)), { maxLength: 30, size: 'max' })
    .map((spans) =>
      spans
        .map(([start, length], index) => buildTimedItem(String(index), start, Math.min(1440, start + length)))
        .sort(compareItems),
    );

  test('puts overlapping items side by side, and a following one at full width', () => {
    const items = [
      buildTimedItem('a', 540, 600),
      buildTimedItem('b', 570, 630),
      buildTimedItem('c', 630, 690),
    ];
    expect(layOutDay(items, DATE, 3).blocks).toMatchObject([
      { left: 0, width: 0.5 },
      { left: 0.5, width: 0.5 },
      { left: 0, width: 1 },
    ]);
  });

  test("draws only the day's part of an overnight item", () => {
    const night = { ...buildTimedItem('night', 1320, 360), startDate: '2027-01-12' };
    expect(layOutDay([night], DATE, 3).blocks).toMatchObject([{ startMinute: 0, endMinute: 360 }]);
  });

  test('draws or counts every item', () => {
    fc.assert(
      fc.property(anyItems, (items) => {
        const { blocks, overflows } = layOutDay(items, DATE, 3);
        expect(overflows.reduce((total, { itemCount }) => total + itemCount, blocks.length)).toBe(
          items.length,
        );
      }),
    );
  });

  test('never draws one frame over another', () => {
    const intersects = (first, second) =>
      Math.min(first.endMinute, second.endMinute) > Math.max(first.startMinute, second.startMinute) &&
      Math.min(first.left + first.width, second.left + second.width) - Math.max(first.left, second.left) >
        1e-9;
    fc.assert(
      fc.property(anyItems, (items) => {
        const { blocks, overflows } = layOutDay(items, DATE, 3);
        const frames = [...blocks, ...overflows];
        expect(
          frames.filter((frame) => frames.some((other) => other !== frame && intersects(frame, other))),
        ).toEqual([]);
      }),
    );
  });
});

describe('periods', () => {
  test('a month is padded to whole weeks from Monday', () => {
    expect(getPeriodRange('month', DATE)).toEqual({ from: '2026-12-28', to: '2027-01-31' });
  });

  test('stepping from the 31st does not skip February', () => {
    expect(stepPeriod('month', '2027-01-31', 1, DATE)).toBe('2027-02-01');
  });

  test('stepping into the current month selects today', () => {
    expect(stepPeriod('month', '2027-02-01', -1, DATE)).toBe(DATE);
  });
});
