import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountProblem, formatMoney, percentOf, share } from './money';
import { readAmount, readNumber } from './typedNumbers';

test('a share is rounded once, with an exact half going up', () => {
  expect([share(100_000, 15, 31), share(100_029, 15, 30), percentOf(1_050, 1.9), share(-5, 1, 2)]).toEqual([
    48_387, 50_015, 20, -3,
  ]);
  fc.assert(
    fc.property(fc.nat(100_000_000), fc.nat(366), fc.integer({ min: 1, max: 366 }), (amount, part, whole) => {
      const twiceTheError = 2 * (share(amount, part, whole) * whole - amount * part);
      expect(twiceTheError).toBeGreaterThan(-whole);
      expect(twiceTheError).toBeLessThanOrEqual(whole);
    }),
  );
});

test('the bounds of an amount follow its currency', () => {
  expect([
    amountProblem(100_000_000, 'USD'),
    amountProblem(1_000_000, 'JPY'),
    amountProblem(1, 'KWD'),
  ]).toEqual([null, null, null]);
  expect(amountProblem(100_000_001, 'USD')).toContain('1,000,000');
  expect(amountProblem(1_000_001, 'JPY')).toContain('1,000,000');
  expect(amountProblem(0, 'USD')).toContain('above 0');
});

test.each([
  ['1,200', 'en-US', 120_000],
  [' $1200 ', 'en-US', 120_000],
  ['1200 usd', 'en-US', 120_000],
  ['850,50', 'de-DE', 85_050],
  ['850,50', 'en-US', 85_050],
  ['850.5', 'de-DE', 85_050],
  ['1.200', 'de-DE', 120_000],
  ['1.200,50', 'en-US', 120_050],
  ['1’200.50', 'de-CH', 120_050],
  ['1,20,000', 'en-IN', 12_000_000],
  ['１２００', 'ja-JP', 120_000],
  ['.5', 'en-US', 50],
  ['(25.00)', 'en-US', -2_500],
])('“%s” typed in %s is %i cents', (typed, locale, value) => {
  expect(readAmount(typed, 'USD', locale)).toEqual({ ok: true, value });
});

test.each([
  ['1.200', 'en-US', 'could mean 1200 or 1.2'],
  ['1,200', 'de-DE', 'could mean 1200 or 1,2'],
  ['0.125', 'en-US', 'at most 2 decimal places'],
  ['12,34,5', 'en-US', 'Enter a number'],
  ['1e5', 'en-US', 'Enter a number'],
  ['2k', 'en-US', 'Enter a number'],
  ['', 'en-US', 'Enter a number'],
  ['9'.repeat(30), 'en-US', 'too large'],
])('“%s” typed in %s is refused: %s', (typed, locale, problem) => {
  expect(readAmount(typed, 'USD', locale)).toEqual({ ok: false, problem: expect.stringContaining(problem) });
});

test('an amount reads back from the way any locale writes it', () => {
  const locales = fc.constantFrom('en-US', 'en-GB', 'de-DE', 'fr-FR', 'en-IN', 'es-ES', 'de-CH');
  fc.assert(
    fc.property(fc.nat(100_000_000), locales, (value, locale) => {
      expect(readAmount(formatMoney(value, 'EUR', locale), 'EUR', locale)).toEqual({ ok: true, value });
    }),
  );
});

test('a percentage is read with or without its sign', () => {
  expect([readNumber('7,5 %', 'de-DE').value, readNumber('7.5', 'en-US').value]).toEqual([7.5, 7.5]);
});
