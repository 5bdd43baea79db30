import { noticeDays } from '../drafting/questions/term';
import { capitalized } from '../values/text';
import { noticeOf, type Clause, type Draft } from './clause';
import { periodToPeriod } from './phrases';

/** An addendum has no term of its own. */
const whatRuns = ({ rules, Lease }: Draft) => (rules?.officialForm ? 'the tenancy' : `this ${Lease}`);

export function termSentence(draft: Draft) {
  const { terms, date } = draft;
  const begins = `${capitalized(whatRuns(draft))} begins on ${date(terms.startDate)} (the “Start Date”)`;
  return terms.endDate
    ? `${begins} and runs through ${date(terms.endDate)}. That period, with any continuation of it, is the “Term.”`
    : `${begins} and renews from ${periodToPeriod(draft)}, with no fixed end date, until it is terminated. That period is the “Term.”`;
}

export function continuation(draft: Draft) {
  const { terms, Rent } = draft;
  const keepsItsPeriods = terms.frequency === 'monthly' || terms.frequency === 'weekly';
  const rent = keepsItsPeriods
    ? ''
    : ` ${Rent} is then due at the start of each month of the continuation, at its monthly equivalent.`;
  return `Unless it is terminated or renewed, ${whatRuns(draft)} continues after its end date from ${periodToPeriod(draft)} on the same terms.${rent}`;
}

/** The term of anything but a dwelling, where the parties are free to set their own notice. */
export const term: Clause = {
  id: 'term',
  title: 'Term and renewal',
  paragraphs(draft) {
    const { terms, Lease } = draft;
    const notice = `by giving the other at least ${noticeOf(noticeDays(draft))} written notice`;
    if (!terms.endDate) return [termSentence(draft), `Either party may terminate this ${Lease} ${notice}.`];
    return [
      termSentence(draft),
      terms.afterEnd === 'ends'
        ? `This ${Lease} terminates on its end date without further notice. It renews only if both parties agree in writing.`
        : `${continuation(draft)} Either party may terminate it, with effect on or after its end date, ${notice}.`,
    ];
  },
};
