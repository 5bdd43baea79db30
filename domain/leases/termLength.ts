import type { Answers, AnswerValues } from '../drafting/answers';
import { endDate, monthsInTerm, startDate } from '../drafting/questions/term';
import { addDays, addMonths, type CalendarDate } from '../values/dates';

export const lastDayAfter = (start: CalendarDate, months: number) => addDays(addMonths(start, months), -1);

/** A term of whole months keeps its length when its start moves. Any other end date was picked on purpose. */
export function withStartMoved(answers: Answers, start: CalendarDate): AnswerValues {
  const months = monthsInTerm(answers);
  const isWhole = months && lastDayAfter(startDate(answers), months) === endDate(answers);
  return { startDate: start, ...(isWhole ? { endDate: lastDayAfter(start, months) } : {}) };
}
