import { expect, test } from 'vitest';
import { describeDevice } from './describe-device.ts';

test.each([
  ['AllOne (iPhone SE (3rd generation))', { kind: 'app', name: 'iPhone SE (3rd generation)' }],
  [
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
    { kind: 'browser', name: 'Firefox on Windows' },
  ],
  ['', { kind: 'browser', name: 'Unknown device' }],
])('describes "%s"', (userAgent, expected) => {
  expect(describeDevice(userAgent)).toEqual(expected);
});
