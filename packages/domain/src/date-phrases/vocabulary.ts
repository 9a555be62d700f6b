// Sources of regular expressions, without capturing groups. They are matched without regard to case.

export const WEEKDAY = '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thu(?:rs?)?|fri|sat|sun)';

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';

export const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
export const COUNT = `(?:[1-9]\\d{0,2}|${NUMBER_WORDS.join('|')})`;
export const ORDINAL_DAY = '(?:[1-9]|[12]\\d|3[01])(?:st|nd|rd|th)';

const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
export const CALENDAR_DATE = `(?:(?:the )?${DAY} (?:of )?${MONTH}|${MONTH} ${DAY})(?:,? 20\\d\\d)?`;
export const DAY_PART = '(?:morning|afternoon|evening|night)';

const CLOCK_12 = '(?:1[0-2]|0?[1-9])(?:[:.][0-5]\\d)?';
const MERIDIEM = ' ?(?:[ap]m|[ap]\\.m\\.?)';
const CLOCK_24 = '(?:[01]?\\d|2[0-3]):[0-5]\\d';
const RANGE_SEPARATOR = '(?: ?[-–] ?| to | until )';

export const TIME_12 = `(?:${CLOCK_12}(?:${MERIDIEM})?${RANGE_SEPARATOR})?${CLOCK_12}${MERIDIEM}`;
export const TIME_24 = `${CLOCK_24}(?:${RANGE_SEPARATOR}${CLOCK_24})?`;

/** Matches `source` as whole words: not in "sunscreen", "Friday's" or "today.pdf". */
export function compileWords(source: string): RegExp {
  return new RegExp(`(?<=^| )(?:${source})(?=[,.;:!?]*(?: |$))`, 'gi');
}
