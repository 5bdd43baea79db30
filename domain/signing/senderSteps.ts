import { ASSET_WORDS } from '../assets/words';
import { AppError } from '../errors/AppError';
import type { Lease, LeaseVersion } from '../leases/records';
import { addMs, DAY_MS, HOUR_MS, type Instant } from '../values/dates';
import { signingConsent, type Contact } from './consent';
import type { Invitee, SignatureRequest, Signer } from './records';
import {
  closed,
  requireTurn,
  requireUnsigned,
  statusAt,
  unchanged,
  withNextInvited,
  withSigner,
  type Signing,
  type Step,
  type Visit,
} from './signing';

export const DAYS_TO_SIGN = 30;

interface Sending extends Pick<SignatureRequest, 'id' | 'sender' | 'code' | 'locale'> {
  lease: Pick<Lease, 'id' | 'managerId' | 'title' | 'timeZone' | 'assetType'>;
  version: Pick<LeaseVersion, 'id' | 'number' | 'sha256'>;
  invitees: readonly Invitee[];
}

/** A manager who held a tenant's or a guarantor's link could sign in their name. */
function requireOwnMailbox({ name, email, role }: Invitee, sender: Contact) {
  if (email === sender.email && role !== 'lessor') throw new AppError('own_address', { name });
}

export function send({ lease, version, invitees, ...details }: Sending, visit: Visit): Step {
  const { id, sender } = details;
  for (const invitee of invitees) requireOwnMailbox(invitee, sender);
  const ofLease = { managerId: lease.managerId, leaseId: lease.id };
  const request: SignatureRequest = {
    ...details,
    ...ofLease,
    leaseVersionId: version.id,
    versionNumber: version.number,
    sha256: version.sha256,
    title: lease.title,
    agreementNoun: ASSET_WORDS[lease.assetType].lease,
    timeZone: lease.timeZone,
    consent: signingConsent(sender),
    status: 'pending',
    sentAt: visit.at,
    expiresAt: addMs(visit.at, DAYS_TO_SIGN * DAY_MS),
    closedAt: null,
    reason: '',
    trail: { length: 0, hash: version.sha256 },
    pdf: null,
  };
  const signers = invitees.map((invitee, index): Signer => ({
    id: `${id}-${index + 1}`,
    ...ofLease,
    requestId: id,
    ...invitee,
    order: index + 1,
    status: 'waiting',
    inApp: invitee.email === sender.email,
    linkSeries: 1,
    delivery: null,
    remindedAt: null,
    signedAt: null,
    ip: null,
    signature: null,
    signatureImageKey: null,
  }));
  return {
    request,
    signers: withNextInvited(signers),
    happenings: [{ type: 'sent', ...sender, ...visit, detail: version.sha256 }],
  };
}

export function remind(signing: Signing, signerId: string, visit: Visit): Step {
  const { name, email, inApp, remindedAt } = requireTurn(signing, signerId, visit.at);
  if (inApp) return unchanged(signing);
  if (remindedAt && visit.at < addMs(remindedAt, HOUR_MS)) throw new AppError('reminded_recently', { name });
  return {
    request: signing.request,
    signers: withSigner(signing.signers, signerId, { remindedAt: visit.at, delivery: 'queued' }),
    happenings: [{ type: 'reminded', name, email, ...visit }],
  };
}

export function correctAddress(signing: Signing, signerId: string, email: string, visit: Visit): Step {
  const signer = requireUnsigned(signing, signerId, visit.at);
  if (email === signer.email) return unchanged(signing);
  const { request } = signing;
  requireOwnMailbox({ ...signer, email }, request.sender);
  const signers = withSigner(signing.signers, signerId, {
    email,
    inApp: email === request.sender.email,
    linkSeries: signer.linkSeries + 1,
    remindedAt: null,
  });
  return {
    request,
    signers: signer.status === 'waiting' ? signers : withNextInvited(signers),
    happenings: [{ type: 'address_corrected', name: signer.name, email, ...visit, detail: signer.email }],
  };
}

export function voidRequest(signing: Signing, reason: string, visit: Visit): Step {
  const { request, signers } = signing;
  if (request.status === 'completed') throw new AppError('request_completed');
  if (request.status !== 'pending') return unchanged(signing);
  return {
    request: closed(request, 'voided', visit.at, reason),
    signers,
    happenings: [{ type: 'voided', ...request.sender, ...visit, detail: reason }],
  };
}

export function expire(signing: Signing, at: Instant): Step {
  const { request, signers } = signing;
  if (request.status === statusAt(request, at)) return unchanged(signing);
  return { request: closed(request, 'expired', at), signers, happenings: [{ type: 'expired', at }] };
}
