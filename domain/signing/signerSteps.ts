import { AppError } from '../errors/AppError';
import { signatureHash, type Happening, type Sha256 } from './auditTrail';
import { consentWording } from './consent';
import type { Mark } from './mark';
import type { Signer } from './records';
import {
  closed,
  nextToSign,
  requireTurn,
  signerIn,
  statusAt,
  unchanged,
  withNextInvited,
  withSigner,
  type Signing,
  type Step,
  type Visit,
} from './signing';

const by = ({ name, email }: Signer, visit: Visit) => ({ name, email, ...visit });

export function view(signing: Signing, signerId: string, visit: Visit): Step {
  const signer = signerIn(signing, signerId);
  if (signer.status !== 'sent' || statusAt(signing.request, visit.at) !== 'pending')
    return unchanged(signing);
  return {
    request: signing.request,
    signers: withSigner(signing.signers, signerId, { status: 'viewed' }),
    happenings: [{ type: 'viewed', ...by(signer, visit) }],
  };
}

interface Attempt {
  mark: Mark;
  /** The hash that the signer's device computed from the text it showed. */
  shownHash: string;
  /** The version's text as it is stored now. */
  body: string;
}

/** A repeat, such as a double tap, leaves the first signature as it is. */
export function sign(
  signing: Signing,
  signerId: string,
  attempt: Attempt,
  visit: Visit,
  sha256: Sha256,
): Step {
  if (signerIn(signing, signerId).status === 'signed') return unchanged(signing);
  const signer = requireTurn(signing, signerId, visit.at);
  const { request } = signing;
  if (attempt.shownHash !== request.sha256 || sha256(attempt.body) !== request.sha256) {
    throw new AppError('hash_mismatch');
  }

  const { at, ip, device } = visit;
  const signature = {
    sha256: request.sha256,
    mark: attempt.mark,
    consent: consentWording(request.consent),
    device,
  };
  const signers = withSigner(signing.signers, signerId, { status: 'signed', signedAt: at, ip, signature });
  const happenings: Happening[] = [
    { type: 'consented', ...by(signer, visit), detail: sha256(signature.consent) },
    { type: 'signed', ...by(signer, visit), detail: signatureHash(signature, sha256) },
  ];
  return nextToSign(signers)
    ? { request, signers: withNextInvited(signers), happenings }
    : {
        request: closed(request, 'completed', at),
        signers,
        happenings: [...happenings, { type: 'completed', at }],
      };
}

export function decline(signing: Signing, signerId: string, reason: string, visit: Visit): Step {
  if (signerIn(signing, signerId).status === 'declined') return unchanged(signing);
  const signer = requireTurn(signing, signerId, visit.at);
  return {
    request: closed(signing.request, 'voided', visit.at, reason),
    signers: withSigner(signing.signers, signerId, { status: 'declined' }),
    happenings: [{ type: 'declined', ...by(signer, visit), detail: reason }],
  };
}
