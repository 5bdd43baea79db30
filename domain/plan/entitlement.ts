import { addMonths, addMs, DAY_MS, dayIn, monthOf, type CalendarDate, type Instant } from '../values/dates';
import { FREE_LIMITS, isMeter, type Gate, type Meter } from './catalogue';
import type { Plan, Subscription } from './records';

interface Allowance {
  /** This month's use, packs aside. */
  used: number;
  monthLeft: number;
  packLeft: number;
  /** What can be started now. Infinite on Pro. */
  left: number;
}

export interface Entitlement extends Record<Meter, Allowance> {
  plan: 'free' | 'pro';
  subscription: Subscription | null;
  resetsOn: CalendarDate;
}

const NONE = { generations: 0, reviews: 0 };

/** An account's plan with last month's use and dead reservations cleared. No record is the free plan. */
export function planAt(stored: Plan | null, ownerId: string, now: Instant): Plan {
  const month = monthOf(now);
  return {
    id: ownerId,
    ownerId,
    subscriptions: stored?.subscriptions ?? [],
    month,
    used: stored?.month === month ? stored.used : NONE,
    credits: stored?.credits ?? NONE,
    reservations: stored?.reservations.filter(({ until }) => until > now) ?? [],
  };
}

// We hear of a renewal only after it happens, so a paying subscriber must not drop to Free in between.
const endOf = ({ expiresAt, renews }: Subscription) => (renews ? addMs(expiresAt, DAY_MS) : expiresAt);

/** What an account may do now. The server enforces this and the app explains it. */
export function entitlementOf(stored: Plan | null, now: Instant): Entitlement {
  const plan = planAt(stored, stored?.id ?? '', now);
  const [subscription = null] = plan.subscriptions
    .filter((candidate) => endOf(candidate) > now)
    .sort((a, b) => b.expiresAt.localeCompare(a.expiresAt));

  const allowanceOf = (meter: Meter): Allowance => {
    const used = plan.used[meter];
    const monthLeft = Math.max(0, FREE_LIMITS[meter] - used);
    const packLeft = Math.max(0, plan.credits[meter]);
    const reserved = plan.reservations.filter((reservation) => reservation.meter === meter).length;
    const left = subscription ? Infinity : Math.max(0, monthLeft + packLeft - reserved);
    return { used, monthLeft, packLeft, left };
  };

  return {
    plan: subscription ? 'pro' : 'free',
    subscription,
    generations: allowanceOf('generations'),
    reviews: allowanceOf('reviews'),
    resetsOn: addMonths(dayIn(plan.month, 1), 1),
  };
}

/** `propertiesAfter` is how many properties the account would hold once the action is done. */
export function allows(entitlement: Entitlement, gate: Gate, propertiesAfter = 0): boolean {
  if (entitlement.plan === 'pro') return true;
  if (gate === 'properties') return propertiesAfter <= FREE_LIMITS.properties;
  return isMeter(gate) && entitlement[gate].left > 0;
}
