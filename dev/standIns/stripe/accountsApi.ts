import type Stripe from 'stripe';
import type { Routes } from './api';
import { add, find, newId, Refusal, type Account, type Simulation } from './objects';

type Capability = Stripe.V2.Core.Account.Configuration.Merchant.Capabilities.CardPayments;

const LINK_LIFE_MS = 10 * 60_000;

const CAPABILITY_AT: Record<Exclude<Account['stage'], 'disconnected'>, Capability> = {
  new: {
    status: 'restricted',
    status_details: [{ code: 'requirements_past_due', resolution: 'provide_info' }],
  },
  in_review: {
    status: 'pending',
    status_details: [{ code: 'requirements_pending_verification', resolution: 'no_resolution' }],
  },
  active: { status: 'active', status_details: [] },
  restricted: {
    status: 'restricted',
    status_details: [{ code: 'restricted_other', resolution: 'contact_stripe' }],
  },
};

/** Accounts v2 leaves out whatever the caller did not ask to include. */
function present({ id, params, stage }: Account, include: unknown[]): Partial<Stripe.V2.Core.Account> {
  if (stage === 'disconnected') throw new Refusal(403, 'account_invalid');
  const capability = CAPABILITY_AT[stage];
  const requested = Object.keys(params.configuration?.merchant?.capabilities ?? {});
  const capabilities = {
    ...Object.fromEntries(requested.map((name) => [name, capability])),
    stripe_balance: { payouts: capability },
  };
  return {
    id,
    object: 'v2.core.account',
    display_name: params.display_name,
    identity: include.includes('identity') ? { country: params.identity?.country?.toUpperCase() } : undefined,
    configuration: include.includes('configuration.merchant')
      ? { merchant: { applied: true, capabilities } }
      : undefined,
  };
}

export const accountsApi = ({ objects, origin }: Simulation): Routes => ({
  'post /v2/core/accounts': ({ params }) => {
    const account = { id: newId('acct'), params, stage: 'new', webhooks: 'send', api: 'up' } as const;
    return present(add(objects.accounts, account), []);
  },

  'get /v2/core/accounts/:id': ({ id, params }) =>
    present(find(objects.accounts, id), Object.values(params).flat()),

  'post /v2/core/account_links': ({ params }) => {
    const { account, use_case } = params as Partial<Stripe.V2.Core.AccountLinkCreateParams>;
    if (!use_case?.account_onboarding) throw new Refusal(400, 'parameter_missing');
    const { id: owner } = find(objects.accounts, account);
    const id = newId('link');
    return add(objects.links, {
      id,
      object: 'v2.core.account_link',
      owner,
      account: owner,
      use_case,
      url: `${origin}/stripe/onboarding/${id}`,
      created: new Date().toISOString(),
      expires_at: new Date(Date.now() + LINK_LIFE_MS).toISOString(),
      livemode: false,
      opened: false,
    });
  },
});
