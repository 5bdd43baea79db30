import type { User } from '@/domain/account/records';
import { AppError } from '@/domain/errors/AppError';
import { invitesWithCode } from '@/domain/tenants/queries';
import { tenants } from '@/domain/tenants/records';
import type { Instant } from '@/domain/values/dates';
import { sha256 } from '../core/hashes';
import type { Transaction } from '../core/transaction';
import { notify } from '../notifications/notify';
import { setTenantAccount } from './setTenantAccount';

export async function spendInvite(tx: Transaction, code: string, user: User, now: Instant) {
  const [invite] = await tx.list(invitesWithCode({ codeHash: sha256(code) }), { limit: 1 });
  const tenant = invite && (await tx.get(tenants, invite.id));
  // Correcting an address must end the code that went to the wrong one.
  if (!invite || invite.expiresAt <= now || tenant?.email !== invite.email)
    throw new AppError('invite_not_valid');
  if (tenant.managerId === user.id) throw new AppError('own_invite');

  await setTenantAccount(tx, tenant, user.id);
  notify(tx, {
    topic: 'messages',
    to: { userId: tenant.managerId },
    title: `${tenant.name} joined Leasemoor`,
    body: `They accepted your invitation as ${user.email}, and can now see their lease and balance.`,
    path: `/tenants/${tenant.id}`,
  });
}
