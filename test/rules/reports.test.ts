import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { beforeAll, describe, it } from 'vitest';
import { CALCULATORS } from '@/domain/calculators/calculators';
import { CALCULATOR_KINDS } from '@/domain/calculators/records';
import { EXPENSE_CATEGORIES } from '@/domain/reports/categories';
import { useRules } from '../support/rules';

const rules = useRules();
const OWNED = { ownerId: 'ann', propertyId: 'maple', currency: 'USD' };
const RECORDS = {
  expenses: {
    ...OWNED,
    lessorId: 'ann',
    date: '2027-03-02',
    category: 'repairs',
    amount: 100_000_000,
    note: '',
    receiptKey: 'ann/receipt.jpg',
  },
  calcResults: {
    ...OWNED,
    kind: 'renewal',
    inputs: { rent: 100, increasePercent: 2.5 },
    output: { value: 103 },
    createdAt: serverTimestamp(),
  },
};

const write = (collection, changes = {}, uid = 'ann', id = randomUUID()) =>
  setDoc(doc(rules.as(uid), collection, id), { id, ...RECORDS[collection], ...changes });

beforeAll(() =>
  rules.seed({
    'properties/maple': { ownerId: 'ann', lessorId: 'ann', currency: 'USD' },
    'properties/birch': { ownerId: 'bob', lessorId: 'bob', currency: 'USD' },
  }),
);

describe.each(Object.keys(RECORDS))('%s', (collection) => {
  it('belong to their owner alone', async () => {
    const id = randomUUID();
    await assertSucceeds(write(collection, {}, 'ann', id));
    await assertSucceeds(write(collection, {}, 'ann', id));
    await assertFails(write(collection, {}, 'bob'));
    await assertFails(
      write(
        collection,
        {
          ownerId: 'bob',
          propertyId: 'birch',
          ...(collection === 'expenses' && { lessorId: 'bob', receiptKey: null }),
        },
        'bob',
        id,
      ),
    );
    await assertFails(getDoc(doc(rules.as('bob'), collection, id)));
    await assertFails(deleteDoc(doc(rules.as('bob'), collection, id)));
    await assertSucceeds(deleteDoc(doc(rules.as('ann'), collection, id)));
  });
});

describe('an expense', () => {
  it('may be in any of the app’s categories', () =>
    Promise.all(EXPENSE_CATEGORIES.map((category) => assertSucceeds(write('expenses', { category })))));

  it.each([
    { amount: 0 },
    { amount: 12.5 },
    { amount: 100_000_001 },
    { date: '03/02/2027' },
    { category: 'yachts' },
    { note: 'x'.repeat(501) },
    { receiptKey: 'bob/receipt.jpg' },
    { propertyId: 'birch', lessorId: 'bob' },
    { lessorId: 'bob' },
    { currency: 'EUR' },
    { approved: true },
  ])('is refused with %o', (changes) => assertFails(write('expenses', changes)));

  it('can still be corrected after its property changes owner', async () => {
    const id = randomUUID();
    await rules.seed({ [`expenses/${id}`]: { ...RECORDS.expenses, id, lessorId: 'earlier' } });
    await assertSucceeds(updateDoc(doc(rules.as('ann'), 'expenses', id), { amount: 5 }));
  });
});

describe('a saved calculation', () => {
  it.each(CALCULATOR_KINDS)('may hold every input of %s, with or without a property', (kind) => {
    const inputs = Object.fromEntries(CALCULATORS[kind].fields({}).map(({ name }) => [name, '2027-03-02']));
    return assertSucceeds(write('calcResults', { kind, inputs, propertyId: null }));
  });

  it.each([
    { propertyId: 'birch' },
    { kind: 'mortgage' },
    { inputs: { rent: 'x'.repeat(11) } },
    { inputs: { essay: 1 } },
    { output: { value: 'many' } },
    { createdAt: '2020-01-01T00:00:00.000Z' },
  ])('is refused with %o', (changes) => assertFails(write('calcResults', changes)));
});
