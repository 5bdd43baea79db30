import { minorDigits, type Minor } from './money';
import { understood, unreadable, type Reading } from './reading';

interface Digits {
  negative: boolean;
  whole: string;
  fraction: string;
}

const CURRENCY_SIGNS = /(?:US|CA|AU|NZ|MX|HK|[CARS])?\$|[€£¥₹₩₪₫₺₱]/gi;
const GROUPED = /^[1-9]\d{0,2}(?:(?:,\d{3})+|(?:,\d{2})+,\d{3}|(?:\.\d{3})+|(?: \d{3})+)$/;

const decimalMarkOf = (locale: string) => ((1.5).toLocaleString(locale).includes(',') ? ',' : '.');

function readDigits(typed: string, locale: string, maxDecimals: number): Reading<Digits> {
  const text = typed.replace(/[\s'’]+/g, ' ').trim();
  const negative = /^[-−]|^\(.*\)$/.test(text);
  const bare = (negative ? text.replace(/^[-−(]|\)$/g, '') : text).trim();
  if (/^\d+$/.test(bare)) return understood({ negative, whole: bare, fraction: '' });

  const withoutMarks = (digits: string) => digits.replace(/\D/g, '');
  const [, whole = '', mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(bare) ?? [];
  if (GROUPED.test(bare)) {
    const couldBeDecimal = mark === decimalMarkOf(locale) && /^\d+$/.test(whole);
    if (!couldBeDecimal) return understood({ negative, whole: withoutMarks(bare), fraction: '' });
    if (maxDecimals < 3) {
      const small = Number(`${whole}.${fraction}`).toLocaleString(locale);
      return unreadable(`“${bare}” could mean ${withoutMarks(bare)} or ${small}. Type the one you mean.`);
    }
  }
  const wholeIsSound = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark ?? ''));
  if (!mark || !wholeIsSound || whole + fraction === '') {
    return unreadable(
      `Enter a number, such as ${(1200.5).toLocaleString(locale, { minimumFractionDigits: 2 })}.`,
    );
  }
  const decimals = fraction.replace(/0+$/, '');
  if (decimals.length > maxDecimals) {
    return unreadable(maxDecimals ? `Use at most ${maxDecimals} decimal places.` : 'Enter a whole number.');
  }
  return understood({ negative, whole: withoutMarks(whole) || '0', fraction: decimals });
}

function signed(size: number, negative: boolean): Reading<number> {
  if (size > Number.MAX_SAFE_INTEGER) return unreadable('That number is too large.');
  return understood(negative && size > 0 ? -size : size);
}

/** Reads an amount as people type it in their locale: `1,200`, `$1200`, `850,50`, `1 200,00 EUR`. */
export function readAmount(typed: string, currency: string, locale: string): Reading<Minor> {
  const places = minorDigits(currency);
  const bare = typed.normalize('NFKC').toUpperCase().replace(currency, '').replace(CURRENCY_SIGNS, '');
  const digits = readDigits(bare, locale, places);
  if (!digits.ok) return digits;
  const { negative, whole, fraction } = digits.value;
  return signed(Number(whole + fraction.padEnd(places, '0')), negative);
}

/** Reads a percentage, an area, a meter reading or a count as people type it in their locale. */
export function readNumber(typed: string, locale: string, maxDecimals = 2): Reading<number> {
  const digits = readDigits(typed.normalize('NFKC').replace('%', ''), locale, maxDecimals);
  if (!digits.ok) return digits;
  const { negative, whole, fraction } = digits.value;
  return signed(Number(`${whole}.${fraction}0`), negative);
}
