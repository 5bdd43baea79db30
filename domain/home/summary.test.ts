import fc from 'fast-check';
import { expect, test } from 'vitest';
import { collectedShare } from './summary';

test('collection is complete exactly when something came in and nothing is due', () => {
  const due = fc.oneof(fc.constant(0), fc.nat(1e9));
  fc.assert(
    fc.property(fc.integer({ min: -1e6, max: 1e9 }), due, (collected, due) => {
      const share = collectedShare({ collected, due });
      expect(share).toBeGreaterThanOrEqual(0);
      expect(share > 0.99).toBe(collected > 0 && due === 0);
    }),
  );
});
