import { randomUUID } from 'node:crypto';
import { AppError } from '@/domain/errors/AppError';
import { release, reserve, spend } from '@/domain/plan/allowance';
import type { Meter, ProFeature } from '@/domain/plan/catalogue';
import { allows, entitlementOf } from '@/domain/plan/entitlement';
import { propertiesHeld } from '@/domain/plan/queries';
import { plans, type Plan } from '@/domain/plan/records';
import type { Context } from '../core/job';
import type { Transaction } from '../core/transaction';
import { changePlan } from './changePlan';

type Caller = Pick<Context, 'store' | 'now'> & { uid: string };

/** Call it inside the transaction that creates the properties. */
export async function requirePropertyRoom(
  tx: Transaction,
  { now }: Pick<Context, 'now'>,
  ownerId: string,
  adding = 1,
) {
  if (adding === 0) return;
  const entitlement = entitlementOf(await tx.get(plans, ownerId), now);
  if (entitlement.plan === 'pro') return;
  await changePlan(tx, ownerId, now);
  const { count } = await tx.totals(propertiesHeld({ ownerId }));
  if (!allows(entitlement, 'properties', count + adding))
    throw new AppError('upgrade_needed', { gate: 'properties' });
}

export async function requirePro({ store, uid, now }: Caller, gate: ProFeature) {
  if (!allows(entitlementOf(await store.get(plans, uid), now), gate))
    throw new AppError('upgrade_needed', { gate });
}

/** Sets one use aside, and spends it only if `work` succeeds. */
export async function withAllowance<Result>(
  { store, uid, now }: Caller,
  meter: Meter,
  work: () => Promise<Result>,
) {
  const id = randomUUID();
  const change = (how: (plan: Plan) => Plan) => store.transact((tx) => changePlan(tx, uid, now, how));

  await change((plan) => reserve(plan, meter, id, now));
  try {
    const result = await work();
    await change((plan) => spend(release(plan, id), meter, now));
    return result;
  } catch (error) {
    await change((plan) => release(plan, id));
    throw error;
  }
}
