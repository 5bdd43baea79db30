import { parseDocument } from '@/domain/document/parseDocument';
import { leaseVersions } from '@/domain/leases/records';
import { trailIsIntact } from '@/domain/signing/auditTrail';
import * as operations from '@/domain/signing/operations';
import { eventsOfRequest, requestsWithCode } from '@/domain/signing/queries';
import { roleLabel } from '@/domain/signing/signatureLines';
import { sha256 } from '../core/hashes';
import { handle } from '../core/job';
import { withSigners } from './loadSigning';

/** Anyone may hold a code, so the answer has no name, address or word of the lease. */
export const verifyCertificate = handle(operations.verifyCertificate, async ({ code }, { store }) => {
  const [request] = await store.list(requestsWithCode({ code }), { limit: 1 });
  if (request?.status !== 'completed') return null;
  const trail = eventsOfRequest({ managerId: request.managerId, requestId: request.id });
  const [signing, { body }, events] = await Promise.all([
    withSigners(store, request),
    store.require(leaseVersions, request.leaseVersionId),
    store.list(trail, { limit: request.trail.length }),
  ]);
  const blocks = parseDocument(body).signatures;
  return {
    intact: sha256(body) === request.sha256 && trailIsIntact(signing, events, sha256),
    sha256: request.sha256,
    pdfSha256: request.pdf?.sha256 ?? null,
    timeZone: request.timeZone,
    sentAt: request.sentAt,
    signatures: signing.signers.flatMap(({ role, signedAt }) =>
      signedAt ? [{ role: roleLabel(blocks, role), signedAt }] : [],
    ),
  };
});
