import { isDwelling } from '../../assets/family';
import { termMonths } from '../../places/tenancy';
import { continuesByLaw } from '../../places/timeLimits';
import { addDays, addMonths } from '../../values/dates';
import type { Answers } from '../answers';
import { ask } from '../ask';
import { choice, date, number } from '../inputs';
import { localRules } from '../localRules';

const LONGEST_TERM_YEARS = 99;

const allowsFixedTerm = (answers: Answers) => localRules(answers)?.fixedTerm?.effect !== 'not_allowed';

const termKind = ask('term', 'termKind', choice({ fixed: 'Fixed term', periodic: 'No end date' }), {
  label: 'Length',
  when: allowsFixedTerm,
});

export const isFixedTerm = (answers: Answers) => allowsFixedTerm(answers) && termKind(answers) === 'fixed';

export const startDate = ask('term', 'startDate', date, {
  label: 'Start date',
  required: true,
  particular: true,
});

export const endDate = ask('term', 'endDate', date, {
  label: 'End date',
  hint: 'The last day of the term.',
  required: true,
  particular: true,
  when: isFixedTerm,
  initial: (answers) => (startDate(answers) ? addDays(addMonths(startDate(answers), 12), -1) : null),
  check(end, answers) {
    const start = startDate(answers);
    if (end < start) return 'Choose a date on or after the start date.';
    const tooLate = start !== '' && end >= addMonths(start, LONGEST_TERM_YEARS * 12);
    return tooLate && `A term can be at most ${LONGEST_TERM_YEARS} years.`;
  },
});

export const afterEnd = ask(
  'term',
  'afterEnd',
  choice({ ends: 'It ends', month_to_month: 'It continues month to month' }),
  {
    label: 'After the end date',
    when: (answers) => isFixedTerm(answers) && !continuesByLaw(localRules(answers)),
    initial: (answers) => (localRules(answers)?.endNotice?.justCause === 'yes' ? 'month_to_month' : 'ends'),
  },
);

export const continuesAfterEnd = (answers: Answers) =>
  isFixedTerm(answers) && (continuesByLaw(localRules(answers)) || afterEnd(answers) === 'month_to_month');

export const noticeDays = ask('term', 'noticeDays', number(1, 365, 'days'), {
  label: 'Notice to end it',
  required: true,
  initial: 30,
  when: (answers) => !isDwelling(answers) && (!isFixedTerm(answers) || continuesAfterEnd(answers)),
});

/** Whole months in the term. Null while it has no end date. */
export const monthsInTerm = (answers: Answers) =>
  termMonths({ startDate: startDate(answers), endDate: endDate(answers) });

/** Whether a fixed term lasts more than so many months, by even a day. */
export const lastsOver = (months: number, answers: Answers) =>
  startDate(answers) !== '' && endDate(answers) >= addMonths(startDate(answers), months);

export const TERM_QUESTIONS = [termKind, startDate, endDate, afterEnd, noticeDays];
