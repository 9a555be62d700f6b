import * as fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { getLocalTime, isValidDate, timeType } from '../common/index.ts';
import { describeRule, isValidRule } from '../recurrence/index.ts';
import { parseDatedLine } from './index.ts';

const THURSDAY_MORNING = { date: '2027-01-07', time: '10:00' };

const parseLine = (text, options = {}) => parseDatedLine(text, { now: THURSDAY_MORNING, ...options });

afterEach(() => vi.unstubAllEnvs());

test.each([
  'Buy sunscreen',
  'Marinate tofu',
  'Paint 3rd bedroom',
  'Buy sun cream',
  'Get some sun',
  'Study for SAT',
  'Fix sat nav',
  'Run 5m',
  '12.50 lunch',
  'Call May',
  'March on parliament',
  'Buy 2 may bank holiday tickets',
  'Sunday roast ingredients',
  'Shop on Black Friday',
  "Type up Friday's notes",
  'Type up notes from Monday',
  'Open today.pdf',
  'Morning run',
  'Watch Friday Night Lights',
  'Keep receipt until 30 march',
  'Read pages 10-12',
  'Use 1/2 cup',
  'Read part 1/2',
  'Look at 5 flats',
  'Write weekly report',
  'Book the 5pm train',
  'Learn Spanish in 30 days book',
  'Party 31 feb',
  'Party february 31',
  'tomorrow',
  '',
])('finds no date in "%s"', (text) => {
  expect(parseLine(text)).toBeNull();
});

test.each([
  ['Pay rent tomorrow', 'Pay rent', '2027-01-08', null],
  ['Essay draft friday 5pm', 'Essay draft', '2027-01-08', '17:00'],
  ['  Essay   draft  FRIDAY 5 PM ', 'Essay draft', '2027-01-08', '17:00'],
  ['Essay draft, 5:30 p.m. on Fri.', 'Essay draft', '2027-01-08', '17:30'],
  ['essay due friday', 'essay', '2027-01-08', null],
  ['dentist tue 3pm', 'dentist', '2027-01-12', '15:00'],
  ['Brunch sun 11am', 'Brunch', '2027-01-10', '11:00'],
  ['dinner tomorrow lasagne', 'dinner lasagne', '2027-01-08', null],
  ['Tomorrow: call the bank', 'call the bank', '2027-01-08', null],
  ['Call on monday about the car', 'Call about the car', '2027-01-11', null],
  ['Report thursday', 'Report', '2027-01-07', null],
  ['Report next friday', 'Report', '2027-01-15', null],
  ['Report next week', 'Report', '2027-01-11', null],
  ['Tidy this weekend', 'Tidy', '2027-01-09', null],
  ['Chase in 3 days', 'Chase', '2027-01-10', null],
  ['Renew in 2 months', 'Renew', '2027-03-07', null],
  ['Exam 15th of March at 09:30', 'Exam', '2027-03-15', '09:30'],
  ['Exam fri 15 jan', 'Exam', '2027-01-15', null],
  ['Exam jan 5', 'Exam', '2028-01-05', null],
  ['Exam 2027-03-04', 'Exam', '2027-03-04', null],
  ['Exam on 1/2', 'Exam', '2027-02-01', null],
  ['Rent on the 1st', 'Rent', '2027-02-01', null],
  ['Call Jan 5pm', 'Call Jan', '2027-01-07', '17:00'],
  ['Call Jan 5 pm', 'Call Jan', '2027-01-07', '17:00'],
  ['Call bank tomorrow morning', 'Call bank', '2027-01-08', '09:00'],
  ['Call bank this morning', 'Call bank', '2027-01-07', null],
  ['Call bank this evening', 'Call bank', '2027-01-07', '19:00'],
  ['Quiz saturday night at 8', 'Quiz', '2027-01-09', '20:00'],
  ['Meet at 5', 'Meet', '2027-01-07', '17:00'],
  ['Film tonight at 9', 'Film', '2027-01-07', '21:00'],
  ['Stretch 9am', 'Stretch', '2027-01-08', '09:00'],
  ['Submit friday midnight', 'Submit', '2027-01-08', '23:59'],
  ['Read chapter 3 tomorrow', 'Read chapter 3', '2027-01-08', null],
  ['Pay 12.50 tomorrow', 'Pay 12.50', '2027-01-08', null],
  ['Buy sun cream saturday', 'Buy sun cream', '2027-01-09', null],
  ['Plan Sunday roast tomorrow', 'Plan Sunday roast', '2027-01-08', null],
  ['Turn the heating on tomorrow', 'Turn the heating on', '2027-01-08', null],
])('reads "%s"', (text, title, date, time) => {
  expect(parseLine(text)).toEqual({ title, date, time, endTime: null, rule: null });
});

