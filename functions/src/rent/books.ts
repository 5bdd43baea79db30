import { AppError } from '@/domain/errors/AppError';
import { leases, type Lease } from '@/domain/leases/records';
import type { Book } from '@/domain/rent/book';
import { bookOn } from '@/domain/rent/catchUp';
import { closeBook, type BilledLease } from '@/domain/rent/closing';
import { newlyReceipted } from '@/domain/rent/payments';
import { adjustments, charges, incomeTotals, ledgers, payments } from '@/domain/rent/records';
import { todayIn, type Instant } from '@/domain/values/dates';
import type { CallContext } from '../core/job';
import type { Reader } from '../core/reader';
import type { Transaction } from '../core/transaction';
import { incrementMonthlyIncome } from './incrementMonthlyIncome';
import { receiptLetter } from './receipt';
import { writeToTenants } from './tellTenants';

/** Reads a lease's ledger, with whatever has fallen due by today posted to it. */
export async function openBook(reader: Reader, lease: Lease, now: Instant): Promise<Book> {
  if (!lease.billing) throw new AppError('lease_not_billed');
  return bookOn(lease, await reader.require(ledgers, lease.id), todayIn(lease.timeZone, now));
}

/** The one way anything reaches a ledger: its entries, balance, income and next attention are saved together. */
export function saveBook(tx: Transaction, book: Book): BilledLease {
  const closedBook = closeBook(book);
  const { lease, ledger, entries, totals, emptiedTotalIds } = closedBook;
  const { status, billing, renewedByLeaseId } = lease;
  tx.update(leases, lease.id, { status, billing, renewedByLeaseId });
  tx.set(ledgers, ledger);
  for (const entry of entries) {
    if (entry.kind === 'payment') tx.set(payments, entry);
    else if (entry.kind === 'charge') tx.create(charges, entry);
    else tx.create(adjustments, entry);
  }
  for (const total of totals) tx.set(incomeTotals, total);
  for (const id of emptiedTotalIds) tx.delete(incomeTotals, id);
  incrementMonthlyIncome(tx, closedBook);
  for (const payment of newlyReceipted(book))
    writeToTenants(tx, lease, receiptLetter(lease, ledger, payment));
  return lease;
}

/** Changes the ledger of one of the caller's leases in a transaction. */
export const changeBook = (
  { store, uid, now }: CallContext<'manager'>,
  leaseId: string,
  change: (book: Book, tx: Transaction) => Book | Promise<Book>,
) =>
  store.transact(async (tx) => {
    const book = await openBook(tx, await tx.owned(leases, leaseId, uid), now);
    saveBook(tx, await change(book, tx));
  });

/** A lease and its stored ledger, for its manager or one of its tenants. */
export async function sharedLedger({ store, uid }: CallContext<'member'>, leaseId: string) {
  const [lease, ledger] = await Promise.all([
    store.require(leases, leaseId),
    store.require(ledgers, leaseId),
  ]);
  if (lease.managerId !== uid && !lease.memberIds.includes(uid)) throw new AppError('not_found');
  return { lease, ledger };
}
