import type { AuditEvent, SignatureRequest, Signer } from './records';

export type Sha256 = (text: string) => string;

type Circumstances = Pick<AuditEvent, 'name' | 'email' | 'ip' | 'device' | 'detail'>;
/** Something to put on record, before it has its place in the chain. */
export type Happening = Pick<AuditEvent, 'type' | 'at'> & Partial<Circumstances>;

const hashOf = (event: Omit<AuditEvent, 'hash'>, sha256: Sha256) => {
  const { previousHash, requestId, sequence, type, at, name, email, ip, device, detail } = event;
  return sha256(
    JSON.stringify([previousHash, requestId, sequence, type, at, name, email, ip, device, detail]),
  );
};

/** The hash that a `signed` event holds, which ties the mark and the consent to the document. */
export function signatureHash(signature: NonNullable<Signer['signature']>, sha256: Sha256) {
  const { mark, consent } = signature;
  return sha256(JSON.stringify([signature.sha256, mark.kind === 'typed' ? mark.name : mark.path, consent]));
}

/** Chains happenings onto a request's trail, which starts from the document's own hash. */
export function extendTrail(request: SignatureRequest, happenings: readonly Happening[], sha256: Sha256) {
  const { id: requestId, managerId, leaseId } = request;
  let { trail } = request;
  const events = happenings.map(({ type, at, name = '', email = '', ip = '', device = '', detail = '' }) => {
    const sequence = trail.length + 1;
    const place = { id: `${requestId}-${sequence}`, managerId, leaseId, requestId, sequence };
    const event = { ...place, type, at, name, email, ip, device, detail, previousHash: trail.hash };
    trail = { length: sequence, hash: hashOf(event, sha256) };
    return { ...event, hash: trail.hash };
  });
  return { events, trail };
}

/** False once an event or a signature has been changed, dropped, added or reordered. */
export function trailIsIntact(
  { request, signers }: { request: SignatureRequest; signers: readonly Signer[] },
  events: readonly AuditEvent[],
  sha256: Sha256,
) {
  const chained = events.every(
    (event, index) =>
      event.previousHash === (events[index - 1]?.hash ?? request.sha256) &&
      event.hash === hashOf(event, sha256),
  );
  const vouchedFor = ({ name, signature, signedAt }: Signer) =>
    signature
      ? events.some(
          (event) =>
            event.name === name && event.at === signedAt && event.detail === signatureHash(signature, sha256),
        )
      : request.status !== 'completed';
  return chained && events.at(-1)?.hash === request.trail.hash && signers.every(vouchedFor);
}
