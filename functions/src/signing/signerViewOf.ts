import { leaseVersions } from '@/domain/leases/records';
import { progressOf, type SignerView } from '@/domain/signing/signerView';
import type { Context } from '../core/job';
import type { Seat } from './loadSigning';

export async function signerViewOf(
  { store, now }: Context,
  { signing, signerId }: Seat,
): Promise<SignerView> {
  const progress = progressOf(signing, signerId, now);
  if (progress.status === 'voided' || progress.status === 'expired') return { progress, body: null };
  const { body } = await store.require(leaseVersions, signing.request.leaseVersionId);
  return { progress, body };
}
