import { AppError } from '../errors/AppError';
import type { Instant } from '../values/dates';
import { requireUndecided } from './decide';
import type { Application } from './records';
import type { Report } from './report';

/** News of an order, as the agency's callback tells it. */
export type ScreeningUpdate = { eventId: string; orderId: string; reference: string } & (
  { state: 'delayed' | 'failed'; note: string } | { state: 'complete'; report: Report }
);

export function requireScreenable(application: Application) {
  requireUndecided(application);
  if (!application.consent) throw new AppError('no_consent');
}

/** Once an order has been placed, or asked after again. */
export const awaitingReport = (application: Application, askedAt: Instant): Application => ({
  ...application,
  status: 'screening',
  screening: { eventIds: [], ...application.screening, state: 'waiting', note: '', askedAt },
});

export const withReport = (application: Application, result: Report): Application => ({
  ...application,
  status: application.decision ? application.status : 'complete',
  result,
});

/** Null when the update is a repeat, comes after the report, or is about no order of this application's. */
export function afterUpdate(application: Application, update: ScreeningUpdate): Application | null {
  const { screening, screeningRef } = application;
  if (!screening || application.result || screening.eventIds.includes(update.eventId)) return null;
  if (screeningRef !== null && screeningRef !== update.reference) return null;
  const updated = {
    ...application,
    screeningRef: update.reference,
    screening: {
      ...screening,
      state: update.state,
      note: update.state === 'complete' ? '' : update.note,
      eventIds: [...screening.eventIds, update.eventId],
    },
  };
  return update.state === 'complete' ? withReport(updated, update.report) : updated;
}
