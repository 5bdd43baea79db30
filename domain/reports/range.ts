import { addMonths, dayIn, earlier, lastDayIn, later, monthOf, type CalendarDate } from '../values/dates';

/** Both days are included. */
export type DateRange = { from: CalendarDate; to: CalendarDate };

const MOST_MONTHS = 36;

export function rangeProblem({ from, to }: DateRange): string | null {
  if (to < from) return 'Choose an end date on or after the start date.';
  return to < addMonths(from, MOST_MONTHS) ? null : `Choose a range of at most ${MOST_MONTHS} months.`;
}

/** The range cut at each month's end, so the first and last parts may be part months. */
export function monthsOf({ from, to }: DateRange): DateRange[] {
  const months = [];
  for (let first = dayIn(monthOf(from), 1); first <= to; first = addMonths(first, 1)) {
    months.push({ from: later(first, from), to: earlier(lastDayIn(monthOf(first)), to) });
  }
  return months;
}

export const monthsEndingWith = (day: CalendarDate, months: number): DateRange => ({
  from: addMonths(dayIn(monthOf(day), 1), 1 - months),
  to: lastDayIn(monthOf(day)),
});

export const yearOf = (day: CalendarDate): DateRange => ({
  from: `${day.slice(0, 4)}-01-01`,
  to: `${day.slice(0, 4)}-12-31`,
});
