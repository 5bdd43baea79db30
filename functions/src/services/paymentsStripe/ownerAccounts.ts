import type Stripe from 'stripe';
import { hasCode } from '@/domain/errors/AppError';
import { debitRailIn } from '@/domain/payments/rails';
import type { Payout, PayoutState } from '@/domain/payments/records';
import type { AccountStanding, OwnerAccounts } from '../payments';
import { instantOf, type CallStripe } from './client';
import { CAPABILITIES, fromStripeMoney } from './vocabulary';

type Account = Stripe.V2.Core.Account;

const GONE: AccountStanding = { state: 'not_started', debit: null };
const REQUESTED = { requested: true };

function stateOf(account: Account): PayoutState {
  const capabilities = account.configuration?.merchant?.capabilities;
  const needed = [capabilities?.card_payments, capabilities?.stripe_balance?.payouts];
  const lacking = needed.filter((capability) => capability?.status !== 'active');
  const reasons = lacking.flatMap((capability) => capability?.status_details ?? []);
  if (lacking.length === 0) return 'ready';
  if (reasons.some(({ code }) => code === 'unsupported_country')) return 'not_served';
  if (reasons.some(({ code }) => /^(rejected|restricted|unsupported)_/.test(code))) return 'restricted';
  return reasons.some(({ resolution }) => resolution === 'provide_info') ? 'needs_information' : 'in_review';
}

function standingOf(account: Account): AccountStanding {
  if (account.closed) return GONE;
  const debit = debitRailIn(account.identity?.country?.toUpperCase() ?? '');
  const capability = debit && account.configuration?.merchant?.capabilities?.[CAPABILITIES[debit]];
  return { state: stateOf(account), debit: capability?.status === 'active' ? debit : null };
}

const PAYOUT_STATUSES: Record<string, Payout['status']> = {
  paid: 'paid',
  failed: 'failed',
  canceled: 'failed',
};

export const payoutOf = (payout: Stripe.Payout): Payout => ({
  id: payout.id,
  ...fromStripeMoney(payout),
  status: PAYOUT_STATUSES[payout.status] ?? 'on_its_way',
  arrivalDate: instantOf(payout.arrival_date).slice(0, 10),
  failure: payout.failure_message,
});

export const ownerAccounts = (call: CallStripe): OwnerAccounts => ({
  openAccount: (owner, key) =>
    call(async (stripe) => {
      const debit = debitRailIn(owner.country);
      const capabilities = { card_payments: REQUESTED, ...(debit && { [CAPABILITIES[debit]]: REQUESTED }) };
      const account = await stripe.v2.core.accounts.create(
        {
          display_name: owner.name,
          contact_email: owner.email,
          identity: { country: owner.country.toLowerCase() },
          dashboard: 'full',
          defaults: { responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
          configuration: { merchant: { capabilities } },
          metadata: { lessorId: owner.id },
        },
        { idempotencyKey: key },
      );
      return account.id;
    }),

  onboardingUrl: (account, returnUrl) =>
    call(async (stripe) => {
      const link = await stripe.v2.core.accountLinks.create({
        account,
        use_case: {
          type: 'account_onboarding',
          account_onboarding: { return_url: returnUrl, refresh_url: returnUrl },
        },
      });
      return link.url;
    }),

  standingOf: (accountRef) =>
    call((stripe) =>
      stripe.v2.core.accounts.retrieve(accountRef, { include: ['configuration.merchant', 'identity'] }),
    ).then(standingOf, (error: unknown) => {
      if (hasCode(error, 'payouts_not_ready')) return GONE;
      throw error;
    }),

  payoutsOf: (stripeAccount, after) =>
    call(async (stripe) => {
      const page = await stripe.payouts.list(
        { limit: 20, starting_after: after ?? undefined },
        { stripeAccount },
      );
      return { payouts: page.data.map(payoutOf), more: page.has_more };
    }),
});
