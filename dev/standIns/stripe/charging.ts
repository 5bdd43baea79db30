import type Stripe from 'stripe';
import { openDispute } from './clawbacks';
import {
  add,
  emit,
  find,
  newId,
  Refusal,
  type Charge,
  type Intent,
  type Method,
  type Simulation,
} from './objects';
import type { Fate } from './testNumbers';

type IntentTerms = Pick<
  Intent,
  'owner' | 'amount' | 'currency' | 'metadata' | 'description' | 'payment_method'
>;

const CAPPED_DEBITS = ['bacs_debit', 'sepa_debit', 'au_becs_debit'];

export function checkAmount(amount: number, currency: string, methodType: string) {
  if (!(amount >= (currency === 'gbp' ? 30 : 50))) throw new Refusal(400, 'amount_too_small');
  const most = CAPPED_DEBITS.includes(methodType) ? 1_000_000 : 99_999_999;
  if (amount > most) throw new Refusal(400, 'amount_too_large');
}

export const addIntent = (sim: Simulation, terms: IntentTerms) =>
  add(sim.objects.intents, {
    ...terms,
    id: newId('pi'),
    object: 'payment_intent',
    status: 'requires_confirmation',
    last_payment_error: null,
  });

function conclude(sim: Simulation, charge: Charge, failure: Fate['failure']) {
  const intent = find(sim.objects.intents, charge.payment_intent);
  charge.status = failure ? 'failed' : 'succeeded';
  charge.failure_code = charge.outcome.reason = failure ?? null;
  intent.status = failure ? 'requires_payment_method' : 'succeeded';
  intent.last_payment_error = failure ? { type: 'card_error', code: failure } : null;
  emit(sim, failure ? 'payment_intent.payment_failed' : 'payment_intent.succeeded', intent);

  const { disputedAs } = charge.payment_method_details.fate;
  if (!failure && disputedAs) openDispute(sim, charge, disputedAs);
}

/** A card is answered at once. A debit stays pending until it is settled. */
export function chargeMethod(sim: Simulation, intent: Intent, method: Method, holder: 'present' | 'away') {
  const { owner, amount, currency, description } = intent;
  const charge = add(sim.objects.charges, {
    id: newId(method.type === 'card' ? 'ch' : 'py'),
    object: 'charge',
    owner,
    amount,
    currency,
    description,
    created: sim.seconds(),
    status: 'pending',
    failure_code: null,
    outcome: { reason: null },
    disputed: false,
    amount_refunded: 0,
    payment_intent: intent.id,
    payment_method_details: method,
  });
  if (method.type === 'card') {
    const { failure, needsHolder } = method.fate;
    conclude(sim, charge, needsHolder && holder === 'away' ? 'authentication_required' : failure);
  } else {
    intent.status = 'processing';
    emit(sim, 'payment_intent.processing', intent);
  }
  return charge;
}

/** Without a `failure`, the debit ends as its test number says. */
export function settleDebit(
  sim: Simulation,
  charge: Charge,
  failure = charge.payment_method_details.fate.failure,
) {
  if (charge.status !== 'pending') throw new Refusal(400, 'debit_already_settled');
  conclude(sim, charge, failure);
  const session = Object.values(sim.objects.sessions).find(
    (page) => page.payment_intent === charge.payment_intent,
  );
  const type: Stripe.Event.Type = `checkout.session.async_payment_${failure ? 'failed' : 'succeeded'}`;
  if (session) emit(sim, type, session);
}
