import type { Lease } from '../leases/records';
import { allocate } from './allocation';
import type { Billing } from './billing';
import { entryId, type Book } from './book';
import { catchUp } from './catchUp';
import { diffIncomeByMonth } from './monthlyIncome';
import type { IncomeTotal, Ledger } from './records';
import { incomeByDay, standingOf } from './standing';
import { billingOf, statusOf } from './summary';

export type BilledLease = Lease & { billing: Billing };

export const isBilled = (lease: Lease): lease is BilledLease => lease.billing !== null;

/** Everything that saving a book writes: the lease's standing, new and changed entries, and income totals. */
export function closeBook(changed: Book) {
  const book = catchUp(changed);
  const { entries, readings, settlement, stored } = book;
  const { id: leaseId, managerId, lessorId, propertyId, currency } = book.lease;
  const scope = { managerId, lessorId, propertyId, leaseId, currency };
  const standing = standingOf(entries);
  const income = incomeByDay(standing);
  const storedIncome = incomeByDay(allocate(stored));

  const lease: BilledLease = { ...book.lease, status: statusOf(book), billing: billingOf(book, standing) };
  const ledger: Ledger = { id: leaseId, managerId, leaseId, entries, readings, settlement };
  const totals: IncomeTotal[] = [...income]
    .filter(([date, day]) => JSON.stringify(day) !== JSON.stringify(storedIncome.get(date)))
    .map(([date, day]) => ({ id: entryId(lease, date), ...scope, date, ...day }));
  return {
    lease,
    ledger,
    totals,
    monthlyDeltas: diffIncomeByMonth(income, storedIncome),
    entries: entries
      .filter((entry, index) => entry !== stored[index])
      .map((entry) => ({ ...entry, ...scope })),
    emptiedTotalIds: [...storedIncome.keys()]
      .filter((date) => !income.has(date))
      .map((date) => entryId(lease, date)),
  };
}
