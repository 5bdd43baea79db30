import { withValues, type Answers } from '../drafting/answers';
import { startDate } from '../drafting/questions/term';
import { valuesFromTerms } from '../drafting/termsOf';
import { termMonths } from '../places/tenancy';
import { addDays } from '../values/dates';
import { lastingValues } from './lastingAnswers';
import type { Lease } from './records';
import { lastDayAfter } from './termLength';

const USUAL_TERM_MONTHS = 12;

/** The rent when a lease ends, after every step and change that is still to come. */
export function closingRent({ rentAmount, rentSteps, billing }: Lease) {
  const changes = [...rentSteps, ...(billing?.rentChanges ?? [])].sort((a, b) =>
    a.from.localeCompare(b.from),
  );
  return changes.at(-1)?.amount ?? rentAmount;
}

/**
 * A renewal's first answers: the old lease's, for a term of the same length from the day after it ends.
 * `signed` is null for a lease that was written elsewhere.
 */
export function renewalAnswers(known: Answers, lease: Lease, signed: Answers | null): Answers {
  const end = lease.billing?.lastDay ?? lease.billing?.endsOn;
  const start = end ? addDays(end, 1) : startDate(known);
  const old =
    signed ?? withValues({ ...known, currency: lease.currency }, valuesFromTerms(lease, lease.parties));
  return withValues(
    { ...old, values: lastingValues(old) },
    {
      startDate: start,
      endDate: lastDayAfter(start, termMonths(lease) || USUAL_TERM_MONTHS),
      rentAmount: closingRent(lease),
      ...(old.values.increases === 'steps' && { increases: 'none' }),
    },
  );
}
