import { dayIn, lastDayIn, monthOf, type CalendarDate } from '../values/dates';
import { incomeReceived, monthlyIncomeReceived } from './queries';
import { INCOME_FIELDS, type Income } from './records';
import { NO_INCOME } from './standing';

type IncomeByDate = Map<CalendarDate, Income>;

/** Returns `current` minus `previous`, keyed by the first day of each month in which they differ. */
export function diffIncomeByMonth(current: IncomeByDate, previous: IncomeByDate): IncomeByDate {
  const deltas: IncomeByDate = new Map();
  function addIncome(incomeByDay: IncomeByDate, sign: 1 | -1) {
    for (const [date, income] of incomeByDay) {
      const firstDay = dayIn(monthOf(date), 1);
      const delta = deltas.get(firstDay) ?? { ...NO_INCOME };
      for (const field of INCOME_FIELDS) delta[field] += sign * income[field];
      deltas.set(firstDay, delta);
    }
  }
  addIncome(current, 1);
  addIncome(previous, -1);
  return new Map([...deltas].filter(([, delta]) => Object.values(delta).some(Boolean)));
}

/** Returns the query that sums income from the fewest documents. Monthly shards have no property or day. */
export function buildIncomeSumQuery(
  scope: Parameters<typeof incomeReceived>[0],
  range: { from: CalendarDate; to: CalendarDate },
) {
  const isWholeMonths =
    range.from === dayIn(monthOf(range.from), 1) && range.to === lastDayIn(monthOf(range.to));
  return isWholeMonths && !scope.propertyId
    ? monthlyIncomeReceived(scope, range)
    : incomeReceived(scope, range);
}
