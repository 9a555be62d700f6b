import { type } from 'arktype';
import { createDecimalType, parseDecimal, type NumberSeparators } from '../common/index.ts';
import { distanceUnitType, weightUnitType, type DistanceUnit, type WeightUnit } from '../settings/index.ts';

export const MAX_WEIGHT = 5000;
export const MAX_DISTANCE = 10_000;

/** A measure keeps the unit in which it was entered, and is converted only for display. */
export const weightType = type({ value: createDecimalType(0, MAX_WEIGHT), unit: weightUnitType });
export const distanceType = type({ value: createDecimalType(0, MAX_DISTANCE), unit: distanceUnitType });

export type Weight = typeof weightType.infer;
export type Distance = typeof distanceType.infer;

const KILOGRAMS_PER_UNIT: Readonly<Record<WeightUnit, number>> = { kg: 1, lb: 0.45359237 };
const KILOMETERS_PER_UNIT: Readonly<Record<DistanceUnit, number>> = { km: 1, mi: 1.609344 };

export function convertWeight({ value, unit }: Weight, targetUnit: WeightUnit): number {
  return value * (KILOGRAMS_PER_UNIT[unit] / KILOGRAMS_PER_UNIT[targetUnit]);
}

export function convertDistance({ value, unit }: Distance, targetUnit: DistanceUnit): number {
  return value * (KILOMETERS_PER_UNIT[unit] / KILOMETERS_PER_UNIT[targetUnit]);
}

/** "0:45", "25:30" or "1:05:00". */
export function formatClockDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  const minutes = Math.floor(seconds / 60);
  const parts =
    minutes < 60 ? [minutes, seconds % 60] : [Math.floor(minutes / 60), minutes % 60, seconds % 60];
  return parts.map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0')).join(':');
}

/** Parses "m:ss", "h:mm:ss" or a number of minutes. Returns seconds, or null. */
export function parseClockDuration(text: string, separators: NumberSeparators): number | null {
  const clockText = text.normalize('NFKC').replace(/\s/g, '');
  if (/^\d*(?::[0-5]?\d){1,2}$/.test(clockText))
    return clockText.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  const minutes = parseDecimal(text, separators);
  return minutes === null ? null : Math.round(Number(minutes) * 60);
}
