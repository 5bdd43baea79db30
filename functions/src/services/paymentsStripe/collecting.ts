import type { Collecting } from '../payments';
import { readFacts } from './attemptFacts';
import { unlessRefused, type CallStripe } from './client';
import { pageOf, pageParams } from './hostedPage';
import { METHOD_TYPES, toStripeMoney } from './vocabulary';

/** Direct charges: every call names the owner's account, so the money never rests with us. */
export const collecting = (call: CallStripe): Collecting => ({
  openCheckout: (attempt, visit) =>
    call((stripe) => {
      const { amount, currency } = toStripeMoney(attempt);
      const { description } = visit;
      const metadata = { attemptId: attempt.id };
      const price = { currency, unit_amount: amount, product_data: { name: description } };
      return stripe.checkout.sessions.create(
        {
          ...pageParams('payment', attempt.rail, visit),
          customer_email: visit.email,
          line_items: [{ quantity: 1, price_data: price }],
          adaptive_pricing: { enabled: false },
          metadata,
          payment_intent_data: { description, metadata },
        },
        { stripeAccount: attempt.accountRef, idempotencyKey: attempt.id },
      );
    }).then(pageOf),

  prepareDebit: (attempt, saved, description) =>
    call(async (stripe) => {
      const intent = await stripe.paymentIntents.create(
        {
          ...toStripeMoney(attempt),
          customer: saved.customerRef,
          payment_method: saved.methodRef,
          allowed_payment_method_types: [METHOD_TYPES[attempt.rail]],
          description,
          metadata: { attemptId: attempt.id },
        },
        { stripeAccount: attempt.accountRef, idempotencyKey: attempt.id },
      );
      return intent.id;
    }),

  confirmDebit: ({ ref, accountRef }, { mandateRef }) =>
    call(async (stripe) => {
      await stripe.paymentIntents
        .confirm(ref, { off_session: true, mandate: mandateRef ?? undefined }, { stripeAccount: accountRef })
        .catch((error: unknown) => {
          if (!(error instanceof stripe.errors.StripeCardError)) throw error;
        });
    }),

  async cancel({ kind, ref, accountRef: stripeAccount }) {
    await call<unknown>((stripe) =>
      kind === 'checkout'
        ? stripe.checkout.sessions.expire(ref, {}, { stripeAccount })
        : stripe.paymentIntents.cancel(ref, {}, { stripeAccount }),
    ).catch(unlessRefused);
  },

  factsOf: (attempt) => call((stripe) => readFacts(stripe, attempt)),
});
