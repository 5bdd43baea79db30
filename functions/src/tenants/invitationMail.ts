import { users } from '@/domain/account/records';
import { INVITE_DAYS_VALID } from '@/domain/tenants/inviteCode';
import { tenants } from '@/domain/tenants/records';
import type { Instant } from '@/domain/values/dates';
import type { Transaction } from '../core/transaction';
import { defineMail } from '../outgoing/defineMail';
import { issueInvite } from './issueInvite';

interface Payload {
  tenantId: string;
  at: Instant;
}

/** The tenant, unless the invitation was replaced, withdrawn or readdressed while it waited to be sent. */
async function stillInvited(tx: Transaction, { tenantId, at }: Payload) {
  const tenant = await tx.get(tenants, tenantId);
  const invitation = tenant?.invitation;
  const stands =
    invitation?.at === at && invitation.state === 'sending' && invitation.email === tenant?.email;
  return tenant && stands ? { tenant, invitation } : null;
}

export const invitationMail = defineMail<Payload>({
  kind: 'invitation',
  write: (payload, { store, services, now }) =>
    store.transact(async (tx) => {
      const tenant = (await stillInvited(tx, payload))?.tenant;
      const manager = tenant && (await tx.get(users, tenant.managerId));
      if (!tenant || !manager) return null;
      const code = issueInvite(tx, tenant, now);
      return {
        to: tenant,
        replyTo: manager,
        subject: `${manager.name} invited you to Leasemoor`,
        heading: 'Your lease, in one place',
        paragraphs: [
          `Hello ${tenant.name},`,
          `${manager.name} manages your lease with Leasemoor. Join to see your balance and receipts, read your lease, request repairs and send messages. It costs you nothing.`,
        ],
        facts: [{ label: 'Invite code', value: code }],
        action: { label: 'Accept the invitation', url: `${services.appUrl}/welcome#${code}` },
        footnote: `The code works once, for ${INVITE_DAYS_VALID} days. It opens your lease, so keep it to yourself.`,
      };
    }),
  report: (payload, outcome, { store }) =>
    store.transact(async (tx) => {
      const invited = await stillInvited(tx, payload);
      if (!invited || outcome === 'delayed') return;
      tx.update(tenants, payload.tenantId, { invitation: { ...invited.invitation, state: outcome } });
    }),
});
