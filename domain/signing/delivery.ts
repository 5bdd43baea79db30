import type { Instant } from '../values/dates';
import { nextToSign, signerIn, statusAt, withSigner, type Signing, type Step } from './signing';

/** A signing link that is waiting to be mailed. */
export interface Invitation {
  requestId: string;
  signerId: string;
  series: number;
}

/** Queued mail can outlast its purpose: the address was corrected, the signer signed, or the request ended. */
export function isAwaitingLink(
  { request, signers }: Signing,
  { signerId, series }: Invitation,
  now: Instant,
) {
  const next = nextToSign(signers);
  return statusAt(request, now) === 'pending' && next?.id === signerId && next.linkSeries === series;
}

export function noteDelivery(signing: Signing, signerId: string, accepted: boolean, at: Instant): Step {
  const { name, email } = signerIn(signing, signerId);
  return {
    request: signing.request,
    signers: withSigner(signing.signers, signerId, { delivery: accepted ? 'accepted' : 'refused' }),
    happenings: [{ type: accepted ? 'link_mailed' : 'not_delivered', at, name, email }],
  };
}
