import { randomBytes } from 'node:crypto';
import { AppError } from '@/domain/errors/AppError';
import { fieldsFromVersion } from '@/domain/leases/newLease';
import { leases, leaseVersions, type Lease } from '@/domain/leases/records';
import { placeOf } from '@/domain/places/place';
import { CODE_LENGTH, codeFrom } from '@/domain/signing/code';
import * as operations from '@/domain/signing/operations';
import { signatureRequests } from '@/domain/signing/records';
import { expire, send, voidRequest } from '@/domain/signing/senderSteps';
import { statusAt, type Visit } from '@/domain/signing/signing';
import { derivedId, sha256 } from '../core/hashes';
import { handle } from '../core/job';
import type { Transaction } from '../core/transaction';
import { requireReadyToSend } from '../leases/requireReadyToSend';
import { loadSigning } from './loadSigning';
import { requirePrintable } from './requirePrintable';
import { requireUnitFree } from './requireUnitFree';
import { takeStep } from './takeStep';
import { visitOf } from './visitOf';

async function closeEarlierRequest(tx: Transaction, lease: Lease, replaces: string | null, visit: Visit) {
  if (!lease.signatureRequestId) return;
  const earlier = await loadSigning(tx, lease.signatureRequestId);
  const { request } = earlier;
  if (statusAt(request, visit.at) === 'expired') return takeStep(tx, earlier, expire(earlier, visit.at));
  if (request.leaseVersionId === lease.latestVersionId) throw new AppError('version_already_out');
  if (replaces !== request.id) throw new AppError('replaces_request', { number: request.versionNumber });
  await takeStep(
    tx,
    earlier,
    voidRequest(earlier, `Replaced by version ${lease.latestVersionNumber}`, visit),
  );
}

export const sendForSignature = handle(operations.sendForSignature, async (input, context) => {
  const { store, uid, user, now } = context;
  const id = derivedId('signatureRequest', uid, input.requestId);
  const visit = visitOf(context);

  await store.transact(async (tx) => {
    const version = await tx.owned(leaseVersions, input.versionId, uid);
    const lease = await tx.require(leases, version.leaseId);
    if (await tx.get(signatureRequests, id)) return;
    if (lease.status !== 'draft' && lease.status !== 'out_for_signature') throw new AppError('not_sendable');
    if (lease.latestVersionId !== version.id) throw new AppError('newer_version');
    await requireReadyToSend(tx, version);
    await requirePrintable('the lease', `${lease.title} ${version.body}`);
    await requirePrintable('a name', [user, ...input.signers].map(({ name }) => name).join());

    const agreed = fieldsFromVersion(lease.title, version);
    await requireUnitFree(tx, { ...lease, ...agreed });
    await closeEarlierRequest(tx, lease, input.replaces, visit);

    const frozen = { frozen: true, sha256: sha256(version.body) };
    tx.update(leaseVersions, version.id, frozen);
    tx.update(leases, lease.id, {
      ...agreed,
      status: 'out_for_signature',
      signatureRequestId: id,
      updatedAt: now,
    });
    const sending = {
      id,
      lease,
      version: { ...version, ...frozen },
      invitees: input.signers,
      sender: { name: user.name, email: user.email },
      code: codeFrom(randomBytes(CODE_LENGTH)),
      locale: placeOf(lease.jurisdiction).locale,
    };
    await takeStep(tx, null, send(sending, visit));
  });
  return { signatureRequestId: id };
});
