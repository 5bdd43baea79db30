import type { LeaseTerms } from '@/domain/leases/terms';
import { addDays, addMonths } from '@/domain/values/dates';

/** A plain year's lease: 1,000 a month on the 1st, with no deposit, fee or extra unless one is given. */
export const rentTerms = (given: Pick<LeaseTerms, 'startDate'> & Partial<LeaseTerms>): LeaseTerms => ({
  endDate: addDays(addMonths(given.startDate, 12), -1),
  afterEnd: 'ends',
  currency: 'USD',
  rentAmount: 1000_00,
  frequency: 'monthly',
  dueDay: 1,
  monthsRunFromDueDay: false,
  graceDays: 5,
  lateFeeType: 'flat',
  lateFeeValue: 0,
  lateFeeCap: null,
  returnedPaymentFee: 0,
  deposit: 0,
  rentSteps: [],
  extras: [],
  signingCharges: [],
  metered: [],
  ...given,
});
