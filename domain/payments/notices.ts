import type { Lease } from '../leases/records';
import { formatsOf } from '../rent/leaseFormats';
import type { AutopayAction } from './autopay';
import type { Clawback } from './facts';
import { FAILURE_WORDS } from './failures';
import { DEBITS } from './rails';
import type { Attempt } from './records';

export interface Words {
  title: string;
  body: string;
}

/** What each side is told. A side that is left out hears nothing. */
export type News = Partial<Record<'payer' | 'manager', Words>>;

function failureNews(lease: Lease, before: Attempt, attempt: Attempt): News {
  const amount = formatsOf(lease).money(attempt.amount);
  const why = FAILURE_WORDS[attempt.failure ?? 'declined'];
  const seenAtCheckout = attempt.kind === 'checkout' && (attempt.rail === 'card' || !attempt.paymentId);
  if (seenAtCheckout) return {};
  const what = `${attempt.kind === 'autopay' ? 'autopay' : 'bank payment'} of ${amount}`;
  const fate = before.status === 'succeeded' ? 'was returned' : 'failed';
  return {
    payer: {
      title: `Your ${what} ${fate}`,
      body: `${why} The ${amount} for ${lease.title} is still owed, and will not be tried again. Please pay it now.`,
    },
    manager: {
      title: `${attempt.payerName}’s ${what} ${fate}`,
      body: `${why} The ${amount} for ${lease.title} is still owed, and they have been told.`,
    },
  };
}

/** The payer's receipt is not among these: the ledger sends one for every payment. */
export function attemptNews(lease: Lease, before: Attempt, attempt: Attempt): News {
  const { status, rail, payerName } = attempt;
  const amount = formatsOf(lease).money(attempt.amount);
  if (status === before.status) return {};
  if (status === 'failed') return failureNews(lease, before, attempt);
  if (status === 'succeeded') {
    return {
      manager: {
        title: `${payerName} paid ${amount}`,
        body: `The payment for ${lease.title} is in the owner’s account.`,
      },
    };
  }
  if (status !== 'pending' || rail === 'card') return {};
  const body = `It takes about ${DEBITS[rail].businessDays} business days, and counts toward ${lease.title} from today. Your receipt follows once it clears.`;
  return { payer: { title: `Your payment of ${amount} is processing`, body } };
}

export function clawbackNews(lease: Lease, { payerName }: Attempt, clawback: Clawback): News {
  const amount = formatsOf(lease).money(clawback.amount);
  const both = (title: string, advice = '') => ({
    payer: { title, body: `The ledger for ${lease.title} has been updated.` },
    manager: {
      title,
      body: `It concerns ${payerName}’s payment for ${lease.title}. The ledger has been updated.${advice}`,
    },
  });
  if (clawback.kind === 'returned') return {};
  if (clawback.kind === 'refund') {
    return both(clawback.undone ? `A refund of ${amount} did not go through` : `${amount} was refunded`);
  }
  return clawback.undone
    ? both(`A disputed payment of ${amount} was upheld`)
    : both(
        `A payment of ${amount} is disputed`,
        ' The owner can see the dispute, and any deadline, in Stripe.',
      );
}

export function announcementOf(
  lease: Lease,
  source: string,
  notice: Extract<AutopayAction, { kind: 'announce' }>,
): Words {
  const { money, date } = formatsOf(lease);
  const { amount, owed, dueDate } = notice;
  if (amount === 0) {
    const why =
      lease.billing?.onlinePayments === 'off'
        ? 'online payment is turned off for this lease'
        : 'that is above your limit, and this lease takes only the full amount';
    return {
      title: `Autopay will not run on ${date(dueDate)}`,
      body: `You will owe ${money(owed)} for ${lease.title}, but ${why}. Please pay it yourself.`,
    };
  }
  const rest =
    owed > amount ? ` That is your limit, which leaves ${money(owed - amount)} to be paid another way.` : '';
  return {
    title: `Autopay will take ${money(amount)} on ${date(dueDate)}`,
    body: `${source} will be charged for ${lease.title}.${rest} If less is owed by then, less is taken. You can stop autopay until that morning.`,
  };
}
