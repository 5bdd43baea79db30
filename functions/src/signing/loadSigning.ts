import { AppError } from '@/domain/errors/AppError';
import { leases } from '@/domain/leases/records';
import { signersOfRequest } from '@/domain/signing/queries';
import { signatureRequests, type SignatureRequest } from '@/domain/signing/records';
import { nextToSign, type Signing } from '@/domain/signing/signing';
import type { Reader } from '../core/reader';

/** A signing, and which of its signers is calling. */
export interface Seat {
  signing: Signing;
  signerId: string;
}

export const withSigners = async (reader: Reader, request: SignatureRequest): Promise<Signing> => ({
  request,
  signers: await reader.list(signersOfRequest({ managerId: request.managerId, requestId: request.id })),
});

export const loadSigning = async (reader: Reader, requestId: string) =>
  withSigners(reader, await reader.require(signatureRequests, requestId));

export const ownedSigning = async (reader: Reader, requestId: string, uid: string) =>
  withSigners(reader, await reader.owned(signatureRequests, requestId, uid));

export async function seatOfManager(reader: Reader, leaseId: string, uid: string): Promise<Seat> {
  const { signatureRequestId } = await reader.owned(leases, leaseId, uid);
  if (!signatureRequestId) throw new AppError('nothing_to_sign');
  const signing = await loadSigning(reader, signatureRequestId);
  const own = signing.signers.filter(({ inApp }) => inApp);
  const signer = nextToSign(own) ?? own.at(-1);
  if (!signer) throw new AppError('nothing_to_sign');
  return { signing, signerId: signer.id };
}
