import type { Lease } from '@/domain/leases/records';
import { signersOfRequest } from '@/domain/signing/queries';
import { MAX_SIGNERS, signatureRequests, type SignatureRequest } from '@/domain/signing/records';
import { signatoryOf } from '@/domain/signing/signerView';
import { nextToSign } from '@/domain/signing/signing';
import { useRecord, useRows } from '@/hooks/useRecords';

export const useSigners = (
  request: Pick<SignatureRequest, 'id' | 'managerId'> | null,
  { live = false } = {},
) =>
  useRows(request && signersOfRequest({ managerId: request.managerId, requestId: request.id }), {
    limit: MAX_SIGNERS,
    live,
  });

/** The signer whose turn it is. Undefined unless `lease` is out for signature. */
export function useNextSigner(lease: Lease) {
  const requestId = lease.status === 'out_for_signature' ? lease.signatureRequestId : null;
  const { data: signers = [] } = useSigners(requestId ? { id: requestId, managerId: lease.managerId } : null);
  return nextToSign(signers);
}

/** The signatures to draw on a version, if it is the one that is out or signed. */
export function useSignatories(lease: Lease, versionId: string) {
  const request = useRecord(signatureRequests, lease.signatureRequestId).data;
  return useSigners(request?.leaseVersionId === versionId ? request : null).data?.map(signatoryOf);
}
