import type { Emphasis } from '../document/document';
import type { CalendarDate } from '../values/dates';
import type { AnswerValues } from './answers';
import type { Step } from './question';

/** Something about the answers that the manager should know before a lease is written from them. */
export interface Finding {
  /** A limit's id includes the answer, so a reason given for one figure doesn't excuse another. */
  id: string;
  /** A `stop` prevents the draft, a `limit` needs its fix or a reason, and a `warning` only informs. */
  level: 'stop' | 'limit' | 'warning';
  step: Step;
  /** The question to show it beside. */
  key: string;
  message: string;
  /** May be empty. */
  cite: string;
  fix: { label: string; values: AnswerValues } | null;
}

/** One line of "Before you send". */
export interface ChecklistItem {
  id: string;
  title: string;
  detail: string;
  /** May be empty. */
  cite: string;
  /**
   * `wording` is prescribed text, which the manager pastes into the lease or gives separately. A `form` is an
   * official document to hand over. A `task` is anything else to be done.
   */
  kind: 'wording' | 'form' | 'task';
  /** How pasted wording must be printed. */
  emphasis: Emphasis;
  /** Whether pasted wording suits the next lease too. It doesn't when it states facts about this one. */
  reusable: boolean;
}

/** Something that must be done by a date once the lease is signed. */
export interface Reminder {
  id: string;
  dueDate: CalendarDate;
  title: string;
  detail: string;
  /** May be empty. */
  cite: string;
}

export const RENEWAL_REMINDER_ID = 'renewal-notice';

type About = Pick<Finding, 'step' | 'key'>;

export const warning = (id: string, { step, key }: About, message: string, cite = ''): Finding => ({
  id,
  level: 'warning',
  step,
  key,
  message,
  cite,
  fix: null,
});

export const stop = (...about: Parameters<typeof warning>): Finding => ({
  ...warning(...about),
  level: 'stop',
});

export const limit = (
  id: string,
  about: About,
  message: string,
  cite: string,
  fix: Finding['fix'],
): Finding => ({
  ...warning(id, about, message, cite),
  level: 'limit',
  fix,
});

const item =
  (kind: ChecklistItem['kind']) =>
  (id: string, title: string, detail: string, cite = '', emphasis: Emphasis = 'plain'): ChecklistItem => ({
    id,
    title,
    detail,
    cite,
    kind,
    emphasis,
    reusable: kind === 'wording',
  });

export const task = item('task');
export const officialForm = item('form');
export const officialWording = item('wording');
