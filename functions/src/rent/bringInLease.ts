import { leases, type Lease } from '@/domain/leases/records';
import { rulesFor } from '@/domain/places/residentialRules';
import { continuesByLaw } from '@/domain/places/timeLimits';
import type { BilledLease } from '@/domain/rent/closing';
import { existingLeaseProblem } from '@/domain/rent/existingLease';
import { refuse } from '@/domain/rent/refusals';
import { openExistingLedger } from '@/domain/rent/opening';
import type { Opening } from '@/domain/rent/operations';
import { todayIn, type Instant } from '@/domain/values/dates';
import type { Transaction } from '../core/transaction';
import { saveBook } from './books';

/**
 * Stores a new lease record, with its tenants already admitted, as signed elsewhere, and opens its ledger.
 * It reads nothing and sends nothing, so one transaction can bring in many.
 */
export function bringInLease(tx: Transaction, record: Lease, opening: Opening, now: Instant): BilledLease {
  const today = todayIn(record.timeZone, now);
  refuse(existingLeaseProblem(record, opening, today)?.problem ?? null);
  const afterEnd = continuesByLaw(rulesFor(record)) ? 'month_to_month' : record.afterEnd;
  const lease: Lease = { ...record, afterEnd, signedElsewhere: true };
  const book = openExistingLedger(lease, today, opening);
  tx.create(leases, lease);
  return saveBook(tx, book);
}
