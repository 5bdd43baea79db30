import type Stripe from 'stripe';
import * as v from 'valibot';
import { idSchema } from '@/domain/values/text';
import type { EventSubject, PaymentEvent } from '../payments';
import { refOf } from './client';
import { payoutOf } from './ownerAccounts';

// `checkout.session.expired` and `payment_intent.canceled` are ignored: `settleAttempt` records both outcomes,
// and the webhook's transaction would contend with it on the same documents.
function getSubject(event: Stripe.Event): EventSubject | null {
  switch (event.type) {
    case 'checkout.session.completed':
    case 'checkout.session.async_payment_succeeded':
    case 'checkout.session.async_payment_failed':
    case 'payment_intent.processing':
    case 'payment_intent.succeeded':
    case 'payment_intent.payment_failed': {
      const { attemptId, autopayId } = event.data.object.metadata ?? {};
      if (v.is(idSchema, attemptId)) return { about: 'attempt', attemptId };
      return v.is(idSchema, autopayId) ? { about: 'setup', autopayId } : null;
    }
    case 'charge.refunded':
    case 'refund.updated':
    case 'refund.failed':
    case 'charge.dispute.created':
    case 'charge.dispute.funds_withdrawn':
    case 'charge.dispute.funds_reinstated':
    case 'charge.dispute.closed': {
      const paymentRef = refOf(event.data.object.payment_intent);
      return paymentRef ? { about: 'payment', paymentRef } : null;
    }
    case 'mandate.updated': {
      const methodRef = event.data.object.status === 'inactive' && refOf(event.data.object.payment_method);
      return methodRef ? { about: 'withdrawnMethod', methodRef } : null;
    }
    case 'payout.failed':
      return { about: 'failedPayout', payout: payoutOf(event.data.object) };
    case 'account.updated':
    case 'account.application.deauthorized':
      return { about: 'account' };
    default:
      return null;
  }
}

/** A live endpoint is also sent test events, which must never touch a real ledger. */
export function eventOf(event: Stripe.Event, live: boolean): PaymentEvent | null {
  const subject = event.livemode === live ? getSubject(event) : null;
  return subject && event.account ? { ...subject, accountRef: event.account } : null;
}
