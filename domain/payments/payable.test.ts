import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { amountToCollect } from './payable';
import { isServed, railProblem, railsFor } from './rails';

const owing = { balance: 100_000, next: { dueDate: '2027-03-01', amount: 120_000 }, onlinePayments: 'any' };
const all = { toward: 'balance', part: null, rail: 'card' };
const collect = (changes, choice = {}, underWay = []) =>
  amountToCollect({ ...owing, ...changes }, 'USD', { ...all, ...choice }, underWay);

describe('the amount to collect', () => {
  test.each([
    ['the balance', {}, {}, 100_000],
    ['a part', {}, { part: 25_050 }, 25_050],
    ['the balance with next rent', {}, { toward: 'next' }, 220_000],
    ['next rent less credit', { balance: -20_000 }, { toward: 'next' }, 100_000],
    [
      'next rent whole, where parts are barred',
      { balance: 0, onlinePayments: 'full' },
      { toward: 'next' },
      120_000,
    ],
  ])('is %s', (_, changes, choice, amount) => expect(collect(changes, choice)).toBe(amount));

  test.each([
    [{ onlinePayments: 'off' }, {}, 'turned off'],
    [{ onlinePayments: 'full' }, { part: 99_999 }, 'only the full amount'],
    [{ balance: 0 }, {}, 'nothing left'],
    [{ balance: 0, next: null }, { toward: 'next' }, 'nothing left'],
    [{}, { part: 100_001 }, 'right now is $1,000.00'],
    [{}, { part: 49 }, 'smallest online payment is $0.50'],
  ])('is refused for %j and %j', (changes, choice, words) => {
    expect(() => collect(changes, choice)).toThrow(words);
  });

  test('leaves out what a roommate is paying', () => {
    expect(collect({}, {}, [{ payerName: 'Sam', amount: 40_000 }])).toBe(60_000);
    expect(() => collect({}, {}, [{ payerName: 'Sam', amount: 100_000 }])).toThrow('Sam is paying $1,000.00');
  });

  test('never adds up to more than the balance, whoever asks for what', () => {
    const parts = fc.array(fc.option(fc.integer({ min: 50, max: 100_000 })), { minLength: 1 });
    fc.assert(
      fc.property(parts, (asked) => {
        const underWay = [];
        for (const part of asked) {
          try {
            underWay.push({ payerName: 'Sam', amount: collect({}, { part }, underWay) });
          } catch (error) {
            expect(error.code).toMatch(/payment_under_way|more_than_payable|amount_outside_limits/);
          }
        }
        expect(underWay).not.toEqual([]);
        expect(underWay.reduce((sum, { amount }) => sum + amount, 0)).toBeLessThanOrEqual(100_000);
      }),
    );
  });
});

describe('rails', () => {
  test('a debit is offered only in its own currency', () => {
    expect(railsFor('sepa', 'EUR')).toEqual(['sepa', 'card']);
    expect(railsFor('sepa', 'PLN')).toEqual(['card']);
    expect(railsFor(null, 'USD')).toEqual(['card']);
  });

  test('each has its own limits', () => {
    expect(railProblem('bacs', 1_000_000, 'GBP')).toBeNull();
    expect(railProblem('bacs', 1_000_001, 'GBP')).toBe('One bank payment can be at most £10,000.00.');
    expect(railProblem('ach', 100_000_000, 'USD')).toContain('$999,999.99');
    expect(railProblem('card', 100_000_000, 'USD')).toBeNull();
    expect(railProblem('card', 49, 'JPY')).toContain('¥50');
    expect(railProblem('card', 100_005, 'KWD')).toContain('steps of');
  });

  test('not every country is served', () => {
    expect(['US', 'DE', 'NZ', 'NG'].map(isServed)).toEqual([true, true, true, false]);
  });
});
