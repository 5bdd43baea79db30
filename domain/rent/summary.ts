import type { LeaseStatus } from '../leases/records';
import { inputsOf } from '../places/tenancy';
import { addDays, daysBetween, earlier, startOfDayIn, type Instant } from '../values/dates';
import { sumOf } from '../values/money';
import type { Billing } from './billing';
import { ratesOf, type Book } from './book';
import { firstLateDay } from './lateFee';
import { outlookOf, type Outlook } from './outlook';
import { isScheduledRent } from './postLateFees';
import { morningOf, planReminders } from './reminders';
import { rentOn } from './schedule';
import type { Standing } from './standing';

/** The days overdue on which a debt enters each band of arrears. */
const AGE_BANDS = [1, 31, 61, 91];

const first = (values: (string | undefined)[]) => values.sort()[0];

export function statusOf({ lease, arrangement: { lastDay }, today }: Book): LeaseStatus {
  if (lastDay && lastDay < lease.startDate) return 'voided';
  if (lastDay && lastDay < today) return 'ended';
  return today < lease.startDate ? 'signed' : 'active';
}

function arrearsOf({ today }: Book, { open }: Standing) {
  const overdueBy = (fewest: number, most = Infinity) =>
    sumOf(open, ({ dueDate, unpaid }) => {
      const days = daysBetween(dueDate, today);
      return days >= fewest && days <= most ? unpaid : 0;
    });
  return {
    dueDate: first(open.map((debt) => debt.dueDate)) ?? null,
    overdue: overdueBy(1),
    overdue1To30: overdueBy(1, 30),
    overdue31To60: overdueBy(31, 60),
    overdue61To90: overdueBy(61, 90),
    overdueOver90: overdueBy(91),
  };
}

/** The next moment at which time alone changes a figure or calls for a reminder. */
function nextAttention(book: Book, standing: Standing, outlook: Outlook): Instant | null {
  const { lease, arrangement, today } = book;
  if (arrangement.takesOverFrom && lease.startDate <= today)
    return startOfDayIn(lease.timeZone, lease.startDate);
  const changeDay = first(
    [
      lease.startDate,
      outlook.next?.dueDate,
      ...[arrangement.lastDay, outlook.endsOn].flatMap((day) => (day ? [addDays(day, 1)] : [])),
      ...ratesOf(lease, arrangement).rentSteps.map((step) => step.from),
      ...standing.open.flatMap(({ entry, dueDate }) => [
        ...AGE_BANDS.map((days) => addDays(dueDate, days)),
        ...(isScheduledRent(entry) ? [firstLateDay(dueDate, lease.graceDays)] : []),
      ]),
    ].filter((day) => day && day > today),
  );
  const reminderDay = first(planReminders(book, standing, outlook).map((reminder) => reminder.sendOn));
  return (
    first([
      changeDay && startOfDayIn(lease.timeZone, changeDay),
      reminderDay && morningOf(lease.timeZone, reminderDay),
    ]) ?? null
  );
}

export function billingOf(book: Book, standing: Standing): Billing {
  const { lease, arrangement, today } = book;
  const outlook = outlookOf(book);
  const rent = rentOn(ratesOf(lease, arrangement), earlier(today, arrangement.lastDay ?? today));
  return {
    ...arrangement,
    ...arrearsOf(book, standing),
    ...outlook,
    balance: standing.balance,
    processing: standing.processing,
    depositHeld: standing.depositHeld,
    rent,
    monthlyRent: statusOf(book) === 'active' ? Math.round(inputsOf({ ...lease, rentAmount: rent }).rent) : 0,
    attendAt: nextAttention(book, standing, outlook),
  };
}
