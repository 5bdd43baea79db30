import type { Lease } from '../leases/records';
import { placeOf } from '../places/place';
import { formatDate, type CalendarDate, type DateStyle } from '../values/dates';
import { formatMoney, type Minor } from '../values/money';

export interface Formats {
  money: (amount: Minor) => string;
  date: (date: CalendarDate, style?: DateStyle) => string;
  number: (value: number) => string;
}

/** How a lease's figures are written: in the reader's locale on screen, in its place's own everywhere else. */
export const formatsOf = (
  lease: Pick<Lease, 'currency' | 'jurisdiction'>,
  locale = placeOf(lease.jurisdiction).locale,
): Formats => ({
  money: (amount) => formatMoney(amount, lease.currency, locale),
  date: (date, style = 'medium') => formatDate(date, locale, style),
  number: (value) => value.toLocaleString(locale, { maximumFractionDigits: 2 }),
});
