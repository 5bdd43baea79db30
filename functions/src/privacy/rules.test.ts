import { expect, test } from 'vitest';
import { declaredInDomain } from '@/dev/build/declaredInDomain';
import type { Collection } from '@/domain/data/collection';
import { DELETION_RULES, UNTOUCHED } from './rules';

test('every collection has a deletion rule or a stated exemption', async () => {
  const coveredNames = [
    ...DELETION_RULES.flatMap(({ covers }) => covers),
    ...UNTOUCHED.map(([collection]) => collection),
  ].map(({ name }) => name);
  const declaredNames = (await declaredInDomain<Collection>('collection')).map(({ name }) => name);
  expect(new Set(coveredNames)).toEqual(new Set(declaredNames));
});

test('rule names are unique, because a deletion records its progress by name', () => {
  const names = DELETION_RULES.map(({ name }) => name);
  expect(new Set(names).size).toBe(names.length);
});
