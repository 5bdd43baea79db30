import {
  addDays,
  addMs,
  HOUR_MS,
  later,
  startOfDayIn,
  todayIn,
  type CalendarDate,
  type Instant,
} from '../values/dates';
import { sumOf, type Minor } from '../values/money';
import { rearrange, type Book } from './book';
import { outlookOf, type Outlook } from './outlook';
import { standingOf, type Standing } from './standing';

const DAYS_BEFORE_DUE = 3;
const ENDING_WARNING_DAYS = 60;
/** Rent posts at midnight, but nobody's phone should ring before nine. */
const MORNING_MS = 9 * HOUR_MS;

export interface Reminder {
  kind: 'due' | 'overdue' | 'late_fee' | 'ending';
  sendOn: CalendarDate;
  /** The due date or last day that it is about. */
  date: CalendarDate;
  amount: Minor;
}

const MOST_PRESSING_FIRST = ['late_fee', 'overdue', 'due'] as const;

export const morningOf = (timeZone: string, date: CalendarDate): Instant =>
  addMs(startOfDayIn(timeZone, date), MORNING_MS);

/** Returns the reminders scheduled after `remindedThrough`, assuming no further entries. */
export function planReminders(book: Book, { open, balance }: Standing, outlook: Outlook): Reminder[] {
  if (book.arrangement.stoppedOn) return [];
  const { next, endsOn } = outlook;
  const owed = open.map(({ dueDate, unpaid }) => ({ dueDate, amount: unpaid }));
  if (next) owed.push({ dueDate: next.dueDate, amount: next.amount + Math.min(balance, 0) });
  const plan = (kind: Reminder['kind'], date: CalendarDate, daysAfter: number): Reminder => {
    const dueByThen = owed.filter(({ dueDate }) => dueDate <= later(date, book.today));
    return { kind, date, sendOn: addDays(date, daysAfter), amount: sumOf(dueByThen, ({ amount }) => amount) };
  };
  return [
    ...open.map(({ type, dueDate }) =>
      type === 'late_fee' ? plan('late_fee', dueDate, 0) : plan('overdue', dueDate, 1),
    ),
    ...owed
      .filter(({ dueDate, amount }) => dueDate >= book.today && amount > 0)
      .map(({ dueDate }) => plan('due', dueDate, -DAYS_BEFORE_DUE)),
    ...(endsOn && !book.arrangement.movingOut ? [plan('ending', endsOn, -ENDING_WARNING_DAYS)] : []),
  ].filter((reminder) => reminder.sendOn > book.arrangement.remindedThrough);
}

/** Takes the reminders whose morning has come. After an outage a tenant gets one, not a backlog. */
export function takeReminders(book: Book, now: Instant): { book: Book; reminders: Reminder[] } {
  const through = todayIn(book.lease.timeZone, addMs(now, -MORNING_MS));
  const ready = planReminders(book, standingOf(book.entries), outlookOf(book)).filter(
    (reminder) => reminder.sendOn <= through,
  );
  const ofKind = (kind: Reminder['kind']) => ready.filter((reminder) => reminder.kind === kind);
  return {
    book: rearrange(book, { remindedThrough: later(through, book.arrangement.remindedThrough) }),
    reminders: [...MOST_PRESSING_FIRST.flatMap(ofKind).slice(0, 1), ...ofKind('ending')],
  };
}
