import { addDays, formatDate, isCalendarDate, type CalendarDate } from '../values/dates';
import { understood, unreadable, type Reading } from '../values/reading';

export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a spelling means under each order, or null where it means none. */
type Meanings = Record<DateOrder, CalendarDate | null>;

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_OF_DAY = /(t| at |,? )\d{1,2}:\d\d.*$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const whicheverOrder = (date: CalendarDate | null): Meanings => ({ 'month-first': date, 'day-first': date });

function dateFrom(year = '', month = '', day = '') {
  const century = year.length !== 2 ? '' : year < '70' ? '20' : '19';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

export function meaningsOf(spelling: string): Meanings {
  const text = spelling.normalize('NFKC').toLowerCase().replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
  // A date cell that has lost its format shows the spreadsheet's count of days.
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text))
    return whicheverOrder(addDays(SPREADSHEET_DAY_ZERO, parseInt(text, 10)));

  const parts: string[] =
    text
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
      .replace(/(\d)(st|nd|rd|th)( of)?/, '$1')
      .match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return whicheverOrder(null);

  const word = parts.find((part) => /^[a-z]{3}/.test(part));
  const [first = '', second, third] = parts.filter((part) => part !== word);
  if (word) {
    const month = String(MONTHS.findIndex((name) => name.startsWith(word)) + 1);
    return whicheverOrder(
      first.length === 4 ? dateFrom(first, month, second) : dateFrom(second, month, first),
    );
  }
  if (first.length === 4) return whicheverOrder(dateFrom(first, second, third));
  return { 'month-first': dateFrom(third, first, second), 'day-first': dateFrom(third, second, first) };
}

const daysMeantBy = (spelling: string) =>
  [...new Set(Object.values(meaningsOf(spelling)))].filter((date) => date !== null);

export const isAmbiguous = (spelling: string) => daysMeantBy(spelling).length > 1;

/** The order that a file's own dates prove, as 31/01/2027 does. Null when they prove neither, or both. */
export function orderProvedBy(spellings: readonly string[]): DateOrder | null {
  const proved = new Set(
    spellings.map(meaningsOf).flatMap((meanings) => {
      const possible = DATE_ORDERS.filter((order) => meanings[order]);
      return possible.length === 1 ? possible : [];
    }),
  );
  const [order = null] = proved;
  return proved.size === 1 ? order : null;
}

export function readDate(spelling: string, order: DateOrder | null): Reading<CalendarDate> {
  const [monthFirst, dayFirst] = daysMeantBy(spelling);
  if (!monthFirst) return unreadable('Write a real date with its day, month and year, such as 2027-01-31.');
  if (!dayFirst || order === 'month-first') return understood(monthFirst);
  if (order === 'day-first') return understood(dayFirst);
  return unreadable(
    `This could be ${formatDate(monthFirst)} or ${formatDate(dayFirst)}. Say which comes first.`,
  );
}
