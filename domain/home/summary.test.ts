import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCollectedRatio } from './summary';

test('collection is complete exactly when something came in and nothing is outstanding', () => {
  const outstanding = fc.oneof(fc.constant(0), fc.nat(1e9));
  fc.assert(
    fc.property(fc.integer({ min: -1e6, max: 1e9 }), outstanding, (collected, outstanding) => {
      const share = getCollectedRatio({ collected, outstanding });
      expect(share).toBeGreaterThanOrEqual(0);
      expect(share > 0.99).toBe(collected > 0 && outstanding === 0);
    }),
  );
});
