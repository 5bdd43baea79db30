import { AppError } from '../errors/AppError';
import type { CalendarDate } from '../values/dates';
import type { Book } from './book';
import { formatsOf } from './leaseFormats';

export function refuse(problem: string | null) {
  if (problem) throw new AppError('invalid', { problem });
}

/** The days that a date picker offers, and so the only ones that the server accepts. */
export interface DateRange {
  min: CalendarDate;
  max: CalendarDate;
}

export function requireWithin({ lease }: Book, day: CalendarDate, { min, max }: DateRange) {
  const { date } = formatsOf(lease);
  if (day < min) refuse(`Choose ${date(min)} or later.`);
  if (day > max) refuse(`Choose ${date(max)} or earlier.`);
}
