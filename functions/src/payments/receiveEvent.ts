import { FAILURE_WORDS } from '@/domain/payments/failures';
import { attemptByPayment, autopaysByMethod, payoutAccountByRef } from '@/domain/payments/queries';
import { autopaySetups, paymentAttempts, type Attempt } from '@/domain/payments/records';
import type { Context, Webhook } from '../core/job';
import type { PaymentEvent } from '../services/payments';
import { completeSetup } from './autopay/completeSetup';
import { endAutopay } from './autopay/ending';
import { isStarted, syncAttempt } from './paying/attempts';
import { refreshAccount } from './payouts/payoutAccount';
import { reportFailedPayout } from './payouts/reportFailedPayout';
import { paymentService } from './service';

/** An owner can make the service say anything about their own account, so an event reaches only its records. */
async function follow(event: PaymentEvent, context: Context) {
  const { store, now } = context;
  const { accountRef } = event;
  const sync = (attempt?: Attempt | null) =>
    attempt?.accountRef === accountRef && isStarted(attempt) && syncAttempt(context, attempt);

  switch (event.about) {
    case 'attempt':
      return sync(await store.get(paymentAttempts, event.attemptId));
    case 'payment':
      return sync((await store.list(attemptByPayment({ paymentRef: event.paymentRef }), { limit: 1 }))[0]);
    case 'setup': {
      const setup = await store.get(autopaySetups, event.autopayId);
      return setup?.accountRef === accountRef && completeSetup(context, setup);
    }
    case 'withdrawnMethod':
      return store.transact(async (tx) => {
        const [autopay] = await tx.list(autopaysByMethod({ accountRef, 'saved.methodRef': event.methodRef }));
        if (autopay) await endAutopay(tx, autopay.id, FAILURE_WORDS.not_authorized, now);
      });
    case 'account':
    case 'failedPayout': {
      const [account] = await store.list(payoutAccountByRef({ accountRef }), { limit: 1 });
      if (!account) return;
      if (event.about === 'failedPayout') await reportFailedPayout(context, account.id, event.payout);
      return refreshAccount(context, account);
    }
  }
}

export const paymentEvents: Webhook = {
  name: 'payments',
  async receive({ rawBody, headers }, context) {
    const event = await paymentService(context).readEvent(rawBody, headers);
    if (event) await follow(event, context);
  },
};
