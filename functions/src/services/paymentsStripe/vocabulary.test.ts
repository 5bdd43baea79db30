import { expect, test } from 'vitest';
import { fromStripeMoney, toStripeMoney } from './vocabulary';

test.each([
  ['USD', 1200_50, 1200_50],
  ['JPY', 90_000, 90_000],
  ['ISK', 250_000, 25_000_000],
  ['KWD', 350_500, 350_500],
])('%s is counted as Stripe counts it, and back', (currency, amount, theirs) => {
  const sent = toStripeMoney({ amount, currency });
  expect(sent).toEqual({ amount: theirs, currency: currency.toLowerCase() });
  expect(fromStripeMoney(sent)).toEqual({ amount, currency });
});
