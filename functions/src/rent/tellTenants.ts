import { users } from '@/domain/account/records';
import type { Lease } from '@/domain/leases/records';
import { tenants } from '@/domain/tenants/records';
import type { Context } from '../core/job';
import type { Transaction } from '../core/transaction';
import { notify, type Notice } from '../notifications/notify';
import { defineMail } from '../outgoing/defineMail';
import type { Letter } from '../outgoing/letter';

export type TenantLetter = Omit<Letter, 'to' | 'replyTo' | 'action' | 'attachments'>;

export interface Addressed {
  managerId: string;
  tenantId: string;
  leaseId: string;
}

export const addressees = ({ id: leaseId, managerId, tenantIds }: Lease): Addressed[] =>
  tenantIds.map((tenantId) => ({ managerId, tenantId, leaseId }));

/** Addresses mail to the tenant's account if they have one, else to their contact record. Null without an address. */
export async function getEnvelope({ managerId, tenantId, leaseId }: Addressed, { store, services }: Context) {
  const [tenant, manager] = await Promise.all([store.get(tenants, tenantId), store.get(users, managerId)]);
  const account = tenant?.userId ? await store.get(users, tenant.userId) : null;
  const recipient = account ?? tenant;
  if (!recipient?.email) return null;
  const action = { label: 'See your ledger', url: `${services.appUrl}/leases/${leaseId}/ledger` };
  return { to: recipient, replyTo: manager ?? undefined, action: account ? action : undefined };
}

export const tenantMail = defineMail<Addressed & { letter: TenantLetter }>({
  kind: 'tenantLetter',
  async write({ letter, ...addressed }, context) {
    const envelope = await getEnvelope(addressed, context);
    return envelope && { ...envelope, ...letter };
  },
});

/** Mails something that a tenant may need as a record, whatever their notification choices. */
export function writeToTenants(tx: Transaction, lease: Lease, letter: TenantLetter) {
  for (const addressed of addressees(lease)) tx.send(tenantMail, { ...addressed, letter });
}

/** Notifies a lease's tenants as each has chosen, and by mail those who have no account. */
export async function notifyTenants(tx: Transaction, lease: Lease, notice: Omit<Notice, 'to' | 'path'>) {
  const people = await tx.getMany(tenants, lease.tenantIds);
  const recipients = new Map<string, Notice['to']>();
  for (const { userId, name, email } of people.filter((tenant) => tenant !== null)) {
    if (userId) recipients.set(userId, { userId });
    else if (email) recipients.set(email, { name, email });
  }
  for (const to of recipients.values()) notify(tx, { ...notice, to, path: `/leases/${lease.id}/ledger` });
}
