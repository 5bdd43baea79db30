import type { LeaseTerms } from '../leases/terms';
import {
  addDays,
  addMonths,
  dayIn,
  daysBetween,
  earlier,
  later,
  monthOf,
  type CalendarDate,
} from '../values/dates';

export type PeriodTerms = Pick<
  LeaseTerms,
  'startDate' | 'endDate' | 'frequency' | 'dueDay' | 'monthsRunFromDueDay'
>;

/** The days that one rent charge pays for. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
  dueDate: CalendarDate;
  /** Its length had neither end been cut short. */
  wholeDays: number;
  /** How many such periods the agreed rent pays for: 1, until a longer rent continues by the month. */
  perRent: number;
}

/** Counts both end days. */
export const daysFromTo = (from: CalendarDate, to: CalendarDate) => daysBetween(from, to) + 1;

interface Cycle {
  startOf: (index: number) => CalendarDate;
  dueDay?: number;
  perRent?: number;
}

function* cut(cycle: Cycle, firstDay: CalendarDate, lastDay: CalendarDate | null): Generator<Period, void> {
  const { startOf, dueDay, perRent = 1 } = cycle;
  for (let index = 0, start = startOf(0); ; index++) {
    const from = later(start, firstDay);
    if (lastDay && from > lastDay) return;
    const nextStart = startOf(index + 1);
    const to = lastDay && lastDay < nextStart ? lastDay : addDays(nextStart, -1);
    const dueDate = dueDay && index > 0 ? earlier(dayIn(monthOf(from), dueDay), to) : from;
    yield { from, to, dueDate, wholeDays: daysBetween(start, nextStart), perRent };
    start = nextStart;
  }
}

function monthlyCycle({ startDate, dueDay, monthsRunFromDueDay }: PeriodTerms): Cycle {
  const anchor = dayIn(monthOf(startDate), monthsRunFromDueDay ? dueDay : 1);
  return { startOf: (index) => addMonths(anchor, anchor > startDate ? index - 1 : index), dueDay };
}

const MONTHS_IN = { quarterly: 3, yearly: 12 };

/** A lease's rent periods in order. With no last day they never run out. */
export function* periodsOf(terms: PeriodTerms, lastDay: CalendarDate | null): Generator<Period, void> {
  const { startDate, endDate, frequency } = terms;
  const everyDays = (days: number) => (index: number) => addDays(startDate, days * index);
  if (frequency === 'monthly') return yield* cut(monthlyCycle(terms), startDate, lastDay);
  if (frequency === 'weekly') return yield* cut({ startOf: everyDays(7) }, startDate, lastDay);

  const termEnd = endDate && lastDay ? earlier(endDate, lastDay) : (endDate ?? lastDay);
  const termDays = daysFromTo(startDate, endDate ?? startDate);
  const months = frequency === 'once' ? (termDays * 12) / 365 : MONTHS_IN[frequency];
  yield* frequency === 'once'
    ? cut({ startOf: everyDays(termDays) }, startDate, endDate ? termEnd : startDate)
    : cut({ startOf: (index) => addMonths(startDate, months * index) }, startDate, termEnd);

  if (!endDate) return;
  const continuesFrom = addDays(endDate, 1);
  yield* cut(
    { startOf: (index) => addMonths(continuesFrom, index), perRent: months },
    continuesFrom,
    lastDay,
  );
}
