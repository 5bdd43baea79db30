import { randomUUID } from 'node:crypto';
import { hasCode } from '@/domain/errors/AppError';
import { leases, type Lease } from '@/domain/leases/records';
import { nothingCharged } from '@/domain/payments/attemptProgress';
import { autopayStep } from '@/domain/payments/autopay';
import type { Failure } from '@/domain/payments/failures';
import { announcementOf } from '@/domain/payments/notices';
import { autopays, paymentAttempts, type Attempt, type SavedMethod } from '@/domain/payments/records';
import type { Instant } from '@/domain/values/dates';
import { sumOf } from '@/domain/values/money';
import type { Context } from '../../core/job';
import type { Transaction } from '../../core/transaction';
import { markStarted, newAttempt, openAttempts, syncAttempt } from '../paying/attempts';
import { accountTaking, billedToday } from '../paying/payer';
import { recordFacts } from '../paying/recordFacts';
import { paymentService } from '../service';
import { endAutopay, tellPayer } from './ending';

interface Debit {
  lease: Lease;
  attempt: Attempt;
  saved: SavedMethod;
}

/** Moves autopay on in the transaction that claims its debit, so that a rent day is taken once. */
async function takeStep(tx: Transaction, id: string, now: Instant): Promise<Debit | void> {
  const autopay = await tx.get(autopays, id);
  if (!autopay?.saved || !autopay.attendAt || autopay.attendAt > now) return;
  const { leaseId, payerId, payerName, accountRef, saved, agreement } = autopay;
  const isTenant = (await tx.get(leases, leaseId))?.memberIds.includes(payerId);
  if (!isTenant) return endAutopay(tx, id, 'You are no longer on this lease.', now);

  const lease = await billedToday(tx, leaseId, now);
  const held = sumOf(await openAttempts(tx, leaseId), (attempt) => attempt.amount);
  const situation = { owing: lease.billing, held, timeZone: lease.timeZone, now };
  const { action, ...schedule } = autopayStep(autopay.next, agreement.limit, situation);
  tx.update(autopays, id, schedule);

  if (action.kind === 'finish') return endAutopay(tx, id, 'This lease has no more rent to come.', now);
  if (action.kind === 'announce') tellPayer(tx, autopay, announcementOf(lease, saved.source, action));
  if (action.kind !== 'debit') return;

  const { dueDate, amount } = action;
  const payer = { payerId, payerName, rail: agreement.rail };
  const attempt = newAttempt(lease, now, {
    ...payer,
    id: randomUUID(),
    kind: 'autopay',
    dueDate,
    amount,
    accountRef,
  });
  tx.create(paymentAttempts, attempt);
  tx.update(autopays, id, { lastDebitAt: now });
  return { lease, attempt, saved };
}

/** After an outage the attempt stays open, and reconciliation finds out whether the bank was reached. */
async function collect(context: Context, { lease, attempt, saved }: Debit) {
  const service = paymentService(context);
  const fail = (known: Attempt, failure: Failure) =>
    recordFacts(context, known, nothingCharged(known, failure));

  const accountRef = await accountTaking(context, lease, attempt.rail);
  if (accountRef !== attempt.accountRef)
    return fail(attempt, accountRef ? 'owner_changed' : 'owner_unavailable');

  let started = null;
  try {
    const ref = await service.prepareDebit(attempt, saved, `Autopay for ${lease.title}`);
    started = await markStarted(context, attempt.id, ref);
    if (started) await service.confirmDebit(started, saved);
  } catch (error) {
    if (!hasCode(error, 'amount_outside_limits', 'payments_refused')) throw error;
    return fail(started ?? attempt, error.code === 'payments_refused' ? 'not_authorized' : 'over_limit');
  }
  if (started) await syncAttempt(context, started);
}

export async function attendAutopay(context: Context, id: string) {
  const debit = await context.store.transact((tx) => takeStep(tx, id, context.now));
  if (debit) await collect(context, debit);
}
