import { leases, type Lease } from '@/domain/leases/records';
import { rulesFor } from '@/domain/places/residentialRules';
import { continuesByLaw } from '@/domain/places/timeLimits';
import { rearrange } from '@/domain/rent/book';
import type { BilledLease } from '@/domain/rent/closing';
import { openSignedLedger } from '@/domain/rent/opening';
import { depositToCarry, endForRenewal, takeOver } from '@/domain/tenancy/renewal';
import { todayIn, type Instant } from '@/domain/values/dates';
import type { Transaction } from '../core/transaction';
import { admitTenants } from '../tenants/admitTenants';
import { openBook, saveBook } from './books';

/** At the last signature: admits the tenants, opens the ledger and sets the status. `signed` has the signed terms. */
export async function commenceLease(tx: Transaction, signed: Lease, now: Instant): Promise<BilledLease> {
  const lease = { ...signed, ...(await admitTenants(tx, signed, now)), signedAt: now, updatedAt: now };
  const renewed = lease.renewsLeaseId ? await tx.require(leases, lease.renewsLeaseId) : null;
  const predecessor = renewed && endForRenewal(await openBook(tx, renewed, now), lease);
  const book = openSignedLedger(lease, todayIn(lease.timeZone, now), {
    continuesByLaw: continuesByLaw(rulesFor(lease)),
    depositCarried: predecessor ? depositToCarry(predecessor) : 0,
  });
  tx.set(leases, lease);
  if (!predecessor) return saveBook(tx, book);

  const { onlinePayments } = predecessor.arrangement;
  const books = takeOver(predecessor, rearrange(book, { onlinePayments }));
  saveBook(tx, books.predecessor);
  return saveBook(tx, books.renewal);
}
