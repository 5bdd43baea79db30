import type Stripe from 'stripe';
import type { AttemptFacts, ChargeFacts, Clawback } from '@/domain/payments/facts';
import type { StartedAttempt } from '../payments';
import { instantOf } from './client';
import { failureOf, fromStripeMoney, sourceOf } from './vocabulary';

/** Stripe reports a debit that the bank sends back after success as a dispute with one of these reasons. */
const RETURN_REASONS = ['insufficient_funds', 'incorrect_account_details', 'bank_cannot_process'];

const movesMoney = ({ status }: Stripe.Dispute) => !status.startsWith('warning_') && status !== 'prevented';

const takenBack = (item: Stripe.Refund | Stripe.Dispute) => ({
  ref: item.id,
  amount: fromStripeMoney(item).amount,
});

const fromRefund = (refund: Stripe.Refund): Clawback => ({
  ...takenBack(refund),
  kind: 'refund',
  undone: refund.status === 'failed' || refund.status === 'canceled',
});

const fromDispute = (dispute: Stripe.Dispute): Clawback => ({
  ...takenBack(dispute),
  kind: RETURN_REASONS.includes(dispute.reason) ? 'returned' : 'dispute',
  undone: dispute.status === 'won',
});

async function readCharge(
  stripe: Stripe,
  stripeAccount: string,
  charge: Stripe.Charge,
): Promise<ChargeFacts> {
  const known = {
    ref: charge.id,
    at: instantOf(charge.created),
    source: sourceOf(charge.payment_method_details),
  };
  if (charge.status === 'failed') {
    const failure = failureOf(charge.outcome?.reason, charge.failure_code);
    return { ...known, status: 'failed', failure, clawbacks: [] };
  }
  if (charge.status !== 'succeeded') return { ...known, status: 'pending', failure: null, clawbacks: [] };

  const ofCharge = { charge: charge.id, limit: 100 };
  const [refunds, disputes] = await Promise.all([
    stripe.refunds.list(ofCharge, { stripeAccount }),
    charge.disputed ? stripe.disputes.list(ofCharge, { stripeAccount }) : { data: [] },
  ]);
  const returned = disputes.data.find(({ reason }) => RETURN_REASONS.includes(reason));
  return {
    ...known,
    status: 'succeeded',
    failure: returned ? failureOf(returned.reason) : null,
    clawbacks: [...refunds.data.map(fromRefund), ...disputes.data.filter(movesMoney).map(fromDispute)],
  };
}

const isLive = (intent: Stripe.PaymentIntent | null) =>
  intent !== null && intent.status !== 'canceled' && intent.status !== 'requires_payment_method';

async function readIntent(stripe: Stripe, { kind, ref, accountRef: stripeAccount }: StartedAttempt) {
  if (kind === 'autopay') {
    const intent = await stripe.paymentIntents.retrieve(ref, {}, { stripeAccount });
    return { intent, live: isLive(intent) };
  }
  const page = await stripe.checkout.sessions.retrieve(
    ref,
    { expand: ['payment_intent'] },
    { stripeAccount },
  );
  const intent = typeof page.payment_intent === 'string' ? null : page.payment_intent;
  return { intent, live: page.status === 'open' || (page.status === 'complete' && isLive(intent)) };
}

/** Starts from the ref that we stored, so a payment that merely copies our metadata is never read. */
export async function readFacts(stripe: Stripe, attempt: StartedAttempt): Promise<AttemptFacts> {
  const { amount, currency, accountRef: stripeAccount } = attempt;
  const { intent, live } = await readIntent(stripe, attempt);
  if (!intent) return { amount, currency, paymentRef: null, live, failure: null, charges: [] };

  const newestFirst = await stripe.charges.list({ payment_intent: intent.id, limit: 100 }, { stripeAccount });
  const error = intent.last_payment_error;
  return {
    ...fromStripeMoney(intent),
    paymentRef: intent.id,
    live,
    failure: error && failureOf(error.decline_code, error.code),
    charges: await Promise.all(
      newestFirst.data.reverse().map((charge) => readCharge(stripe, stripeAccount, charge)),
    ),
  };
}
