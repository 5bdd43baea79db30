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

export function awaitingReport(application: Application, askedAt: Instant): Application {
  if (application.result) return application;
  const eventIds = application.screening?.eventIds ?? [];
  return {
    ...application,
    status: 'screening',
    screening: { state: 'waiting', note: '', askedAt, eventIds },
  };
}

/** No reference means that the agency did not answer the order. Its callback may have come all the same. */
export function afterOrder(application: Application, reference?: string): Application {
  const { screening } = application;
  if (reference) return { ...application, screeningRef: reference };
  if (screening?.state !== 'waiting') return application;
  return {
    ...application,
    screening: { ...screening, state: 'failed', note: 'The agency could not be reached.' },
  };
}

const withReport = (application: Application, result: Report): Application => ({
  ...application,
  status: application.decision ? application.status : 'complete',
  result,
});

/** A manager may correct their own summary, but never what an agency reported. */
export function withRecordedReport(application: Application, report: Report) {
  if (application.screening?.state === 'complete') throw new AppError('report_received');
  return withReport({ ...application, screening: null }, report);
}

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
