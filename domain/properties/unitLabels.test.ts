import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { sortKeyOf } from '../values/sortKey';
import { labelAfter, newUnitsSchema } from './unitLabels';

test.each([
  ['Unit A', 'Unit B'],
  ['109', '110'],
  ['Suite 09', 'Suite 10'],
  ['2b', '2c'],
  ['Garden flat', ''],
  ['Unit Z', ''],
  ['', ''],
])('after "%s" comes "%s"', (label, next) => expect(labelAfter(label)).toBe(next));

test('numbered units sort by their number', () => {
  fc.assert(
    fc.property(fc.nat(99_999), fc.nat(99_999), (a, b) => {
      expect(sortKeyOf(`Unit ${a}`) < sortKeyOf(`unit ${b}`)).toBe(a < b);
    }),
  );
});

test('a repeated or missing name is reported on its own field', () => {
  const units = ['Unit A', ' unit  a', ''].map((label) => ({ label, marketRent: null }));
  expect(v.flatten(v.safeParse(newUnitsSchema, units).issues).nested).toEqual({
    '1.label': ['This name is used twice.'],
    '2.label': ['Give each one a name.'],
  });
});
