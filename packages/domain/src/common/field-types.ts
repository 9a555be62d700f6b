import { RECORD_ID_PATTERN, SPACE_ID_PATTERN } from '@all-one/sync';
import { type, type Type } from 'arktype';
import { isValidDate } from './dates.ts';

// Every `message` in this file is shown to the user beside the form field.

export const MAX_NAME_LENGTH = 500;
export const MAX_NOTE_LENGTH = 20_000;

/** Text that must not be blank. `blankMessage` says what to enter. */
export function createNameType(blankMessage: string, maxLength = MAX_NAME_LENGTH): Type<string> {
  return type('string').narrow((text, context) => {
    if (text.trim() === '') return context.reject({ message: blankMessage });
    return text.length <= maxLength || context.reject({ message: `Use at most ${maxLength} characters` });
  });
}

/** Text that may be empty. */
export function createTextType(maxLength: number): Type<string> {
  return type.string.atMostLength(maxLength).configure({ message: `Use at most ${maxLength} characters` });
}

export function createIntegerType(min: number, max: number): Type<number> {
  return type('number.integer')
    .atLeast(min)
    .atMost(max)
    .configure({ message: `Enter a whole number from ${min} to ${max}` });
}

export function createDecimalType(min: number, max: number): Type<number> {
  return type.number
    .atLeast(min)
    .atMost(max)
    .configure({ message: `Enter a number from ${min} to ${max}` });
}

export const noteType = createTextType(MAX_NOTE_LENGTH);

/** YYYY-MM-DD. */
export const dateType = type('string').narrow(isValidDate).configure({ message: 'Choose a date' });
/** YYYY-MM. */
export const monthType: Type<string> = type(/^\d{4}-(?:0[1-9]|1[0-2])$/);
/** HH:MM on the 24-hour clock. */
export const timeType: Type<string> = type(/^(?:[01]\d|2[0-3]):[0-5]\d$/).configure({
  message: 'Choose a time',
});
/** Epoch milliseconds up to the year 9999. */
export const timestampType = type('0 <= number.integer <= 253402300799999');

export const recordIdType: Type<string> = type(RECORD_ID_PATTERN);
export const spaceIdType: Type<string> = type(SPACE_ID_PATTERN);

/** The theme gives each name a light and a dark value. */
export const COLOR_NAMES = [
  'orange',
  'green',
  'blue',
  'purple',
  'pink',
  'teal',
  'yellow',
  'red',
  'indigo',
  'brown',
  'gray',
] as const;
export type ColorName = (typeof COLOR_NAMES)[number];
export const colorType = type.enumerated(...COLOR_NAMES);
