import { addDays as addDaysTo } from 'date-fns/addDays';
import { addMonths as addMonthsTo } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import * as v from 'valibot';
import { memoize } from './memoize';

/** A day on the calendar, `YYYY-MM-DD`. It is the same day in every time zone, and sorts as text. */
export type CalendarDate = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** A moment, as `Date.toISOString` writes it. It sorts as text. */
export type Instant = string;

export interface Clock {
  now(): Instant;
}

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

// Noon keeps a daylight-saving change from moving the day.
const atLocalNoon = (date: CalendarDate) => new Date(`${date}T12:00:00`);
const dayOf = (moment: Date): CalendarDate => formatISO(moment, { representation: 'date' });

export const addDays = (date: CalendarDate, days: number) => dayOf(addDaysTo(atLocalNoon(date), days));
/** A day that the later month lacks becomes its last: 31 January plus one month is 28 February. */
export const addMonths = (date: CalendarDate, months: number) =>
  dayOf(addMonthsTo(atLocalNoon(date), months));
/** Positive when `to` is later; 0 for the same day. */
export const daysBetween = (from: CalendarDate, to: CalendarDate) =>
  differenceInCalendarDays(atLocalNoon(to), atLocalNoon(from));

export const monthOf = (date: CalendarDate): Month => date.slice(0, 7);
export const dayOfMonth = (date: CalendarDate) => Number(date.slice(8, 10));
export const dayIn = (month: Month, day: number): CalendarDate => `${month}-${String(day).padStart(2, '0')}`;
export const daysInMonth = (month: Month) => getDaysInMonth(atLocalNoon(dayIn(month, 1)));
export const lastDayIn = (month: Month) => dayIn(month, daysInMonth(month));
/** 0 is Sunday. */
export const weekdayOf = (date: CalendarDate) => atLocalNoon(date).getDay();
export const earlier = (a: string, b: string) => (a < b ? a : b);
export const later = (a: string, b: string) => (a > b ? a : b);

export const isCalendarDate = (text: string) =>
  /^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
  dayOfMonth(text) <= daysInMonth(monthOf(text));

export const addMs = (instant: Instant, ms: number): Instant =>
  new Date(Date.parse(instant) + ms).toISOString();

const wallClock = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

function wallTime(epochMs: number, timeZone: string) {
  const [month, day, year, hour, minute] = wallClock(timeZone).format(epochMs).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

export const todayIn = (timeZone: string, now: Instant): CalendarDate =>
  wallTime(Date.parse(now), timeZone).slice(0, 10);

/** The first moment of a day in a time zone. */
export function startOfDayIn(timeZone: string, date: CalendarDate): Instant {
  const midnightUtc = Date.parse(date);
  // The offset may change near midnight, so both neighbouring offsets are tried.
  const starts = [midnightUtc - DAY_MS, midnightUtc + DAY_MS]
    .map((probe) => midnightUtc - (Date.parse(`${wallTime(probe, timeZone)}Z`) - probe))
    .filter((start) => wallTime(start, timeZone) >= date);
  return new Date(Math.min(...starts)).toISOString();
}

function isTimeZone(name: string) {
  try {
    return Boolean(wallClock(name));
  } catch {
    return false;
  }
}

const DATE_STYLES = {
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  dayAndMonth: { month: 'short', day: 'numeric' },
  monthAndYear: { year: 'numeric', month: 'long' },
  month: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

const dateFormat = memoize(
  (locale: string, style: DateStyle) =>
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
);

export const formatDate = (date: CalendarDate, locale = 'en-US', style: DateStyle = 'long') =>
  dateFormat(locale, style).format(Date.parse(date));

const instantFormat = memoize(
  (locale: string, timeZone: string) =>
    new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES.medium,
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
      timeZoneName: 'short',
    }),
);

export const formatInstant = (instant: Instant, timeZone: string, locale = 'en-US') =>
  instantFormat(locale, timeZone).format(Date.parse(instant));

export const dateSchema = v.pipe(
  v.string('Choose a date.'),
  v.length(10, 'Choose a date.'),
  v.check(isCalendarDate, 'Choose a date.'),
);
export const monthSchema = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
export const instantSchema = v.pipe(v.string(), v.isoTimestamp());
export const timeZoneSchema = v.pipe(v.string(), v.maxLength(64), v.check(isTimeZone, 'Choose a time zone.'));
