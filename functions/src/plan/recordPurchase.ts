import * as logger from 'firebase-functions/logger';
import { users } from '@/domain/account/records';
import { AppError } from '@/domain/errors/AppError';
import { entitlementOf } from '@/domain/plan/entitlement';
import { applyPurchase, nextCheck } from '@/domain/plan/grant';
import { purchases, type Plan } from '@/domain/plan/records';
import type { Instant } from '@/domain/values/dates';
import { derivedId } from '../core/hashes';
import type { Context } from '../core/job';
import type { Transaction } from '../core/transaction';
import { notify } from '../notifications/notify';
import { changePlan } from './changePlan';

async function askStore({ services }: Context, receipt: string) {
  const checked = await services.receipts?.check(receipt).catch((error: unknown) => {
    logger.error('A receipt could not be checked', error);
    throw new AppError('store_unreachable');
  });
  if (!checked) throw new AppError('receipt_refused');
  return checked;
}

async function mirrorOnProfile(tx: Transaction, stored: Plan, now: Instant) {
  const user = await tx.require(users, stored.ownerId);
  const { plan } = entitlementOf(stored, now);
  if (user.plan === plan) return;
  tx.update(users, user.id, { plan });
  if (plan === 'pro') return;
  notify(tx, {
    topic: 'reminders',
    to: { userId: user.id },
    title: 'Your Pro plan has ended',
    body: 'Every property and lease is still yours, and rent is still collected. The Free plan’s limits apply to anything new.',
    path: '/plan',
  });
}

/** Asks the store how a receipt stands, and brings its owner's plan in line with the answer. */
export async function recordPurchase(context: Context, ownerId: string, receipt: string) {
  const { store, now } = context;
  const { transactionId, accountId, ...facts } = await askStore(context, receipt);
  const id = derivedId('purchase', transactionId);

  return store.transact(async (tx) => {
    const before = await tx.get(purchases, id);
    if ((before?.ownerId ?? accountId ?? ownerId) !== ownerId) throw new AppError('receipt_taken');
    const purchase = { ...facts, id, ownerId, receipt, checkAt: nextCheck(facts, now) };
    tx.set(purchases, purchase);
    const plan = await changePlan(tx, ownerId, now, (current) => applyPurchase(current, before, purchase));
    await mirrorOnProfile(tx, plan, now);
    return purchase;
  });
}
