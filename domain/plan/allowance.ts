import { AppError } from '../errors/AppError';
import { addMs, type Instant } from '../values/dates';
import type { Meter } from './catalogue';
import { allows, entitlementOf } from './entitlement';
import type { Plan } from './records';

/** Longer than any function may run. */
const RESERVED_FOR_MS = 5 * 60_000;

export function reserve(plan: Plan, meter: Meter, id: string, now: Instant): Plan {
  if (!allows(entitlementOf(plan, now), meter)) throw new AppError('upgrade_needed', { gate: meter });
  return { ...plan, reservations: [...plan.reservations, { id, meter, until: addMs(now, RESERVED_FOR_MS) }] };
}

export const release = (plan: Plan, id: string): Plan => ({
  ...plan,
  reservations: plan.reservations.filter((reservation) => reservation.id !== id),
});

/** The month's allowance goes first, then packs. Pro leaves packs untouched. */
export function spend(plan: Plan, meter: Meter, now: Instant): Plan {
  const entitlement = entitlementOf(plan, now);
  return entitlement.plan === 'free' && entitlement[meter].monthLeft === 0
    ? { ...plan, credits: { ...plan.credits, [meter]: plan.credits[meter] - 1 } }
    : { ...plan, used: { ...plan.used, [meter]: plan.used[meter] + 1 } };
}
