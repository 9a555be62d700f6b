import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { readZoneOffsetMs } from './zone-offset.ts';

const ZONES = ['UTC', 'Europe/London', 'America/St_Johns', 'Australia/Lord_Howe', 'Pacific/Kiritimati'];

test('offsets agree with Temporal', () => {
  const instants = fc.integer({ min: 0, max: Date.parse('2100-01-01') });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), instants, (zone, epochMs) => {
      const expected = Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(zone);
      expect(readZoneOffsetMs(zone, epochMs)).toBe(expected.offsetNanoseconds / 1e6);
    }),
  );
});

test('the hour after midnight is hour 0', () => {
  expect(readZoneOffsetMs('Europe/Paris', Date.parse('2027-01-12T23:30:00Z'))).toBe(3_600_000);
});

test('an unknown zone throws', () => {
  expect(() => readZoneOffsetMs('Mars/Olympus', 0)).toThrow(RangeError);
});
