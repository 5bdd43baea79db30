import { getCalendars, getLocales } from 'expo-localization';
import { useState } from 'react';
import {
  formatDate,
  formatInstant,
  todayIn,
  type CalendarDate,
  type DateStyle,
  type Instant,
} from '@/domain/values/dates';
import { formatMoney, type Minor } from '@/domain/values/money';

function deviceFormat() {
  const locale = getLocales()[0].languageTag;
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  return {
    locale,
    timeZone,
    money: (amount: Minor, currency: string) => formatMoney(amount, currency, locale),
    date: (date: CalendarDate, style: DateStyle = 'medium') => formatDate(date, locale, style),
    instant: (instant: Instant) => formatInstant(instant, timeZone, locale),
    day: (instant: Instant) => formatDate(todayIn(timeZone, instant), locale, 'medium'),
    number: (value: number) => value.toLocaleString(locale),
    percent: (share: number) => share.toLocaleString(locale, { style: 'percent' }),
  };
}

let format: ReturnType<typeof deviceFormat> | undefined;
// Asking for the time zone is slow, and every row of a list formats something.
const sharedFormat = () => (format ??= deviceFormat());

/** Writes money, dates and numbers as the device's locale does. */
export const useFormat = () => useState(sharedFormat)[0];
