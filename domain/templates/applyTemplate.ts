import { FAMILIES, type AssetType } from '../assets/assetType';
import { withValues, type Answers } from '../drafting/answers';
import { startDate } from '../drafting/questions/term';
import { everyQuestion } from '../drafting/questionsFor';
import { lastDayAfter } from '../leases/termLength';
import type { Template } from './records';

/** Homes share their clauses, as do business premises. Each kind of goods has its own. */
export const suits = (template: AssetType, asset: AssetType) =>
  template === asset || (FAMILIES[template] === FAMILIES[asset] && FAMILIES[asset] !== 'goods');

/** A template's answers over what the records say. Sums in another currency are left for the manager to give. */
export function withTemplate(known: Answers, { answers, termMonths }: Template): Answers {
  const sums = everyQuestion(answers)
    .map((asked) => asked.question(answers))
    .filter((question) =>
      (question.kind === 'list' ? question.fields : [question]).some(({ kind }) => kind === 'money'),
    );
  const usable = Object.entries(answers.values).filter(
    ([key]) => answers.currency === known.currency || !sums.some((sum) => sum.key === key),
  );
  return withValues(known, {
    ...Object.fromEntries(usable),
    ...(termMonths && { endDate: lastDayAfter(startDate(known), termMonths) }),
  });
}
