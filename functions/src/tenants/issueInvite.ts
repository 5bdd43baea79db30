import { randomInt } from 'node:crypto';
import { inviteExpiry } from '@/domain/tenants/access';
import { formatInviteCode, INVITE_ALPHABET, INVITE_LENGTH } from '@/domain/tenants/inviteCode';
import { invites, type Tenant } from '@/domain/tenants/records';
import type { Instant } from '@/domain/values/dates';
import { sha256 } from '../core/hashes';
import type { Transaction } from '../core/transaction';

/** Makes the tenant's invite code. Any earlier one stops working. */
export function issueInvite(tx: Transaction, { id, managerId, email }: Tenant, now: Instant) {
  const code = Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');
  tx.set(invites, { id, managerId, email, codeHash: sha256(code), expiresAt: inviteExpiry(now) });
  return formatInviteCode(code);
}
