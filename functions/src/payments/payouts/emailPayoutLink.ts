import { users } from '@/domain/account/records';
import * as operations from '@/domain/payments/operations';
import { PAYOUT_LINK_DAYS } from '@/domain/payments/payoutStates';
import { payoutAccounts } from '@/domain/payments/records';
import { lessors } from '@/domain/properties/records';
import type { Instant } from '@/domain/values/dates';
import { issueToken } from '../../core/hashes';
import { handle } from '../../core/job';
import type { Transaction } from '../../core/transaction';
import { defineMail } from '../../outgoing/defineMail';
import { accountToSetUp } from './onboarding';
import { payoutAccountOf } from './payoutAccount';

interface Invited {
  lessorId: string;
  sentAt: Instant;
}

/** Null once a newer link has been asked for. */
async function currentInvitation(tx: Transaction, { lessorId, sentAt }: Invited) {
  const invitation = (await tx.get(payoutAccounts, lessorId))?.invitation;
  return invitation?.sentAt === sentAt ? invitation : null;
}

export const payoutLinkMail = defineMail<Invited>({
  kind: 'payoutLink',
  write: (invited, { store, services }) =>
    store.transact(async (tx) => {
      const invitation = await currentInvitation(tx, invited);
      const owner = await tx.get(lessors, invited.lessorId);
      const manager = owner && (await tx.get(users, owner.managerId));
      if (!invitation || !owner || !manager) return null;
      const { token, hash } = issueToken();
      tx.update(payoutAccounts, owner.id, { linkHash: hash });
      return {
        to: { name: owner.name, email: invitation.email },
        replyTo: manager,
        subject: 'Set up your rent payouts',
        heading: 'Get rent paid straight to your bank',
        paragraphs: [
          `${manager.name} uses Leasemoor to collect rent for ${owner.name}. Connect a bank account, and your tenants’ online payments go directly to it.`,
          'You give your details to Stripe, the payment service. Neither Leasemoor nor your manager sees your bank account number.',
        ],
        action: { label: 'Set up payouts', url: `${services.appUrl}/payout-setup#${token}` },
        footnote: `This link works for ${PAYOUT_LINK_DAYS} days. Do not forward it: whoever holds it can choose where your rent goes.`,
      };
    }),
  report: (invited, delivery, { store }) =>
    store.transact(async (tx) => {
      const invitation = await currentInvitation(tx, invited);
      if (invitation)
        tx.update(payoutAccounts, invited.lessorId, { invitation: { ...invitation, delivery } });
    }),
});

export const emailPayoutLink = handle(operations.emailPayoutLink, async ({ lessorId }, context) => {
  const { store, uid, now: sentAt } = context;
  const owner = await store.owned(lessors, lessorId, uid);
  await accountToSetUp(context, owner);
  await store.transact(async (tx) => {
    const invitation = { email: owner.email, sentAt, delivery: 'delayed' } as const;
    tx.set(payoutAccounts, { ...(await payoutAccountOf(tx, owner)), invitation, linkHash: null });
    tx.send(payoutLinkMail, { lessorId, sentAt });
  });
});
