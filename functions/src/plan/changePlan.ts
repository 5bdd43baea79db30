import { planAt } from '@/domain/plan/entitlement';
import { plans, type Plan } from '@/domain/plan/records';
import type { Instant } from '@/domain/values/dates';
import type { Transaction } from '../core/transaction';

/** Always writes the plan, so that simultaneous requests on one account take turns. */
export async function changePlan(
  tx: Transaction,
  ownerId: string,
  now: Instant,
  change = (plan: Plan) => plan,
) {
  const plan = change(planAt(await tx.get(plans, ownerId), ownerId, now));
  tx.set(plans, plan);
  return plan;
}
