import { isDwelling } from '../assets/family';
import { checkIdentifier } from '../assets/identifiers';
import { profileOf } from '../assets/profiles';
import { limitNotes } from '../assets/residential/limitNotes';
import { present } from '../clauses/clause';
import { warning, type Finding } from './advice';
import type { Answers } from './answers';
import type { Step } from './question';
import { identifier } from './questions/asset';
import { problemsOf } from './questionsFor';

/** Stops, limits and warnings, for answers that may be unfinished. */
export function findingsOf(answers: Answers): Finding[] {
  const { doubt } = checkIdentifier(answers.assetType, identifier(answers));
  return present([
    doubt && warning('identifier', identifier, doubt),
    ...present(profileOf(answers).findings?.(answers)),
  ]);
}

export const isSettled = ({ id, level }: Finding, { reasons }: Answers) =>
  level === 'warning' || (level === 'limit' && Boolean(reasons[id]?.trim()));

/** By question key: the local rule that binds it, to show beside it. */
export const limitNotesOf = (answers: Answers): Record<string, string> =>
  isDwelling(answers) ? limitNotes(answers) : {};

/** Everything that stands between these answers, or one step of them, and a lease. */
export const obstaclesOf = (answers: Answers, step?: Step): { step: Step; message: string }[] => [
  ...problemsOf(answers, step),
  ...findingsOf(answers).filter(
    (finding) => (!step || finding.step === step) && !isSettled(finding, answers),
  ),
];
