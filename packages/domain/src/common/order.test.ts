import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateOrdersAfter, planMove, sortByOrder } from './order.ts';

const buildItems = (orders) => sortByOrder(orders.map((order, index) => ({ id: `item-${index}`, order })));

test('a move among distinct keys rewrites one item', () => {
  expect(planMove(buildItems(generateOrdersAfter([], 5)), 4, 1)).toHaveLength(1);
});

test('a move gives the requested order even when keys are equal', () => {
  const orders = fc.array(fc.constantFrom('a0', 'a1', 'a2'), { minLength: 1 });
  fc.assert(
    fc.property(orders, fc.nat(), fc.nat(), (keys, from, to) => {
      const items = buildItems(keys);
      const [fromIndex, toIndex] = [from % items.length, to % items.length];
      const expected = [...items];
      expected.splice(toIndex, 0, ...expected.splice(fromIndex, 1));
      for (const { item, order } of planMove(items, fromIndex, toIndex)) item.order = order;
      expect(sortByOrder(items)).toEqual(expected);
    }),
  );
});
