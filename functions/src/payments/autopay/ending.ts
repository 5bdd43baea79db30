import type { Words } from '@/domain/payments/notices';
import {
  autopays,
  autopaySetups,
  retiredMethods,
  type Autopay,
  type AutopaySetup,
} from '@/domain/payments/records';
import { addMs, DAY_MS, later, type Instant } from '@/domain/values/dates';
import type { Transaction } from '../../core/transaction';
import { notify } from '../../notifications/notify';

// Removing a bank account ends its mandate, which could recall a debit that is still on its way.
const DEBITS_CLEAR_MS = 14 * DAY_MS;

export const tellPayer = (tx: Transaction, { payerId, leaseId }: Autopay, words: Words) =>
  notify(tx, {
    ...words,
    topic: 'payments',
    to: { userId: payerId },
    path: `/leases/${leaseId}/autopay`,
    essential: true,
  });

export function retireMethod(tx: Transaction, { saved, accountRef, lastDebitAt }: Autopay, now: Instant) {
  const removeAt = lastDebitAt ? later(now, addMs(lastDebitAt, DEBITS_CLEAR_MS)) : now;
  if (saved) tx.set(retiredMethods, { id: saved.customerRef, accountRef, removeAt });
}

export function dropSetup(tx: Transaction, { id, customerRef, accountRef }: AutopaySetup, now: Instant) {
  tx.delete(autopaySetups, id);
  tx.set(retiredMethods, { id: customerRef, accountRef, removeAt: now });
}

/** Needs no answer from the payment service, so autopay can be stopped even during an outage. */
export async function endAutopay(tx: Transaction, id: string, because: string | null, now: Instant) {
  const autopay = await tx.get(autopays, id);
  if (!autopay?.saved) return;
  retireMethod(tx, autopay, now);
  tx.update(autopays, id, { saved: null, stoppedBecause: because, next: null, attendAt: null });
  tellPayer(tx, autopay, {
    title: 'Autopay is off',
    body: `${because ?? 'You stopped autopay.'} ${autopay.saved.source} will not be charged again, so please pay any rent yourself.`,
  });
}
