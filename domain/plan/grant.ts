import { addMs, DAY_MS, earlier, HOUR_MS, type Instant } from '../values/dates';
import { PACK_SIZE, PRODUCTS } from './catalogue';
import type { Plan, Purchase, StoreFacts } from './records';

/** The stores refund a purchase, and retry a failed renewal, for up to this long. */
const WATCHED_FOR_MS = 90 * DAY_MS;

const packsIn = (purchase: Purchase | null) => (purchase?.state === 'paid' ? 1 : 0);

/** Moves a plan from what a purchase was last known to give to what it gives now, so a repeat adds nothing. */
export function applyPurchase(plan: Plan, before: Purchase | null, purchase: Purchase): Plan {
  const { id, productId, state, expiresAt, renews } = purchase;
  const product = PRODUCTS[productId];
  if (product.kind === 'pack') {
    const credits = plan.credits[product.meter] + (packsIn(purchase) - packsIn(before)) * PACK_SIZE;
    return { ...plan, credits: { ...plan.credits, [product.meter]: credits } };
  }
  const others = plan.subscriptions.filter(({ purchaseId }) => purchaseId !== id);
  const granted = state === 'paid' && expiresAt ? [{ purchaseId: id, productId, expiresAt, renews }] : [];
  return { ...plan, subscriptions: [...others, ...granted] };
}

/** When to ask the store next, to learn of an approval, a renewal, a lapse or a refund. */
export function nextCheck({ state, purchasedAt, expiresAt }: StoreFacts, now: Instant): Instant | null {
  if (state === 'revoked' || now > addMs(expiresAt ?? purchasedAt, WATCHED_FOR_MS)) return null;
  if (state === 'pending') return addMs(now, HOUR_MS);
  const tomorrow = addMs(now, DAY_MS);
  return expiresAt && expiresAt > now ? earlier(expiresAt, tomorrow) : tomorrow;
}

export function standingOf({ state, expiresAt }: StoreFacts, now: Instant): 'active' | 'pending' | 'over' {
  if (state === 'pending') return state;
  return state === 'paid' && (!expiresAt || expiresAt > now) ? 'active' : 'over';
}
