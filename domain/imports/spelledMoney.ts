import { COUNTRIES } from '../places/place';
import type { Minor } from '../values/money';
import { unreadable, type Reading } from '../values/reading';
import { readAmount } from '../values/typedNumbers';

const CURRENCIES = new Set(COUNTRIES.map(({ currency }) => currency));

/** The currencies written with each sign, the likeliest first. */
const SIGNS: Record<string, string[]> = {
  '€': ['EUR'],
  '£': ['GBP', 'EGP'],
  '¥': ['JPY', 'CNY'],
  '₹': ['INR'],
  '₩': ['KRW'],
  '₪': ['ILS'],
  '₫': ['VND'],
  '₺': ['TRY'],
  '₱': ['PHP'],
  $: 'USD CAD AUD NZD MXN SGD HKD TWD ARS CLP COP DOP UYU BSD BBD BZD JMD TTD XCD FJD NAD'.split(' '),
  US$: ['USD'],
  C$: ['CAD'],
  CA$: ['CAD'],
  A$: ['AUD'],
  AU$: ['AUD'],
  NZ$: ['NZD'],
  MX$: ['MXN'],
  HK$: ['HKD'],
  S$: ['SGD'],
  R$: ['BRL'],
};

/** The currency that a cell or heading names by code or sign. A shared sign means the expected one if it can. */
export function currencyNamedIn(text: string, expected: string): string | undefined {
  const marks: string[] = text.toUpperCase().match(/[A-Z]*\$|[A-Z]+|[^\s\d]/g) ?? [];
  const signed = marks.flatMap((mark) => SIGNS[mark] ?? []);
  return marks.find((mark) => CURRENCIES.has(mark)) ?? (signed.includes(expected) ? expected : signed[0]);
}

/** The currency of a file that names just one, which then holds for its bare amounts too. */
export function currencyOfRents(cells: readonly string[], expected: string) {
  const [only, another] = new Set(cells.flatMap((cell) => currencyNamedIn(cell, expected) ?? []));
  return another || only === expected ? undefined : only;
}

/** A locale that writes numbers as this file does, which need not be as the user's phone does. */
export function numberLocaleOf(amounts: readonly string[], delimiter: string, usersLocale: string) {
  const shows = (pattern: RegExp) => amounts.some((amount) => pattern.test(amount));
  const [decimalComma, decimalPoint] = [shows(/\d,\d\d?(?![\d,])/), shows(/\d\.\d\d?(?!\d)/)];
  if (decimalComma !== decimalPoint) return decimalComma ? 'de-DE' : 'en-US';
  // Spreadsheets save with semicolons where the comma is the decimal mark.
  return delimiter === ';' && !shows(/\d,\d{3}/) ? 'de-DE' : usersLocale;
}

export function readMoney(cell: string, currency: string, locale: string): Reading<Minor> {
  const named = currencyNamedIn(cell, currency) ?? currency;
  if (named !== currency) return unreadable(`This is in ${named}, but the row is in ${currency}.`);
  // Accountants write a credit as "50.00 CR" or "50.00-", and a round sum as "850,-".
  const typed = cell.replace(/[.,][-–]+/, '').replace(/^(.*\d.*?) ?(cr|-)$/i, '-$1');
  const scientific = /^-?\d([.,]\d+)?e[+-]?\d\d?$/i.test(typed);
  const plain = scientific
    ? Number(typed.replace(',', '.')).toLocaleString(locale, { useGrouping: false })
    : typed;
  return readAmount(plain, currency, locale);
}
