import { AppError } from '@/domain/errors/AppError';
import { leases, type Lease } from '@/domain/leases/records';
import { railsFor, type Rail } from '@/domain/payments/rails';
import { payoutAccounts, type PayoutAccount } from '@/domain/payments/records';
import type { Instant } from '@/domain/values/dates';
import type { Context } from '../../core/job';
import type { Reader } from '../../core/reader';
import type { Transaction } from '../../core/transaction';
import { openBook, saveBook } from '../../rent/books';
import { refreshAccount } from '../payouts/payoutAccount';

/** A lease that the caller is a tenant of. */
export async function rentedLease(reader: Reader, leaseId: string, uid: string) {
  const lease = await reader.require(leases, leaseId);
  if (!lease.memberIds.includes(uid)) throw new AppError('not_found');
  return lease;
}

/** The lease with all that is due today posted. It is written too, so that two payers take turns. */
export const billedToday = async (tx: Transaction, leaseId: string, now: Instant) =>
  saveBook(tx, await openBook(tx, await tx.require(leases, leaseId), now));

export const railsOpen = (account: PayoutAccount | null, lease: Lease) =>
  account?.state === 'ready' ? railsFor(account.debit, lease.currency) : [];

/** The owner's account, if the service says that it can be paid this way right now. */
export async function accountTaking(context: Context, lease: Lease, rail: Rail) {
  const stored = await context.store.get(payoutAccounts, lease.lessorId);
  const account = stored && (await refreshAccount(context, stored));
  return account && railsOpen(account, lease).includes(rail) ? account.accountRef : null;
}

export async function requireAccountTaking(context: Context, lease: Lease, rail: Rail) {
  if (lease.billing?.onlinePayments === 'off') throw new AppError('online_payment_off');
  const accountRef = await accountTaking(context, lease, rail);
  if (!accountRef) throw new AppError('payouts_not_ready');
  return accountRef;
}
