import { formatMoney, maxAmount, minorDigits, toMinor, type Minor } from '../values/money';

export const DEBIT_RAILS = ['ach', 'acss', 'bacs', 'sepa', 'becs'] as const;
export type DebitRail = (typeof DEBIT_RAILS)[number];

/** A way that money travels online: a card, or one region's bank debit. */
export const RAILS = ['card', ...DEBIT_RAILS] as const;
export type Rail = (typeof RAILS)[number];

interface Debit {
  name: string;
  currency: string;
  businessDays: number;
  /** The most that one debit may be, in major units. */
  most: number;
}

export const DEBITS: Record<DebitRail, Debit> = {
  ach: { name: 'ACH', currency: 'USD', businessDays: 4, most: 999_999.99 },
  acss: { name: 'Pre-authorized debit', currency: 'CAD', businessDays: 5, most: 999_999.99 },
  bacs: { name: 'Bacs Direct Debit', currency: 'GBP', businessDays: 7, most: 10_000 },
  sepa: { name: 'SEPA Direct Debit', currency: 'EUR', businessDays: 6, most: 10_000 },
  becs: { name: 'BECS Direct Debit', currency: 'AUD', businessDays: 2, most: 10_000 },
};

const SEPA_COUNTRIES =
  'AT BE BG CH CY CZ DE DK EE ES FI FR GI GR HR HU IE IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(' ');
const CARD_ONLY_COUNTRIES = 'AE BR HK JP MX MY NZ SG TH'.split(' ');
const NATIONAL_DEBITS: Record<string, DebitRail> = { US: 'ach', CA: 'acss', GB: 'bacs', AU: 'becs' };

export const debitRailIn = (country: string): DebitRail | null =>
  NATIONAL_DEBITS[country] ?? (SEPA_COUNTRIES.includes(country) ? 'sepa' : null);

/** Whether the payment service pays out to owners in a country. */
export const isServed = (country: string) =>
  debitRailIn(country) !== null || CARD_ONLY_COUNTRIES.includes(country);

/** Bank first: it costs the owner far less than a card. */
export const railsFor = (debit: DebitRail | null, currency: string): Rail[] =>
  debit && DEBITS[debit].currency === currency ? [debit, 'card'] : ['card'];

export const methodOf = (rail: Rail) => (rail === 'card' ? 'card' : 'bank');

// The service judges other currencies by the day's exchange rate, so it has the last word on those.
const LEAST: Record<string, number> = { USD: 0.5, CAD: 0.5, EUR: 0.5, AUD: 0.5, GBP: 0.3, JPY: 50 };

/** Why the payment service would not carry an amount this way, or null. */
export function railProblem(rail: Rail, amount: Minor, currency: string): string | null {
  const money = (minor: Minor) => formatMoney(minor, currency);
  const least = toMinor(LEAST[currency] ?? 0, currency);
  if (amount < least) return `The smallest online payment is ${money(least)}.`;
  if (minorDigits(currency) === 3 && amount % 10 !== 0) return `Online payments go in steps of ${money(10)}.`;
  const most = rail === 'card' ? maxAmount(currency) : toMinor(DEBITS[rail].most, currency);
  return amount > most ? `One ${methodOf(rail)} payment can be at most ${money(most)}.` : null;
}
