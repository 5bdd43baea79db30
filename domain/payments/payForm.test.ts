import * as v from 'valibot';
import { expect, test } from 'vitest';
import type { Owing } from './payable';
import { createPayFormSchema, listAmountOptions } from './payForm';

const OWING: Owing = {
  balance: 400_00,
  next: { dueDate: '2027-06-01', amount: 1000_00 },
  onlinePayments: 'any',
};

function parseForm(fields: object) {
  const input = { option: 'balance', customAmount: null, rail: 'card', ...fields };
  const result = v.safeParse(createPayFormSchema(OWING, 'USD'), input);
  return result.success ? result.output : v.flatten(result.issues).nested;
}

test.each([
  ['a balance and a next rent', {}, ['balance', 'next', 'custom']],
  ['full payment only', { onlinePayments: 'full' }, ['balance', 'next']],
  ['no balance', { balance: 0 }, ['next', 'custom']],
  ['no next rent', { next: null }, ['balance', 'custom']],
  ['credit that covers the next rent', { balance: -1000_00 }, []],
] as const)('lists the amount options for %s', (_, overrides, expected) => {
  expect(listAmountOptions({ ...OWING, ...overrides })).toEqual(expected);
});

test('a preset option sends no amount, even if the custom field is unparsable', () => {
  expect(parseForm({ customAmount: NaN })).toEqual({ toward: 'balance', part: null, rail: 'card' });
});

test('a custom amount may include part of the next rent', () => {
  expect(parseForm({ option: 'custom', customAmount: 900_00 })).toEqual({
    toward: 'next',
    part: 900_00,
    rail: 'card',
  });
});

test.each([
  [null, 'Enter an amount above 0.'],
  [NaN, 'Enter an amount above 0.'],
  [1400_01, 'The most you can pay right now is $1,400.00.'],
])('rejects the custom amount %s', (customAmount, expected) => {
  expect(parseForm({ option: 'custom', customAmount })).toEqual({ customAmount: [expected] });
});
