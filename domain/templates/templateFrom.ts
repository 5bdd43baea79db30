import { reusableValues } from '../drafting/startAnswers';
import { monthsInTerm } from '../drafting/questions/term';
import type { Drafted } from '../leases/compose';
import { variableFinder } from '../leases/findVariables';
import { ownWordingOf } from '../leases/ownWording';
import { withTextsChanged } from '../leases/variables';
import type { Template } from './records';

/** What a template keeps of a version: answers and edited wording, and no party, date or signature. */
export function templateFrom({
  body,
  drafting: { answers, edits },
}: Drafted): Omit<Template, 'id' | 'ownerId' | 'name' | 'createdAt'> {
  const toVariables = variableFinder(answers);
  return {
    assetType: answers.assetType,
    ...ownWordingOf({ body, edits }, toVariables),
    answers: withTextsChanged({ ...answers, values: reusableValues(answers), reasons: {} }, toVariables),
    termMonths: monthsInTerm(answers) || null,
  };
}
