import { morningOf } from '../rent/reminders';
import { addDays, addMs, DAY_MS, later, todayIn, type CalendarDate, type Instant } from '../values/dates';
import { formatMoney, type Minor } from '../values/money';
import { owedToward, type Owing } from './payable';
import type { Rail } from './rails';
import type { Autopay } from './records';

export const NOTICE_DAYS = 3;

export const autopayWording = (terms: { owner: string; rail: Rail; limit: Minor; currency: string }) =>
  `I authorize ${terms.owner} to charge my ${terms.rail === 'card' ? 'card' : 'bank account'} on each rent due date ` +
  `for what I then owe under this lease, up to ${formatMoney(terms.limit, terms.currency)} each time. ` +
  'I will be told the amount beforehand, and I can stop autopay at any time.';

type Schedule = Pick<Autopay, 'next' | 'attendAt'>;

export type AutopayAction =
  | { kind: 'wait' | 'finish' }
  | { kind: 'announce'; dueDate: CalendarDate; amount: Minor; owed: Minor }
  | { kind: 'debit'; dueDate: CalendarDate; amount: Minor };

interface Situation {
  owing: Owing;
  /** What open checkouts may be about to pay. */
  held: Minor;
  timeZone: string;
  now: Instant;
}

type Step = Schedule & { action: AutopayAction };

const WAIT = { kind: 'wait' } as const;
/** Just out of this run's reach, so that a notice has gone out by the time its debit is made. */
const nextRun = (now: Instant) => addMs(now, 1000);

export const scheduleFor = (dueDate: CalendarDate, timeZone: string): Schedule => ({
  next: { dueDate, announced: null },
  attendAt: morningOf(timeZone, addDays(dueDate, -NOTICE_DAYS)),
});

/** The last debit may yet need another try, so autopay outlasts the last rent day by a week. */
export const nextSchedule = ({ owing, timeZone, now }: Omit<Situation, 'held'>): Schedule =>
  owing.next ? scheduleFor(owing.next.dueDate, timeZone) : { next: null, attendAt: addMs(now, 7 * DAY_MS) };

function announce(dueDate: CalendarDate, limit: Minor, { owing, timeZone, now }: Situation): Step {
  const owed = owedToward(owing, owing.next?.dueDate === dueDate ? 'next' : 'balance');
  const barred = owing.onlinePayments === 'off' || (owing.onlinePayments === 'full' && owed > limit);
  const amount = barred ? 0 : Math.min(owed, limit);
  return {
    next: { dueDate, announced: amount },
    attendAt: later(morningOf(timeZone, dueDate), nextRun(now)),
    action: owed > 0 ? { kind: 'announce', dueDate, amount, owed } : WAIT,
  };
}

/** What autopay does now. It takes no more than it announced, than the limit, or than is still owed. */
export function autopayStep(next: Autopay['next'], limit: Minor, situation: Situation): Step {
  const { owing, held, timeZone, now } = situation;
  const moveOn = { ...nextSchedule(situation), action: WAIT };
  if (!next) return owing.next ? moveOn : { next, attendAt: null, action: { kind: 'finish' } };

  const { dueDate, announced } = next;
  if (dueDate > todayIn(timeZone, now) && dueDate !== owing.next?.dueDate) return moveOn;
  if (announced === null) return announce(dueDate, limit, situation);

  const amount = Math.min(announced, limit, owing.balance);
  if (amount <= 0) return moveOn;
  const takesPart = amount < owing.balance && owing.onlinePayments === 'full';
  if (takesPart || owing.onlinePayments === 'off') return announce(dueDate, limit, situation);
  if (amount > owing.balance - held) return { next, attendAt: nextRun(now), action: WAIT };
  return { ...moveOn, action: { kind: 'debit', dueDate, amount } };
}
