import { expect, test } from 'vitest';
import { getLinkTarget } from './link-target';

test.each([
  ['https://example.com/money/limits?month=2027-01', '/money/limits?month=2027-01'],
  ['https://example.com/invite#abc', '/invite#abc'],
  ['allone://money/limits', '/money/limits'],
  ['allone:///friends', '/friends'],
])('%s leads to %s', (url, expected) => {
  expect(getLinkTarget(url)).toBe(expected);
});

test('a link cannot lead to another host', () => {
  expect(getLinkTarget('https://example.com//other.example/page')).toBe('/other.example/page');
});

test.each([
  'https://example.com',
  'https://example.com/?source=mail',
  'https://example.com/sign-up/',
  'allone://',
  'allone://social-callback?code=abc',
])('%s has no target', (url) => {
  expect(getLinkTarget(url)).toBeNull();
});
