import { addMs, DAY_MS, type Instant } from '../values/dates';
import { INVITE_DAYS_VALID } from './inviteCode';
import type { Tenant } from './records';

export const inviteExpiry = (issuedAt: Instant) => addMs(issuedAt, INVITE_DAYS_VALID * DAY_MS);

/** How far a tenant is on the way to an account. */
export function accessOf({ userId, email, invitation }: Tenant, now: Instant) {
  if (userId) return 'joined';
  if (invitation?.email !== email) return 'none';
  return inviteExpiry(invitation.at) <= now ? 'expired' : invitation.state;
}
export type TenantAccess = ReturnType<typeof accessOf>;
