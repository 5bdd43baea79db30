import { profileOf } from '../assets/profiles';
import type { Answers } from './answers';
import type { Asked } from './ask';
import { STEPS, type Step } from './question';
import { deposit, depositBank } from './questions/deposit';
import { FEE_QUESTIONS } from './questions/fees';
import { PARTY_QUESTIONS } from './questions/parties';
import { RENT_QUESTIONS } from './questions/rent';
import { specialTerms } from './questions/special';
import { TERM_QUESTIONS } from './questions/term';

const COMMON: Asked[] = [
  ...PARTY_QUESTIONS,
  ...TERM_QUESTIONS,
  ...RENT_QUESTIONS,
  deposit,
  depositBank,
  ...FEE_QUESTIONS,
  specialTerms,
];

/** Every question that this asset could be asked in a step, or in all of them, in the wizard's order. */
export function everyQuestion(answers: Answers, step?: Step): Asked[] {
  const all = [...COMMON, ...profileOf(answers).questions];
  return (step ? [step] : STEPS).flatMap((each) => all.filter((asked) => asked.step === each));
}

export const askedNow = (answers: Answers, step?: Step) =>
  everyQuestion(answers, step).filter((asked) => asked.applies(answers));

/** What a step shows, given the answers so far. */
export const questionsFor = (answers: Answers, step: Step) =>
  askedNow(answers, step).map((asked) => asked.question(answers));

export const problemsOf = (answers: Answers, step?: Step) =>
  askedNow(answers, step).flatMap((asked) =>
    asked.problems(answers).map((problem) => ({ ...problem, step: asked.step })),
  );
