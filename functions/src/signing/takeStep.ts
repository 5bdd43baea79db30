import { fieldsFromVersion } from '@/domain/leases/newLease';
import { leases, leaseVersions } from '@/domain/leases/records';
import { partiesAsSigned } from '@/domain/signing/parties';
import { DAYS_TO_SIGN } from '@/domain/signing/senderSteps';
import { nextToSign, type Signing, type Step } from '@/domain/signing/signing';
import type { Instant } from '@/domain/values/dates';
import type { Transaction } from '../core/transaction';
import { scheduleReminders } from '../leases/reminders';
import { commenceLease } from '../rent/commenceLease';
import { finishing } from './leasePdf';
import { closureMail } from './mail/closureMail';
import { invitationMail } from './mail/invitationMail';
import { saveStep } from './saveStep';
import { tellManager } from './tellManager';

function callNextSigner(tx: Transaction, before: Signing | null, { request, signers, happenings }: Step) {
  const next = nextToSign(signers);
  if (!next || before?.signers.includes(next)) return;
  if (!next.inApp)
    tx.send(invitationMail, { requestId: request.id, signerId: next.id, series: next.linkSeries });

  const signed = happenings.find(({ type, email }) => type === 'signed' && email !== request.sender.email);
  const whoIsNext = next.inApp ? 'It is your turn to sign.' : `${next.name} signs next.`;
  if (signed)
    tellManager(
      tx,
      request,
      `${signed.name} signed the ${request.agreementNoun} for ${request.title}`,
      whoIsNext,
    );
}

async function complete(tx: Transaction, { request, signers }: Signing, now: Instant) {
  const lease = await tx.require(leases, request.leaseId);
  const parties = partiesAsSigned(lease.parties, signers);
  await commenceLease(tx, { ...lease, parties, signedVersionId: request.leaseVersionId }, now);
  await scheduleReminders(tx, lease, request.leaseVersionId, now);
  tx.send(finishing, { requestId: request.id });
}

async function returnToDraft(tx: Transaction, { request, signers }: Signing, now: Instant) {
  const lease = await tx.require(leases, request.leaseId);
  const latest = await tx.require(leaseVersions, lease.latestVersionId ?? request.leaseVersionId);
  const fields = fieldsFromVersion(lease.title, latest);
  tx.update(leases, lease.id, { ...fields, status: 'draft', signatureRequestId: null, updatedAt: now });

  for (const { id, name, status, delivery } of signers) {
    if (status === 'declined') {
      tellManager(
        tx,
        request,
        `${name} declined to sign the ${request.agreementNoun} for ${request.title}`,
        `“${request.reason}”`,
      );
    } else if (delivery === 'accepted') tx.send(closureMail, { requestId: request.id, signerId: id });
  }
  if (request.status === 'expired') {
    const advice = `Not everyone signed within ${DAYS_TO_SIGN} days. The lease is a draft again, ready to resend.`;
    tellManager(tx, request, `The signature request for ${request.title} expired`, advice);
  }
}

/** Saves a step with all that follows from it: the next invitation, or the lease's new status and its mail. */
export async function takeStep(tx: Transaction, before: Signing | null, step: Step) {
  if (step.happenings.length === 0) return;
  saveStep(tx, step, before?.signers);
  const { status, closedAt } = step.request;
  if (!closedAt) callNextSigner(tx, before, step);
  else if (status === 'completed') await complete(tx, step, closedAt);
  else await returnToDraft(tx, step, closedAt);
}
