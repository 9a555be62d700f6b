import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumQuantities } from './quantity.ts';

test.each([
  [['200 g', '300g'], '500 g'],
  [['1 L', '2 litres'], '3 l'],
  [['2', '500 g'], '2 + 500 g'],
  [['2 + 500 g', '1', '250 grams'], '3 + 750 g'],
  [['1 tin', '1 tin'], '2 tins'],
  [['½ cup', '1 1/4 cups', '1½ cups'], '3.25 cups'],
  [['0.1 kg', '0.2 kg'], '0.3 kg'],
  [['1,5 kg', '1 kg'], '2,5 kg'],
  [['1,000 g', '500 g'], '1500 g'],
  [['1.000 g', '500 g'], '1500 g'],
  [['1,250 kg', '1 kg'], '1,250 kg + 1 kg'],
  [['2-3', '2-3', 'a few'], '2-3 + 2-3 + a few'],
  [['', '2 L'], '2 L'],
  [['', ''], ''],
])('%j add up to "%s"', (quantities, expected) => {
  expect(sumQuantities(quantities)).toBe(expected);
});

test('removing an added quantity gives the original', () => {
  const quantity = fc
    .tuple(fc.integer({ min: 1, max: 5000 }), fc.constantFrom('', ' g', ' ml'))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(quantity, quantity, (original, added) => {
      expect(sumQuantities([sumQuantities([original, added])], [added])).toBe(original);
    }),
  );
});
