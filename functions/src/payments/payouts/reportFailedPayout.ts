import { payoutAccounts, type Payout } from '@/domain/payments/records';
import { lessors } from '@/domain/properties/records';
import { formatMoney } from '@/domain/values/money';
import type { Context } from '../../core/job';
import { notify } from '../../notifications/notify';
import { defineMail } from '../../outgoing/defineMail';
import { DASHBOARD_URL } from '@/domain/payments/payoutStates';
import type { Words } from '@/domain/payments/notices';

const REMEMBERED = 20;

/** For an owner who has no account with us. */
export const failedPayoutMail = defineMail<Words & { lessorId: string }>({
  kind: 'failedPayout',
  async write({ lessorId, title, body }, { store }) {
    const to = await store.get(lessors, lessorId);
    const action = { label: 'Open Stripe', url: DASHBOARD_URL };
    return to && { to, subject: title, heading: title, paragraphs: [body], action };
  },
});

export const reportFailedPayout = ({ store }: Context, lessorId: string, payout: Payout) =>
  store.transact(async (tx) => {
    const { reportedPayoutIds: reported, managerId } = await tx.require(payoutAccounts, lessorId);
    const owner = await tx.get(lessors, lessorId);
    if (!owner || reported.includes(payout.id)) return;
    tx.update(payoutAccounts, lessorId, { reportedPayoutIds: [...reported, payout.id].slice(-REMEMBERED) });

    const words = {
      title: `A payout of ${formatMoney(payout.amount, payout.currency)} to ${owner.name} failed`,
      body: `${payout.failure ?? 'The bank did not accept it.'} The rent stays paid, and the money waits in the owner’s Stripe balance until the bank details are corrected there.`,
    };
    notify(tx, { ...words, topic: 'payments', to: { userId: managerId }, path: `/payouts/${lessorId}` });
    if (lessorId !== managerId) tx.send(failedPayoutMail, { ...words, lessorId });
  });
