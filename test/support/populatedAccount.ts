import { randomUUID } from 'node:crypto';
import { applicant, openApplications } from '@/dev/scenarios/applications';
import { review } from '@/dev/scenarios/copilot';
import { reportProblem } from '@/dev/scenarios/inbox';
import { draftLease } from '@/dev/scenarios/leases';
import { payableLease, payOnline } from '@/dev/scenarios/payments';
import { makePro } from '@/dev/scenarios/plan';
import { payByHand } from '@/dev/scenarios/rent';
import { sendLease } from '@/dev/scenarios/signing';
import { saveTemplate } from '@/dev/scenarios/templates';
import type { World } from '@/dev/world/world';
import { addLessor } from '@/domain/properties/operations';

/** Creates a Pro manager who owns one record of each kind that an operation can reference by id. */
export async function createPopulatedAccount(world: World) {
  const { manager, tenant, lease } = await payableLease(world, { terms: { deposit: 1000_00 } });
  await makePro(world, manager);
  const attempt = await payOnline(world, tenant, lease.id);
  const paymentId = await payByHand(world, manager, lease, { amount: 250_00 });
  const maintenanceRequest = await reportProblem(world, tenant, lease);

  const draft = await draftLease(world, manager, { property: { name: 'Cedar Court' } });
  const { request, signers } = await sendLease(world, manager, draft.lease);
  const template = await saveTemplate(world, draft.lease.id, 'Texas apartment');
  const savedReview = await review(world, manager, { leaseVersionId: draft.version.id });
  const linkId = await openApplications(manager, draft.lease.unitId);
  const { applicationId } = await applicant(world, manager, linkId);
  const { lessorId } = await manager.call(addLessor, {
    requestId: randomUUID(),
    name: 'Cedar Holdings LLC',
    email: 'cedar@example.test',
    phone: '',
    noticeAddress: '9 Cedar Court, Austin, TX 78702',
    country: 'US',
  });

  /** Keyed by the input field name that operations use for each id. */
  const recordIds = {
    applicationId,
    attemptId: attempt.id,
    entryId: paymentId,
    leaseId: lease.id,
    leaseVersionId: draft.version.id,
    lessorId,
    linkId,
    maintenanceId: maintenanceRequest.id,
    paymentId,
    propertyId: lease.propertyId,
    reviewId: savedReview.id,
    signatureRequestId: request.id,
    signerId: signers[0].id,
    templateId: template.id,
    tenantId: lease.tenantIds[0],
    unitId: lease.unitId,
    versionId: draft.version.id,
  };
  return { manager, tenant, lease, draft, recordIds };
}
