import { AppError } from '../errors/AppError';
import type { Application, Decision } from './records';

export function requireUndecided({ status, decision }: Application) {
  if (status === 'invited') throw new AppError('application_not_submitted');
  if (decision) throw new AppError('application_decided');
}

/** A decline or a condition that a report played a part in is an adverse action. */
export const isAdverseAction = ({ outcome, reportPlayedPart }: Decision) =>
  outcome !== 'approved' && reportPlayedPart;

export function decide(application: Application, decision: Decision): Application {
  requireUndecided(application);
  if (isAdverseAction(decision) && !application.result) throw new AppError('no_report');
  return { ...application, status: decision.outcome === 'declined' ? 'declined' : 'approved', decision };
}
