import type { User } from '@/domain/account/records';
import { ENDING_SOON_DAYS, type HomeSummary, type RentFigures } from '@/domain/home/summary';
import { leasesByActivity } from '@/domain/leases/queries';
import { managedRequests } from '@/domain/maintenance/queries';
import { placeOf } from '@/domain/places/place';
import { leasesWith, portfolioSize } from '@/domain/properties/queries';
import { ABOVE_ZERO, balancesByStatus, leasesByEnd } from '@/domain/rent/queries';
import { addDays, type CalendarDate } from '@/domain/values/dates';
import { readRows, readTotals } from '@/lib/records';
import { readCurrencies } from '../../rent/useCurrencies';
import { buildPortfolioQueries } from '../../rent/usePortfolioQueries';

const ENDING_SHOWN = 3;

export const leasesEndingSoon = (managerId: string, today: CalendarDate) =>
  // It may still be yesterday at the property.
  leasesByEnd({ managerId }, { from: addDays(today, -1), to: addDays(today, ENDING_SOON_DAYS) });

async function readRent(managerId: string, currency: string, today: CalendarDate): Promise<RentFigures> {
  const queries = buildPortfolioQueries({ managerId, currency }, today);
  const [due, overdue, received, notStarted] = await Promise.all([
    readTotals(queries.due),
    readTotals(queries.overdue),
    readTotals(queries.collectedSum),
    readTotals(balancesByStatus({ managerId, currency, status: 'signed' }, ABOVE_ZERO)),
  ]);
  return {
    currency,
    due: due['billing.balance'],
    leasesDue: due.count,
    overdue: overdue['billing.overdue'],
    leasesOverdue: overdue.count,
    collected: received.income,
    outstanding: due['billing.balance'] - notStarted['billing.balance'],
  };
}

async function readRentByCurrency(user: User, today: CalendarDate) {
  // The home currency's figures do not wait for the currency scan.
  const [currencies, homeRent] = await Promise.all([
    readCurrencies(user),
    readRent(user.id, placeOf(user.country).currency, today),
  ]);
  return Promise.all(
    currencies.map(async (currency) =>
      currency === homeRent.currency ? homeRent : readRent(user.id, currency, today),
    ),
  );
}

/** Firestore adds the figures up, so a thousand leases take as many requests as ten. */
export async function readSummary(user: User, today: CalendarDate): Promise<HomeSummary> {
  const managerId = user.id;
  const [portfolio, active, awaiting, rent, endingSoon, drafts, requests] = await Promise.all([
    readTotals(portfolioSize({ ownerId: managerId })),
    readTotals(leasesWith({ managerId, status: 'active' })),
    readTotals(leasesWith({ managerId, status: 'out_for_signature' })),
    readRentByCurrency(user, today),
    readRows(leasesEndingSoon(managerId, today), ENDING_SHOWN),
    readRows(leasesByActivity({ managerId, status: ['draft'] }), 1),
    readRows(managedRequests({ managerId, status: ['open'] }), 1),
  ]);
  return {
    propertyCount: portfolio.count,
    unitCount: portfolio.unitCount,
    leasedCount: active.count,
    awaitingSignature: awaiting.count,
    rent,
    endingSoon,
    latestDraft: drafts[0] ?? null,
    mostUrgentRequest: requests[0] ?? null,
  };
}
