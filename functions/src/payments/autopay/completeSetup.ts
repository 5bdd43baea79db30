import { users } from '@/domain/account/records';
import { scheduleFor, nextSchedule } from '@/domain/payments/autopay';
import { autopays, autopaySetups, type AutopaySetup, type SavedMethod } from '@/domain/payments/records';
import type { Instant } from '@/domain/values/dates';
import type { Context } from '../../core/job';
import type { Transaction } from '../../core/transaction';
import { billedToday } from '../paying/payer';
import { paymentService } from '../service';
import { dropSetup, retireMethod, tellPayer } from './ending';

async function turnOn(tx: Transaction, setup: AutopaySetup, saved: SavedMethod, now: Instant) {
  const { customerRef, ref, checkAt, ...agreed } = setup;
  const lease = await billedToday(tx, setup.leaseId, now);
  const payer = await tx.require(users, setup.payerId);
  const replaced = await tx.get(autopays, setup.id);
  if (replaced) retireMethod(tx, replaced, now);

  const schedule = replaced?.next
    ? scheduleFor(replaced.next.dueDate, lease.timeZone)
    : nextSchedule({ owing: lease.billing, timeZone: lease.timeZone, now });
  const autopay = {
    ...agreed,
    ...schedule,
    saved,
    payerName: payer.name,
    stoppedBecause: null,
    lastDebitAt: null,
  };
  tx.set(autopays, autopay);
  tx.delete(autopaySetups, setup.id);
  tellPayer(tx, autopay, {
    title: `Autopay is on for ${lease.title}`,
    body: `${saved.source} is saved. You agreed: “${setup.agreement.wording}”`,
  });
}

/** Turns autopay on if its method has been saved, and drops a setup whose page has expired without one. */
export async function completeSetup(context: Context, setup: AutopaySetup) {
  const { store, now } = context;
  const saved = await paymentService(context).savedMethodOf(setup.accountRef, setup.ref);
  await store.transact(async (tx) => {
    if ((await tx.get(autopaySetups, setup.id))?.ref !== setup.ref) return;
    if (saved) await turnOn(tx, setup, saved, now);
    else if (setup.checkAt <= now) dropSetup(tx, setup, now);
  });
}
