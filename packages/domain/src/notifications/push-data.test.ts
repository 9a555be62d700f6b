import { expect, test } from 'vitest';
import { schema } from '../schema.ts';
import { getPushPath, getSharedItemKind } from './index.ts';

test.each([
  ['friend', 'user-a', '/friends'],
  ['shopping', 'user-a~shoppingList~list1', '/shopping/list?spaceId=user-a~shoppingList~list1&id=list1'],
  ['watch', 'user-a~watchList~list1', '/watch/list?spaceId=user-a~watchList~list1&id=list1'],
  ['meal', 'user-a~mealPlan~plan1', '/meals'],
  ['calendar', 'user-a~calendar~calendar1', '/calendar'],
  ['budget', 'user-a~budget~budget1', '/money?spaceId=user-a~budget~budget1&id=budget1'],
  ['album', 'user-a~photoAlbum~album1', '/'],
])('a %s push for %s opens %s', (itemType, itemId, expectedPath) => {
  expect(getPushPath({ itemType, itemId })).toBe(expectedPath);
});

test('every shareable entity has its own item type', () => {
  const shareableEntities = schema.entities.filter(({ shareable }) => shareable);
  expect(shareableEntities.map(({ name }) => getSharedItemKind(`user-a~${name}~id`).itemType)).not.toContain(
    'item',
  );
});
