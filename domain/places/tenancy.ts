import type { LeaseTerms } from '../leases/terms';
import { addDays, addMonths, daysBetween, type CalendarDate } from '../values/dates';
import type { FormulaInputs } from './formula';

/** What a limit can depend on. A lease or its terms will do; the rest sharpens the result. */
export interface Tenancy
  extends
    Pick<LeaseTerms, 'rentAmount' | 'currency'>,
    Partial<Pick<LeaseTerms, 'frequency' | 'startDate' | 'endDate' | 'graceDays'>> {
  pets?: boolean;
  furnished?: boolean;
  /** Dwellings in the building. */
  units?: number;
  /** How long the tenant had lived there when this lease began. */
  priorMonths?: number;
}

export function wholeMonthsBetween(from: CalendarDate, to: CalendarDate) {
  const monthNumber = (date: CalendarDate) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  const months = monthNumber(to) - monthNumber(from);
  return Math.max(0, addMonths(from, months) > to ? months - 1 : months);
}

/** Whole months in a fixed term, counting its last day. Null for a periodic lease. */
export const termMonths = ({ startDate, endDate }: Pick<Tenancy, 'startDate' | 'endDate'>) =>
  startDate && endDate ? wholeMonthsBetween(startDate, addDays(endDate, 1)) : null;

const PERIODS_A_YEAR = { weekly: 52, monthly: 12, quarterly: 4, yearly: 1 };

function periodsAYear({ frequency = 'monthly', startDate, endDate }: Tenancy) {
  if (frequency !== 'once') return PERIODS_A_YEAR[frequency];
  if (!startDate || !endDate) return 1;
  const dayAfter = addDays(endDate, 1);
  const whole = wholeMonthsBetween(startDate, dayAfter);
  const months = whole + daysBetween(addMonths(startDate, whole), dayAfter) / 30;
  return 12 / Math.max(1, months);
}

export function inputsOf(tenancy: Tenancy): FormulaInputs {
  const yearlyRent = tenancy.rentAmount * periodsAYear(tenancy);
  return {
    currency: tenancy.currency,
    rent: yearlyRent / 12,
    weeklyRent: yearlyRent / 52,
    yearlyRent,
    overdue: tenancy.rentAmount,
    // The one late fee is charged on the day after grace ends.
    daysLate: (tenancy.graceDays ?? 0) + 1,
    units: tenancy.units ?? 1,
  };
}
