import type Stripe from 'stripe';
import type { Routes } from './api';
import { checkAmount } from './charging';
import { add, emit, find, newId, ownedBy, Refusal, type Simulation } from './objects';

function openSession(
  { objects, origin }: Simulation,
  owner: string,
  params: Stripe.Checkout.SessionCreateParams,
) {
  if ('payment_method_types' in params) throw new Refusal(400, 'parameter_unknown');
  const price = params.line_items?.[0]?.price_data;
  const currency = price?.currency ?? params.currency;
  if (!params.mode || !params.success_url || !currency) throw new Refusal(400, 'parameter_missing');

  const [methodType = 'card'] = params.allowed_payment_method_types ?? [];
  const amount = Number(price?.unit_amount ?? 0);
  if (params.mode === 'payment') checkAmount(amount, currency, methodType);

  const id = newId('cs');
  return add(objects.sessions, {
    id,
    object: 'checkout.session',
    owner,
    mode: params.mode,
    status: 'open',
    payment_status: params.mode === 'payment' ? 'unpaid' : 'no_payment_required',
    url: `${origin}/stripe/checkout/${id}`,
    success_url: params.success_url,
    cancel_url: params.cancel_url ?? null,
    expires_at: Number(params.expires_at),
    amount_total: amount,
    currency,
    customer: params.customer ? find(objects.customers, params.customer, owner).id : null,
    payment_intent: null,
    setup_intent: null,
    metadata: (params.metadata ?? {}) as Stripe.Metadata,
    intentMetadata: (params.payment_intent_data?.metadata ?? {}) as Stripe.Metadata,
    methodType,
    description: price?.product_data?.name ?? params.setup_intent_data?.description ?? '',
  });
}

export function checkoutApi(sim: Simulation): Routes {
  const { sessions, intents, customers, methods } = sim.objects;
  return {
    'post /v1/checkout/sessions': ({ owner, params }) => openSession(sim, owner, params),

    'get /v1/checkout/sessions/:id': ({ owner, id, params }) => {
      const session = find(sessions, id, owner);
      const expands = (path: string) => Object.values(params).flat().includes(path);
      const { payment_intent: intentId, setup_intent: setup } = session;
      return {
        ...session,
        payment_intent: intentId && expands('payment_intent') ? find(intents, intentId) : intentId,
        setup_intent: setup && !expands('setup_intent.payment_method') ? setup.id : setup,
      };
    },

    'post /v1/checkout/sessions/:id/expire': ({ owner, id }) => {
      const session = find(sessions, id, owner);
      if (session.status !== 'open') throw new Refusal(400, 'checkout_not_open');
      session.status = 'expired';
      session.url = null;
      if (session.payment_intent) find(intents, session.payment_intent).status = 'canceled';
      emit(sim, 'checkout.session.expired', session);
      return session;
    },

    'post /v1/customers': ({ owner }) => add(customers, { id: newId('cus'), object: 'customer', owner }),

    'delete /v1/customers/:id': ({ owner, id }) => {
      delete customers[find(customers, id, owner).id];
      for (const method of ownedBy(methods, owner)) if (method.customer === id) delete methods[method.id];
      return { id, object: 'customer', deleted: true } satisfies Stripe.DeletedCustomer;
    },
  };
}
