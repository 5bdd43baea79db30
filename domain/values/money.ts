import * as v from 'valibot';
import { memoize } from './memoize';

/** A whole number of a currency's minor unit: cents, pence, yen. */
export type Minor = number;

const MAX_MAJOR = 1_000_000;

const currencyFormat = memoize(
  (locale: string, currency: string) => new Intl.NumberFormat(locale, { style: 'currency', currency }),
);

export const minorDigits = memoize(
  (currency: string) => currencyFormat('en-US', currency).resolvedOptions().maximumFractionDigits ?? 2,
);

export const toMajor = (amount: Minor, currency: string) => amount / 10 ** minorDigits(currency);

export const toMinor = (major: number, currency: string): Minor =>
  share(10 ** minorDigits(currency), major, 1);

export const formatMoney = (amount: Minor, currency: string, locale = 'en-US') =>
  currencyFormat(locale, currency).format(toMajor(amount, currency) || 0);

const millionths = (value: number) => BigInt(Math.round(Math.abs(value) * 1e6));

/** `amount × part ÷ whole`, rounded once, half up. Integer arithmetic, since floats misplace exact halves. */
export function share(amount: Minor, part: number, whole: number): Minor {
  const divisor = millionths(whole);
  const size = Number((2n * BigInt(Math.abs(amount)) * millionths(part) + divisor) / (2n * divisor));
  return amount * part * whole < 0 && size > 0 ? -size : size;
}

export const percentOf = (amount: Minor, percent: number): Minor => share(amount, percent, 100);

export const sumOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number) =>
  items.reduce((total, item) => total + amountOf(item), 0);

export const maxAmount = (currency: string): Minor => toMinor(MAX_MAJOR, currency);

const TOO_SMALL = 'Enter an amount above 0.';
const TOO_LARGE = 'Enter an amount of at most 1,000,000.';

/** Why a rent, deposit, fee, charge, payment or expense is out of bounds in its currency, or null. */
export function amountProblem(amount: Minor, currency: string): string | null {
  if (amount <= 0) return TOO_SMALL;
  return amount > maxAmount(currency) ? TOO_LARGE : null;
}

export const currencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'Choose a currency.'));

/** Any sum, such as a balance, a total or a purchase price. */
export const minorSchema = v.pipe(v.number('Enter an amount.'), v.safeInteger('Enter an amount.'));

// A schema cannot see the currency, so it allows the widest one and `amountProblem` gives the exact bound.
const withinAnyCurrency = v.maxValue<number, number, string>(MAX_MAJOR * 1000, TOO_LARGE);
export const amountSchema = v.pipe(minorSchema, v.minValue(1, TOO_SMALL), withinAnyCurrency);
export const amountOrZeroSchema = v.pipe(minorSchema, v.minValue(0, 'Enter 0 or more.'), withinAnyCurrency);
