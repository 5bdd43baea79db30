import { AppError } from '@/domain/errors/AppError';
import { PAYOUT_LINK_DAYS } from '@/domain/payments/payoutStates';
import { payoutAccountByLink } from '@/domain/payments/queries';
import { lessors } from '@/domain/properties/records';
import { addMs, DAY_MS } from '@/domain/values/dates';
import { sha256 } from '../../core/hashes';
import type { Context } from '../../core/job';

/** The owner that a setup link was sent to. Correcting their address kills a link sent to the old one. */
export async function ownerHolding(token: string, { store, now }: Context) {
  const [account] = await store.list(payoutAccountByLink({ linkHash: sha256(token) }), { limit: 1 });
  const invitation = account?.invitation;
  const owner = account && (await store.get(lessors, account.id));
  const inTime = invitation && now < addMs(invitation.sentAt, PAYOUT_LINK_DAYS * DAY_MS);
  if (!inTime || owner?.email !== invitation.email) throw new AppError('payout_link_expired');
  return owner;
}