test.each([
  ['every day', 'Daily', '2027-01-07'],
  ['daily', 'Daily', '2027-01-07'],
  ['every 3 days', 'Every 3 days', '2027-01-07'],
  ['every monday', 'Weekly on Monday', '2027-01-11'],
  ['every other Monday', 'Every 2 weeks on Monday', '2027-01-11'],
  ['every mon, wed and fri', 'Weekly on Mon, Wed, Fri', '2027-01-08'],
  ['every weekday', 'Weekly on weekdays', '2027-01-07'],
  ['every two weeks on tue', 'Every 2 weeks on Tuesday', '2027-01-12'],
  ['every month', 'Monthly on day 7', '2027-01-07'],
  ['every 21st', 'Monthly on day 21', '2027-01-21'],
  ['every 3 months on the 1st', 'Every 3 months on day 1', '2027-02-01'],
  ['every second tuesday', 'Monthly on the second Tuesday', '2027-01-12'],
  ['every last friday of the month', 'Monthly on the last Friday', '2027-01-29'],
  ['every last day', 'Monthly on the last day', '2027-01-31'],
  ['every year on 3 march', 'Yearly', '2027-03-03'],
  ['every week starting 1 feb', 'Weekly on Monday', '2027-02-01'],
  ['every day at 8am', 'Daily', '2027-01-08'],
])('reads the repeat "%s"', (phrase, expectedDescription, expectedDate) => {
  const { title, rule, date } = parseLine(`Bins ${phrase}`);
  expect([title, describeRule(rule, date), date]).toEqual(['Bins', expectedDescription, expectedDate]);
});

test.each(['3-4:30pm', 'from 3pm to 4.30pm', '15:00-16:30'])('reads the time range "%s"', (phrase) => {
  expect(parseLine(`Seminar ${phrase}`)).toMatchObject({ title: 'Seminar', time: '15:00', endTime: '16:30' });
});

test('reads the end of a repeat', () => {
  expect(parseLine('Lab report every monday 9am until 22 march')).toMatchObject({
    title: 'Lab report',
    date: '2027-01-11',
    rule: 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270322',
  });
});

test('reads a numeric date month first when asked to', () => {
  expect(parseLine('Exam 03/04', { isMonthFirst: true }).date).toBe('2027-03-04');
});

test('leaves a repeat in the title where repeats are not allowed', () => {
  expect(parseLine('Stretch every monday', { allowsRepeat: false })).toBeNull();
});

describe.each([
  ['Europe/London', '+00:00'],
  ['America/New_York', '-05:00'],
  ['Pacific/Auckland', '+13:00'],
  ['Asia/Kolkata', '+05:30'],
])('with the device in %s', (timeZone, offset) => {
  test.each(['00:00', '23:59'])('"tomorrow" at %s is the next local day', (time) => {
    vi.stubEnv('TZ', timeZone);
    const now = getLocalTime(Date.parse(`2027-01-07T${time}${offset}`), timeZone);
    expect(parseLine('Pay rent tomorrow', { now })).toMatchObject({ title: 'Pay rent', date: '2027-01-08' });
  });

  test.each(['2027-03-14', '2027-03-28', '2027-09-26'])('a time is kept as typed on %s', (date) => {
    vi.stubEnv('TZ', timeZone);
    const now = { date, time: '00:10' };
    expect(parseLine('Feed today 1:30-2:30am', { now })).toMatchObject({
      date,
      time: '01:30',
      endTime: '02:30',
    });
  });
});

test('any mix of words gives valid values and keeps every ordinary word', () => {
  const words =
    'essay every other on at by the in next 2 31 1st 5pm 9:30 13/13 feb friday day months today ,'.split(' ');
  const countEssays = (text) => text.split('essay').length;
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { maxLength: 8 }), (lineWords) => {
      const text = lineWords.join(' ');
      const result = parseLine(text);
      fc.pre(result !== null);
      expect(countEssays(result.title)).toBe(countEssays(text));
      expect(isValidDate(result.date)).toBe(true);
      expect(result.time === null || timeType.allows(result.time)).toBe(true);
      expect(result.rule === null || isValidRule(result.rule)).toBe(true);
    }),
    { numRuns: 500 },
  );
});
