import type { RentFrequency } from '../leases/terms';
import { periodsOf, type Period } from '../rent/periods';
import { priceOf } from '../rent/schedule';
import { DAYS_TO_PAY_METERED } from '../tenancy/meters';
import { listOf } from '../values/text';
import { ordinal, type Draft } from './clause';

export const PERIOD: Record<RentFrequency, string> = {
  monthly: 'month',
  weekly: 'week',
  quarterly: 'quarter',
  yearly: 'year',
  once: 'Term',
};

export const namesOf = (people: readonly { name: string }[]) => listOf(people.map(({ name }) => name));

/** "$1,200.00 per month", "$4,000.00 for the Term". */
export const perPeriod = ({ terms, money }: Draft, amount: number) =>
  `${money(amount)} ${terms.frequency === 'once' ? 'for the' : 'per'} ${PERIOD[terms.frequency]}`;

export function whenDue({ terms, date }: Draft) {
  if (terms.frequency === 'once') return `on ${date(terms.startDate)}`;
  if (terms.frequency === 'monthly') return `on the ${ordinal(terms.dueDay)} day of each month`;
  return `on the first day of each ${PERIOD[terms.frequency]}, counting from ${date(terms.startDate)}`;
}

export function lateFeeInWords({ terms, money, count, Rent }: Draft) {
  if (terms.lateFeeType === 'flat') return money(terms.lateFeeValue);
  const cap = terms.lateFeeCap === null ? '' : ` (at most ${money(terms.lateFeeCap)})`;
  return `${count(terms.lateFeeValue)}% of the period’s ${Rent}${cap}`;
}

/** "5% of the unpaid Rent", or '' if the terms have no `lateFeeUnpaidLimit`. */
export function describeUnpaidLimit({ terms: { lateFeeUnpaidLimit: limit }, money, count, Rent }: Draft) {
  if (!limit) return '';
  const percentage = `${count(limit.percent)}% of the unpaid ${Rent}`;
  return limit.floor ? `the greater of ${money(limit.floor)} and ${percentage}` : percentage;
}

export function firstPeriod({ terms }: Draft) {
  const [first] = periodsOf(terms, terms.afterEnd === 'ends' ? terms.endDate : null);
  return first;
}

/** "$600.00, for April 16, 2027 through April 30, 2027, due on April 16, 2027", priced as the ledger will. */
export const paymentFor = ({ terms, money, date }: Draft, period: Period) =>
  `${money(priceOf(terms, period).amount)}, for ${date(period.from)} through ${date(period.to)}, due on ${date(period.dueDate)}`;

/** "month to month": how a lease runs that has no end date, or has passed it. */
export function periodToPeriod({ terms }: Draft) {
  const period = terms.endDate && terms.frequency !== 'weekly' ? 'month' : PERIOD[terms.frequency];
  return `${period} to ${period}`;
}

/** When the ledger makes a charge for miles, hours or sales due. */
export const AFTER_BILLING = `within ${DAYS_TO_PAY_METERED} days after it is billed`;
