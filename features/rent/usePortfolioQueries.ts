import { buildIncomeSumQuery } from '@/domain/rent/monthlyIncome';
import {
  ABOVE_ZERO,
  incomeReceived,
  leasesByBalance,
  leasesByDeposit,
  leasesByOverdue,
} from '@/domain/rent/queries';
import { dayIn, lastDayIn, monthOf, todayIn, type CalendarDate } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';
import { now } from '@/lib/services';

export type Scope = Parameters<typeof leasesByBalance>[0];

/** Each figure shares its filters with the list that it opens, so the list adds up to it. */
export function buildPortfolioQueries(scope: Scope, today: CalendarDate) {
  const month = monthOf(today);
  const monthRange = { from: dayIn(month, 1), to: lastDayIn(month) };
  return {
    due: leasesByBalance(scope, ABOVE_ZERO),
    overdue: leasesByOverdue(scope, ABOVE_ZERO),
    collected: incomeReceived(scope, monthRange),
    collectedSum: buildIncomeSumQuery(scope, monthRange),
    deposits: leasesByDeposit(scope, ABOVE_ZERO),
  };
}

export const usePortfolioQueries = (scope: Scope) =>
  buildPortfolioQueries(scope, todayIn(useFormat().timeZone, now()));
