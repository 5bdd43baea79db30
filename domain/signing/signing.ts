import { AppError } from '../errors/AppError';
import type { Instant } from '../values/dates';
import type { Happening } from './auditTrail';
import type { SignatureRequest, Signer } from './records';

/** A request with its signers, in their order. */
export interface Signing {
  request: SignatureRequest;
  signers: Signer[];
}

/** A signing after something was done to it, and what to put on record. No happenings means no change. */
export interface Step extends Signing {
  happenings: Happening[];
}

/** When and from where someone acted. */
export interface Visit {
  at: Instant;
  ip: string;
  device: string;
}

/** A request is past signing from the moment it expires, whenever the scheduled job gets to it. */
export const statusAt = ({ status, expiresAt }: SignatureRequest, now: Instant) =>
  status === 'pending' && now >= expiresAt ? 'expired' : status;

export const nextToSign = <Row extends Pick<Signer, 'status'>>(signers: readonly Row[]) =>
  signers.find(({ status }) => status !== 'signed');

export function requirePending(request: SignatureRequest, now: Instant) {
  const status = statusAt(request, now);
  if (status !== 'pending') throw new AppError(`request_${status}`);
}

export function signerIn({ signers }: Signing, signerId: string): Signer {
  const signer = signers.find(({ id }) => id === signerId);
  if (!signer) throw new AppError('not_found');
  return signer;
}

export function requireUnsigned(signing: Signing, signerId: string, now: Instant): Signer {
  requirePending(signing.request, now);
  const signer = signerIn(signing, signerId);
  if (signer.status === 'signed') throw new AppError('already_signed', { name: signer.name });
  return signer;
}

export function requireTurn(signing: Signing, signerId: string, now: Instant): Signer {
  const signer = requireUnsigned(signing, signerId, now);
  const next = nextToSign(signing.signers);
  if (next && next !== signer) throw new AppError('not_your_turn', { name: next.name });
  return signer;
}

export const withSigner = (signers: Signer[], signerId: string, change: Partial<Signer>) =>
  signers.map((signer) => (signer.id === signerId ? { ...signer, ...change } : signer));

export function withNextInvited(signers: Signer[]) {
  const next = nextToSign(signers);
  return next
    ? withSigner(signers, next.id, { status: 'sent', delivery: next.inApp ? null : 'queued' })
    : signers;
}

export const unchanged = (signing: Signing): Step => ({ ...signing, happenings: [] });

export const closed = (
  request: SignatureRequest,
  status: SignatureRequest['status'],
  closedAt: Instant,
  reason = '',
): SignatureRequest => ({ ...request, status, closedAt, reason });
