import { profileOf } from '../assets/profiles';
import { present } from '../clauses/clause';
import type { CalendarDate } from '../values/dates';
import type { Reminder } from './advice';
import type { Answers } from './answers';

/** What falls due once the lease is signed, soonest first. */
export const remindersOf = (answers: Answers, signedOn: CalendarDate): Reminder[] =>
  present(profileOf(answers).reminders?.(answers, signedOn)).sort((a, b) =>
    a.dueDate.localeCompare(b.dueDate),
  );
