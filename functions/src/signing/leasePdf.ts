import { leases, leaseVersions, type LeaseVersion } from '@/domain/leases/records';
import { placeOf } from '@/domain/places/place';
import { copyRecipients } from '@/domain/signing/parties';
import { eventsOfRequest } from '@/domain/signing/queries';
import { signatureRequests } from '@/domain/signing/records';
import { sha256 } from '../core/hashes';
import type { Context } from '../core/job';
import type { Reader } from '../core/reader';
import type { Delivery } from '../outgoing/delivery';
import { makeLeasePdf, pdfFile } from '../pdf/makePdf';
import { loadSigning } from './loadSigning';
import { copyMail } from './mail/copyMail';
import { readPdf, getSignedFileName, writePdf } from './pdfChunks';
import { saveStep } from './saveStep';

/** Makes a completed request's PDF, unless it has one, and queues a copy for every party. */
async function finishPdf({ store, services, now }: Context, requestId: string) {
  const signing = await loadSigning(store, requestId);
  const { request } = signing;
  if (request.pdf) return;
  const [lease, version, events] = await Promise.all([
    store.require(leases, request.leaseId),
    store.require(leaseVersions, request.leaseVersionId),
    store.list(eventsOfRequest({ managerId: request.managerId, requestId })),
  ]);
  if (sha256(version.body) !== request.sha256)
    throw new Error(`${version.id} has changed since it was signed.`);

  const sealed = services.seal !== null;
  const completion = { ...signing, events, sealed, verifyUrl: `${services.appUrl}/verify` };
  const { paper } = placeOf(lease.jurisdiction);
  const unsealed = await makeLeasePdf({ title: request.title, paper, version, completion });
  const pdf = (await services.seal?.(unsealed, new Date(now))) ?? unsealed;

  await store.transact(async (tx) => {
    const current = await tx.require(signatureRequests, requestId);
    if (current.pdf) return;
    const stored = { ...writePdf(tx, requestId, pdf), sealed };
    const happening = { type: 'pdf_made', at: now, detail: stored.sha256 } as const;
    saveStep(tx, { request: { ...current, pdf: stored }, signers: [], happenings: [happening] });
    for (const to of copyRecipients(signing, lease.parties)) tx.send(copyMail, { requestId, to });
  });
}

/** Queued with the last signature, so that a failure is retried and never costs that signature. */
export const finishing: Delivery<{ requestId: string }> = {
  kind: 'signedPdf',
  send: ({ requestId }, context) => finishPdf(context, requestId),
};

export async function signedPdf(context: Context, requestId: string) {
  await finishPdf(context, requestId);
  const request = await context.store.require(signatureRequests, requestId);
  return pdfFile(getSignedFileName(request), await readPdf(context.store, request));
}

export async function unsignedPdf(reader: Reader, version: LeaseVersion) {
  const { title, jurisdiction } = await reader.require(leases, version.leaseId);
  const pdf = await makeLeasePdf({ title, paper: placeOf(jurisdiction).paper, version });
  return pdfFile(`${title} - lease v${version.number}`, pdf);
}
