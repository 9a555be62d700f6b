import { SEARCH_KINDS } from '@all-one/domain/search';
import { expect, test } from 'vitest';
import { RESULT_ROUTES } from './result-route';

test('every searchable entity has a route', () => {
  const unroutedKinds = SEARCH_KINDS.filter(({ entity }) => !RESULT_ROUTES.has(entity));
  expect(unroutedKinds.map(({ entity }) => entity.name)).toEqual([]);
});
