import type { LeaseTerms } from '../leases/terms';
import { addMonths, later, type CalendarDate } from '../values/dates';
import { amountProblem } from '../values/money';
import type { Opening } from './operations';

interface Problem {
  field: keyof LeaseTerms | keyof Opening;
  problem: string;
}

function amountsProblem(terms: LeaseTerms, opening: Opening): Problem | null {
  const listed = (['rentSteps', 'extras'] as const).flatMap((field) =>
    terms[field].map(({ amount }) => [field, amount] as const),
  );
  const amounts: (readonly [Problem['field'], number])[] = [
    ['rentAmount', terms.rentAmount],
    ['deposit', terms.deposit],
    ['lateFeeValue', terms.lateFeeValue],
    ['returnedPaymentFee', terms.returnedPaymentFee],
    ['openingBalance', Math.abs(opening.openingBalance)],
    ['depositHeld', opening.depositHeld],
    ...listed,
  ];
  for (const [field, amount] of amounts) {
    const problem = amount > 0 && amountProblem(amount, terms.currency);
    if (problem) return { field, problem };
  }
  return null;
}

/** What a schema cannot see is wrong with a lease signed elsewhere, and the field at fault; or null. */
export function existingLeaseProblem(
  terms: LeaseTerms,
  opening: Opening,
  today: CalendarDate,
): Problem | null {
  const { startDate, endDate } = terms;
  if (endDate && endDate < startDate)
    return { field: 'endDate', problem: 'The lease cannot end before it starts.' };
  if (!endDate && terms.frequency === 'once')
    return { field: 'endDate', problem: 'Rent paid once needs an end date.' };
  if (terms.lateFeeType === 'percent' && terms.lateFeeValue > 100) {
    return { field: 'lateFeeValue', problem: 'A late fee cannot be more than 100% of the rent.' };
  }
  const billFrom = later(opening.billFrom, startDate);
  if (billFrom < addMonths(today, -12) || billFrom > addMonths(later(today, startDate), 12)) {
    return { field: 'billFrom', problem: 'Start billing within a year of today.' };
  }
  return amountsProblem(terms, opening);
}
