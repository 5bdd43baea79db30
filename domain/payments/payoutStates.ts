import type { Lessor } from '../properties/records';
import { isServed } from './rails';
import type { PayoutAccount, PayoutState } from './records';

export const PAYOUT_LINK_DAYS = 14;

/** Where an owner changes bank details, makes refunds and answers disputes. */
export const DASHBOARD_URL = 'https://dashboard.stripe.com';

export const PAYOUT_WORDS: Record<PayoutState, { label: string; meaning: string }> = {
  not_started: { label: 'Not started', meaning: 'Tenants can pay online once a bank account is connected.' },
  needs_information: {
    label: 'Needs information',
    meaning: 'Stripe needs more details before tenants can pay online.',
  },
  in_review: {
    label: 'In review',
    meaning: 'Stripe is checking the details. Tenants can pay online once it is done.',
  },
  ready: { label: 'Ready', meaning: 'Tenants can pay online, and rent goes straight to the owner’s bank.' },
  restricted: {
    label: 'Restricted',
    meaning: 'Stripe has paused this account, so tenants cannot pay online. The owner can see why in Stripe.',
  },
  not_served: {
    label: 'Not available',
    meaning: 'Stripe does not pay out to this owner’s country. Cash and checks can still be recorded.',
  },
};

/** Whether the next step is the owner's to take, on the service's onboarding page. */
export const awaitsOwner = (state: PayoutState) => state === 'not_started' || state === 'needs_information';

export function payoutStateOf(account: PayoutAccount | null, owner: Lessor): PayoutState {
  if (account?.accountRef) return account.state;
  return isServed(owner.country) ? 'not_started' : 'not_served';
}
