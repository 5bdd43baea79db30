import type { Answers } from '../drafting/answers';
import type { Step } from '../drafting/question';
import { fullPlaceName } from '../places/place';
import { particularsOf, written, type Particular } from './particulars';

const LONGEST_DIGEST = 110;

function briefly(particular: Particular, answers: Answers) {
  const { question, value } = particular;
  if (question.kind === 'yesNo') return question.label;
  const speaksForItself = typeof value === 'string' && question.kind !== 'choice';
  return speaksForItself
    ? written(particular, answers)
    : `${question.label.replace(/\?$/, '')}: ${written(particular, answers)}`;
}

/** One step's answers in a line. */
export function digestOf(answers: Answers, step: Step) {
  const given = particularsOf(answers).filter(
    (particular) => particular.step === step && [particular.value].flat().some(Boolean),
  );
  const parts = [
    ...(step === 'jurisdiction' ? [fullPlaceName(answers.jurisdiction)] : []),
    ...given.map((particular) => briefly(particular, answers)),
  ];
  const line = parts.join(' · ').replace(/\s+/g, ' ') || 'None';
  return line.length > LONGEST_DIGEST ? `${line.slice(0, LONGEST_DIGEST).replace(/[ ·]+\S*$/, '')}…` : line;
}
