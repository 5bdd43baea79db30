import { FAMILIES } from '../assets/assetType';
import type { Lease } from '../leases/records';
import { rulesFor } from '../places/residentialRules';
import { depositReturnDeadline } from '../places/timeLimits';
import { addDays, daysBetween, type CalendarDate } from '../values/dates';
import { plural } from '../values/text';

/** What our leases promise for commercial space and goods, where no statute sets a deadline. */
const DAYS_TO_RETURN_DEPOSIT = 30;

/** When a deposit must be returned or accounted for, and on what authority. Null where no rule is known. */
export function depositDeadline(lease: Lease, lastDay: CalendarDate) {
  const rules = rulesFor(lease);
  const legal = rules && depositReturnDeadline(rules, lastDay);
  if (legal) {
    const period = plural(legal.days, legal.businessDays ? 'business day' : 'day');
    const exceptions = legal.alternatives.map(
      ({ days, condition }) => `${plural(days, 'day')} instead: ${condition}`,
    );
    return { date: legal.date, rule: `${rules.name} allows ${period} (${legal.cite}).`, exceptions };
  }
  if (FAMILIES[lease.assetType] === 'residential' || lease.signedElsewhere) return null;
  const rule = `The lease allows ${DAYS_TO_RETURN_DEPOSIT} days.`;
  return { date: addDays(lastDay, DAYS_TO_RETURN_DEPOSIT), rule, exceptions: [] };
}

export function countdownTo(deadline: CalendarDate, today: CalendarDate) {
  const days = daysBetween(today, deadline);
  if (days === 0) return 'The deposit must be settled today';
  return days > 0
    ? `${plural(days, 'day')} left to settle the deposit`
    : `The deposit is ${plural(-days, 'day')} past its deadline`;
}
