import { randomInt } from 'node:crypto';
import { inviteExpiry } from '@/domain/tenants/access';
import { formatInviteCode, INVITE_LENGTH } from '@/domain/tenants/inviteCode';
import { BASE32_ALPHABET } from '@/domain/values/base32';
import { invites, type Tenant } from '@/domain/tenants/records';
import type { Instant } from '@/domain/values/dates';
import { sha256 } from '../core/hashes';
import type { Transaction } from '../core/transaction';

/** Makes the tenant's invite code. Any earlier one stops working. */
export function issueInvite(tx: Transaction, { id, managerId, email }: Tenant, now: Instant) {
  const code = Array.from(
    { length: INVITE_LENGTH },
    () => BASE32_ALPHABET[randomInt(BASE32_ALPHABET.length)],
  ).join('');
  tx.set(invites, { id, managerId, email, codeHash: sha256(code), expiresAt: inviteExpiry(now) });
  return formatInviteCode(code);
}
