import { expect, test } from 'vitest';
import { MAX_RECORDS_PER_RESPONSE } from '../limits.ts';
import { Outbox } from './outbox.ts';

test('a batch has fewer operations than a response has records', () => {
  const outbox = new Outbox();
  const operations = Array(MAX_RECORDS_PER_RESPONSE / 10).fill({});
  for (let index = 0; index < 20; index += 1) outbox.addDraft({ id: String(index), operations }, new Map());
  expect(outbox.getBatch(0)).toHaveLength(9);
});
