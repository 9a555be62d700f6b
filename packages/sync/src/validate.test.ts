import { type } from 'arktype';
import { expect, test } from 'vitest';
import { defineEntity } from './entity.ts';
import { mergeValidFields } from './validate.ts';

const formatTime = ({ time }) => new Date(time).toISOString();

test.each([
  ['rule', { findIssue: formatTime }],
  ['index', { indexes: { time: formatTime } }],
])('fields on which the %s throws are rejected as invalid', (_kind, options) => {
  const entity = defineEntity({ name: 'example', fields: () => type({ time: 'number' }), ...options });
  expect(() => mergeValidFields(entity, {}, { time: 1e300 })).toThrow(
    expect.objectContaining({ reason: 'invalid' }),
  );
});
