import type { LeaseTerms } from '../leases/terms';
import { daysInMonth, monthOf, type CalendarDate } from '../values/dates';
import { share, type Minor } from '../values/money';
import { daysFromTo, periodsOf, type Period, type PeriodTerms } from './periods';

export type Rates = Pick<LeaseTerms, 'rentAmount' | 'rentSteps'>;

/** Monthly rent × days occupied ÷ days in the month, for days within one calendar month. */
export const proratedRent = (monthlyRent: Minor, from: CalendarDate, to: CalendarDate): Minor =>
  priceOf(
    { rentAmount: monthlyRent, rentSteps: [] },
    { from, to, wholeDays: daysInMonth(monthOf(from)), perRent: 1 },
  ).amount;

export const rentOn = ({ rentAmount, rentSteps }: Rates, date: CalendarDate): Minor =>
  rentSteps.filter((step) => step.from <= date).at(-1)?.amount ?? rentAmount;

/** What a period costs. Each day is priced at the rent then in force, and the sum is rounded once. */
export function priceOf(rates: Rates, { from, to, wholeDays, perRent }: Omit<Period, 'dueDate'>) {
  const days = daysFromTo(from, to);
  let rate = rentOn(rates, from);
  let rentDays = rate * days;
  for (const step of rates.rentSteps) {
    if (step.from <= from || step.from > to) continue;
    rentDays += (step.amount - rate) * daysFromTo(step.from, to);
    rate = step.amount;
  }
  return { amount: share(rentDays, 1, wholeDays * perRent), prorated: rentDays !== rate * wholeDays, days };
}

/** The rent charges from the start of a lease to `lastDay`. */
export const rentSchedule = (terms: PeriodTerms & Rates, lastDay: CalendarDate) =>
  Array.from(periodsOf(terms, lastDay), (period) => ({ ...period, ...priceOf(terms, period) }));
