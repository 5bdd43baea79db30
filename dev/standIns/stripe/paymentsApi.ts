import type Stripe from 'stripe';
import type { Call, Routes } from './api';
import { addIntent, chargeMethod, checkAmount } from './charging';
import { emit, find, ownedBy, Refusal, type Simulation } from './objects';

/** Newest first, filtered by any other parameter, a page at a time. */
function listOf<Item extends { id: string; owner: string }>(
  table: Record<string, Item>,
  { owner, params }: Call,
) {
  const { limit = 10, starting_after: after, ...filters } = params;
  const matching = ownedBy(table, owner)
    .filter((item) => Object.entries(filters).every(([field, value]) => item[field as keyof Item] === value))
    .reverse();
  const rest = matching.slice(matching.findIndex((item) => item.id === after) + 1);
  return { object: 'list', data: rest.slice(0, Number(limit)), has_more: rest.length > Number(limit) };
}

export function paymentsApi(sim: Simulation): Routes {
  const { intents, methods, charges, refunds, disputes, payouts } = sim.objects;

  function unpaidIntent({ owner, id }: Call) {
    const intent = find(intents, id, owner);
    if (!intent.status.startsWith('requires_')) throw new Refusal(400, 'payment_intent_unexpected_state');
    return intent;
  }

  return {
    'post /v1/payment_intents': ({ owner, params }) => {
      const asked = params as Partial<Stripe.PaymentIntentCreateParams>;
      const { currency = '', description = null } = asked;
      const amount = Number(asked.amount);
      const method = find(methods, asked.payment_method, owner);
      if (method.customer !== asked.customer) throw new Refusal(400, 'payment_method_unattached');
      checkAmount(amount, currency, method.type);
      const metadata = (asked.metadata ?? {}) as Stripe.Metadata;
      return addIntent(sim, { owner, amount, currency, description, metadata, payment_method: method.id });
    },

    'get /v1/payment_intents/:id': ({ owner, id }) => find(intents, id, owner),

    'post /v1/payment_intents/:id/confirm': (call) => {
      const intent = unpaidIntent(call);
      const charge = chargeMethod(sim, intent, find(methods, intent.payment_method), 'away');
      if (charge.failure_code) throw new Refusal(402, charge.failure_code);
      return intent;
    },

    'post /v1/payment_intents/:id/cancel': (call) => {
      const intent = unpaidIntent(call);
      intent.status = 'canceled';
      emit(sim, 'payment_intent.canceled', intent);
      return intent;
    },

    'get /v1/charges': (call) => listOf(charges, call),
    'get /v1/refunds': (call) => listOf(refunds, call),
    'get /v1/disputes': (call) => listOf(disputes, call),
    'get /v1/payouts': (call) => listOf(payouts, call),
  };
}
