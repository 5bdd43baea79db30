import type { Answers } from '../drafting/answers';
import { findingsOf } from '../drafting/findings';
import { askedNow } from '../drafting/questionsFor';
import { withDefaults } from '../drafting/startAnswers';
import { variableFiller, withTextsChanged } from './variables';

/** Answers as a lease keeps them: defaults and variables filled in, and nothing that no longer applies. */
export function finished(given: Answers): Answers {
  const { values, reasons } = withDefaults(given);
  const only = <Value>(keys: string[], all: Record<string, Value>) =>
    Object.fromEntries(Object.entries(all).filter(([key]) => keys.includes(key)));
  const answers = {
    ...given,
    values: only(
      askedNow(given).map(({ key }) => key),
      values,
    ),
    reasons: only(
      findingsOf(given).map(({ id }) => id),
      reasons,
    ),
  };
  return withTextsChanged(answers, variableFiller(answers).fill);
}
