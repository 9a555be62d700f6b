import { expect, test } from 'vitest';
import { buildAllowedEvent } from './index.ts';

const MARKER = 'typedmarker';

function filterException(exception) {
  return buildAllowedEvent({ exception: { values: [exception] } }).exception.values[0];
}

test('every property outside the allow-list is left out', () => {
  const event = buildAllowedEvent({
    message: MARKER,
    transaction: MARKER,
    server_name: MARKER,
    user: { id: 'user-1', email: MARKER, ip_address: MARKER },
    request: { url: MARKER },
    breadcrumbs: [{ message: MARKER }],
    contexts: { device: { name: MARKER } },
    extra: { value: MARKER },
    tags: { value: MARKER },
    propertyOfNewerSdk: MARKER,
    exception: {
      values: [{ type: MARKER, value: MARKER, mechanism: { type: 'generic', data: { value: MARKER } } }],
    },
  });
  expect(JSON.stringify(event)).not.toContain(MARKER);
});

test('a frame keeps its position, without a query string, source text or variables', () => {
  const position = { function: 'renderRow', lineno: 3, colno: 7 };
  const frames = [
    { ...position, filename: `app:///index.js?q=${MARKER}`, context_line: MARKER, vars: { note: MARKER } },
  ];
  expect(filterException({ stacktrace: { frames } }).stacktrace.frames).toEqual([
    { ...position, filename: 'app:///index.js' },
  ]);
});

test("a frame that names a page's URL is left out", () => {
  const frames = [{ filename: `https://example.com/invite/${MARKER}` }];
  expect(filterException({ stacktrace: { frames } }).stacktrace.frames).toEqual([]);
});

test('a frame that was parsed from the message is left out', () => {
  const frames = [{ function: MARKER, filename: `app:///${MARKER}.js` }];
  const value = `Invalid note:\n    at ${MARKER} (${MARKER}.js:1:1)`;
  expect(filterException({ value, stacktrace: { frames } }).stacktrace.frames).toEqual([]);
});
