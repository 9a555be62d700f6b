import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { mayMatch } from './page.ts';

test('a page may match exactly when one of the keys is in its range', () => {
  const keyArbitrary = fc.string({ maxLength: 2 });
  fc.assert(
    fc.property(
      fc.array(keyArbitrary, { maxLength: 60, size: 'max' }),
      keyArbitrary,
      keyArbitrary,
      (keys, min, suffix) => {
        const max = min + suffix;
        expect(mayMatch({ keyRanges: { id: [min, max] } }, { index: 'id', keys })).toBe(
          keys.some((key) => key >= min && key <= max),
        );
      },
    ),
  );
});
